import { describe, expect, it } from 'vitest';
import { commandFormSchema, commandToForm, mergeCommandForms, optionsToForm, runOptionsFormSchema, titleOfCopy } from './command-form';

describe('the command form', () => {
  it('works out the variables, and stores no option that is at its default', () => {
    const form = commandToForm({ title: 'Dump', body: 'dump {{DB}}', artifactPath: ' {{OUT}} ' });

    expect(commandFormSchema.parse(form)).toEqual({
      title: 'Dump',
      body: 'dump {{DB}}',
      artifactPath: '{{OUT}}',
      variables: ['DB', 'OUT'],
      pinned: false,
      shared: false,
    });
  });

  it.each(['x', '🚀'])('takes the title that a copy of the longest one gets, in %s', (letter) => {
    const form = commandToForm({ title: titleOfCopy(''.padEnd(120, letter)), body: 'uptime' });

    expect(commandFormSchema.parse(form).title).toContain(`${letter} copy`);
  });

  it('brings every option through', () => {
    const options = {
      workingFolder: '/srv',
      artifactPath: 'out.tgz',
      timeoutMinutes: 5,
      loginShell: false,
      needsTerminal: true,
    };

    expect(runOptionsFormSchema.parse(optionsToForm(options))).toEqual(options);
  });

  it.each(['0', '1.5', '1e2', 'soon', '1441'])('refuses a timeout of %s', (timeoutMinutes) => {
    const { error } = runOptionsFormSchema.safeParse({ ...optionsToForm({}), timeoutMinutes });

    expect(error.issues[0].message).toBe('Timeout must be 1–1440 minutes');
  });

  it('reports too many variables beside the command', () => {
    const body = Array.from({ length: 201 }, (_, index) => `{{V${index}}}`).join(' ');

    const { error } = commandFormSchema.safeParse(commandToForm({ title: 'Many', body }));

    const message = 'Command must have at most 200 variables';
    expect(error.issues[0]).toMatchObject({ path: ['body'], message });
  });

  it('keeps an option that another device changed while a different one was edited', () => {
    const merged = mergeCommandForms(
      commandToForm({}),
      commandToForm({ timeoutMinutes: 5 }),
      commandToForm({ workingFolder: '/srv' }),
    );

    expect(merged.options).toMatchObject({ timeoutMinutes: '5', workingFolder: '/srv' });
  });
});
