import type { CommandForm, RunOptionsForm } from '@shellhaul/model/command-form';
import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { EditorProps } from '../records/record-panel';
import { commandFormSchema, commandToForm, titleOfCopy } from '@shellhaul/model/command-form';
import { parseOrFail } from '@shellhaul/model/parse';
import { findVariables } from '@shellhaul/model/placeholders';
import { editAt } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import { EditorForm } from '../records/editor-form';
import { useWorkspaceChoices } from '../records/sharing';
import { useSave } from '../records/use-save';
import { useSession } from '../session/context';
import { checkedBy, useAppForm } from '../ui/form';
import { Section } from '../ui/page';

/** Each run option is a field of its own here, with its own error. */
type Fields = Omit<CommandForm, 'options'> & RunOptionsForm & { workspaceId: string };

const schema = z.custom<Fields>()
  .transform(({ title, body, pinned, shared, workspaceId, ...options }): CommandForm => {
    return { title, body, pinned, shared, options };
  })
  .pipe(commandFormSchema);

const HINTS = {
  body: 'Write {{NAME}} for a variable, and always in place of a secret.',
  pinned: 'In the Composer, one tap takes it to review.',
  artifactPath: 'A file to retrieve afterwards. Both paths may hold ~ and variables.',
  loginShell: 'Gives it the same PATH as your terminal.',
  needsTerminal: 'Lets you answer a prompt, such as sudo’s.',
};

export function CommandEditor({ record, original }: EditorProps<SavedCommand>): ReactNode {
  const workspaces = useWorkspaceChoices();
  const usualMinutes = String(useAtomValue(useSession().replica.preferences).runTimeoutMinutes);
  const save = useSave();

  const copy = original && { ...original.data, title: titleOfCopy(original.data.title) };
  const { options, ...main } = commandToForm(record?.data ?? copy ?? {});
  const stored: Fields = { ...main, ...options, workspaceId: PERSONAL_WORKSPACE };
  const form = useAppForm({ ...checkedBy(schema), defaultValues: stored, onSubmit: submit });

  function submit({ value }: { value: Fields }): Promise<void> {
    const data = parseOrFail(schema, value);
    return save(editAt(record ?? value, { type: 'savedCommand', data }));
  }

  return (
    <EditorForm form={form} stored={stored}>
      <form.AppField name="title">
        {field => <field.Text label="Title" placeholder="Latest log lines" />}
      </form.AppField>
      <form.AppField name="body">
        {field => <field.Text isCode rows={7} label="Command" hint={hintFor(field.state.value)} />}
      </form.AppField>
      {!record && workspaces.length > 1 && (
        <form.AppField name="workspaceId">
          {field => <field.Select label="Workspace" choices={workspaces} />}
        </form.AppField>
      )}
      <form.AppField name="pinned">
        {field => <field.Switch label="Pinned" hint={HINTS.pinned} />}
      </form.AppField>
      <hr />
      <Section title="Run options">
        <div className="grid grid-cols-[3fr_2fr] gap-3">
          <form.AppField name="workingFolder">
            {field => <field.Text isCode label="Working folder" placeholder="~" />}
          </form.AppField>
          <form.AppField name="timeoutMinutes">
            {field => <field.Text label="Timeout in minutes" placeholder={usualMinutes} />}
          </form.AppField>
        </div>
        <form.AppField name="artifactPath">
          {field => <field.Text isCode label="Artifact path" hint={HINTS.artifactPath} />}
        </form.AppField>
        <form.AppField name="loginShell">
          {field => <field.Switch label="Login shell" hint={HINTS.loginShell} />}
        </form.AppField>
        <form.AppField name="needsTerminal">
          {field => <field.Switch label="Needs a terminal" hint={HINTS.needsTerminal} />}
        </form.AppField>
      </Section>
    </EditorForm>
  );
}

function hintFor(body: string): string {
  const names = findVariables(body);
  return names.length > 0 ? `Variables: ${names.join(', ')}` : HINTS.body;
}
