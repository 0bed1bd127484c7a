import { z } from 'zod';
import { requiredLineField, textField } from './fields';
import { variableNameField } from './variable';

export const MAX_TITLE_CHARACTERS = 120;
export const MAX_COMMAND_CHARACTERS = 8000;
const MAX_TIMEOUT_MINUTES = 24 * 60;
const MAX_PATH_CHARACTERS = 1024;
export const MAX_VARIABLES = 200;
const TIMEOUT_MESSAGE = `Timeout must be 1–${MAX_TIMEOUT_MINUTES} minutes`;

export const timeoutMinutesField = z.int(TIMEOUT_MESSAGE)
  .min(1, TIMEOUT_MESSAGE)
  .max(MAX_TIMEOUT_MINUTES, TIMEOUT_MESSAGE);

/** How a command runs in the Runner. An absent option takes its default. */
export const runOptionsSchema = z.strictObject({
  artifactPath: requiredLineField('Artifact path', MAX_PATH_CHARACTERS).optional(),
  workingFolder: requiredLineField('Working folder', MAX_PATH_CHARACTERS).optional(),
  timeoutMinutes: timeoutMinutesField.optional(),
  loginShell: z.boolean().optional(),
  needsTerminal: z.boolean().optional(),
});

export const savedCommandSchema = runOptionsSchema.extend({
  title: requiredLineField('Title', MAX_TITLE_CHARACTERS),
  body: textField('Command', MAX_COMMAND_CHARACTERS).regex(/\S/, 'Command is required'),
  variables: z.array(variableNameField).max(MAX_VARIABLES),
  pinned: z.boolean(),
  shared: z.boolean(),
});

export type RunOptions = z.infer<typeof runOptionsSchema>;
export type SavedCommandData = z.infer<typeof savedCommandSchema>;
