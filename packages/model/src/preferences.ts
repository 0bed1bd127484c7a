import { z } from 'zod';
import { timeoutMinutesField } from './saved-command';

/** A workspace has one preferences record, under this id on every device. */
export const PREFERENCES_ID = 'b3f1c6de-0c1a-4f6e-8a57-0d6a4f1e9c20';

export const preferencesSchema = z.strictObject({
  runTimeoutMinutes: timeoutMinutesField,
  showHiddenFiles: z.boolean(),
  fileSort: z.enum(['name', 'size', 'time']),
  fileSortDescending: z.boolean(),
  editorWrap: z.boolean(),
}).partial();

export type Preferences = Required<z.infer<typeof preferencesSchema>>;

export const DEFAULT_PREFERENCES: Preferences = {
  runTimeoutMinutes: 30,
  showHiddenFiles: false,
  fileSort: 'name',
  fileSortDescending: false,
  editorWrap: true,
};
