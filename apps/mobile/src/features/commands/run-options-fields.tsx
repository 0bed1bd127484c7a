import type { RunOptionsForm } from '@shellhaul/model/command-form';
import type { ReactNode } from 'react';
import type { TextFieldProps } from '../../ui/text-field';
import { runOptionsFormSchema } from '@shellhaul/model/command-form';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { ToggleRow } from '../../ui/row';
import { TextField } from '../../ui/text-field';

type TextOption = 'workingFolder' | 'artifactPath' | 'timeoutMinutes';

interface RunOptionsFieldsProps {
  title?: string;
  value: RunOptionsForm;
  onChange: (value: RunOptionsForm) => void;
}

export function RunOptionsFields({ title, value, onChange }: RunOptionsFieldsProps): ReactNode {
  const { runTimeoutMinutes } = useAtomValue(useWorkbench().library.preferences);
  const issues = runOptionsFormSchema.safeParse(value).error?.issues ?? [];
  const bind = (name: TextOption): Partial<TextFieldProps> => ({
    value: value[name],
    error: issues.find(issue => issue.path[0] === name)?.message,
    onChangeText: text => onChange({ ...value, [name]: text }),
  });

  return (
    <>
      <Section padded title={title}>
        <TextField {...bind('workingFolder')} label="Working folder" kind="code" placeholder="~" />
        <TextField
          {...bind('artifactPath')}
          label="Artifact path"
          kind="code"
          hint="A file to retrieve afterwards. Both paths may hold ~ and variables."
        />
        <TextField
          {...bind('timeoutMinutes')}
          label="Timeout in minutes"
          kind="number"
          placeholder={String(runTimeoutMinutes)}
        />
      </Section>
      <Section>
        <ToggleRow
          title="Login shell"
          subtitle="Gives it the same PATH as your terminal."
          value={value.loginShell}
          onChange={loginShell => onChange({ ...value, loginShell })}
        />
        <ToggleRow
          title="Needs a terminal"
          subtitle="Lets you answer a prompt, such as sudo’s. The run then needs its connection."
          value={value.needsTerminal}
          onChange={needsTerminal => onChange({ ...value, needsTerminal })}
        />
      </Section>
    </>
  );
}
