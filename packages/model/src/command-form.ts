import type { RunOptions, SavedCommandData } from './saved-command';
import { z } from 'zod';
import { withSuffix } from './fields';
import { keepUntouched } from './merge-form';
import { findVariables } from './placeholders';
import { MAX_TITLE_CHARACTERS, MAX_VARIABLES, runOptionsSchema, savedCommandSchema } from './saved-command';

/** Run options as a form holds them. An empty field is an option left at its default. */
export interface RunOptionsForm {
  workingFolder: string;
  artifactPath: string;
  timeoutMinutes: string;
  loginShell: boolean;
  needsTerminal: boolean;
}

export interface CommandForm
  extends Pick<SavedCommandData, 'title' | 'body' | 'pinned' | 'shared'> {
  options: RunOptionsForm;
}

export function optionsToForm(options: RunOptions): RunOptionsForm {
  return {
    workingFolder: options.workingFolder ?? '',
    artifactPath: options.artifactPath ?? '',
    timeoutMinutes: String(options.timeoutMinutes ?? ''),
    loginShell: options.loginShell !== false,
    needsTerminal: options.needsTerminal === true,
  };
}

export function commandToForm(command: Partial<SavedCommandData>): CommandForm {
  const { title = '', body = '', pinned = false, shared = false } = command;
  return { title, body, pinned, shared, options: optionsToForm(command) };
}

export function titleOfCopy(title: string): string {
  return withSuffix(title, ' copy', MAX_TITLE_CHARACTERS);
}

/** The options of a saved command that are not at their default. */
export function optionsOf(command: RunOptions): RunOptions {
  return optionsFromForm(optionsToForm(command));
}

export const runOptionsFormSchema: z.ZodType<RunOptions, RunOptionsForm> = z
  .custom<RunOptionsForm>()
  .transform((form): unknown => optionsFromForm(form))
  .pipe(runOptionsSchema);

/** An option's fault is reported under its own name, such as `timeoutMinutes`. */
export const commandFormSchema: z.ZodType<SavedCommandData, CommandForm> = z
  .custom<CommandForm>()
  .transform(({ options: optionsForm, ...fields }, context): unknown => {
    const options = optionsFromForm(optionsForm);
    const variables = findVariables(fields.body, options);
    if (!savedCommandSchema.shape.variables.safeParse(variables).success) {
      const message = `Command must have at most ${MAX_VARIABLES} variables`;
      context.addIssue({ code: 'custom', path: ['body'], message });
    }
    return { ...fields, ...options, variables };
  })
  .pipe(savedCommandSchema);

/** `keepUntouched`, with each option as a field of its own. */
export function mergeCommandForms(
  opened: CommandForm,
  edited: CommandForm,
  latest: CommandForm,
): CommandForm {
  const options = keepUntouched(opened.options, edited.options, latest.options);
  return { ...keepUntouched(opened, edited, latest), options };
}

function optionsFromForm(form: RunOptionsForm): RunOptions {
  const workingFolder = form.workingFolder.trim();
  const artifactPath = form.artifactPath.trim();
  const minutes = form.timeoutMinutes.trim();
  return {
    ...workingFolder && { workingFolder },
    ...artifactPath && { artifactPath },
    ...minutes && { timeoutMinutes: /^\d+$/.test(minutes) ? Number(minutes) : Number.NaN },
    ...!form.loginShell && { loginShell: false },
    ...form.needsTerminal && { needsTerminal: true },
  };
}
