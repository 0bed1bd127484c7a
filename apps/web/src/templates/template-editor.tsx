import type { TemplateForm } from '@shellhaul/model/host-form';
import type { HostTemplate } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { EditorProps } from '../records/record-panel';
import { labelOfCopy, templateFormSchema, templateToForm } from '@shellhaul/model/host-form';
import { parseOrFail } from '@shellhaul/model/parse';
import { editAt } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { z } from 'zod';
import { LoginFields } from '../hosts/login-fields';
import { EditorForm } from '../records/editor-form';
import { useWorkspaceChoices } from '../records/sharing';
import { useSave } from '../records/use-save';
import { checkedBy, useAppForm } from '../ui/form';
import { Section } from '../ui/page';

type Fields = TemplateForm & { workspaceId: string };

const schema = z.custom<Fields>()
  .transform(({ workspaceId, ...form }): TemplateForm => form)
  .pipe(templateFormSchema);

export function TemplateEditor({ record, original }: EditorProps<HostTemplate>): ReactNode {
  const workspaces = useWorkspaceChoices();
  const save = useSave();

  const copy = original && { ...original.data, name: labelOfCopy(original.data.name) };
  const stored = { ...templateToForm(record?.data ?? copy ?? {}), workspaceId: PERSONAL_WORKSPACE };
  const form = useAppForm({ ...checkedBy(schema), defaultValues: stored, onSubmit: submit });

  function submit({ value }: { value: Fields }): Promise<void> {
    const data = parseOrFail(schema, value);
    return save(editAt(record ?? value, { type: 'hostTemplate', data }));
  }

  return (
    <EditorForm form={form} stored={stored}>
      <form.AppField name="name">
        {field => <field.Text label="Name" placeholder="Web server" />}
      </form.AppField>
      {!record && workspaces.length > 1 && (
        <form.AppField name="workspaceId">
          {field => <field.Select label="Workspace" choices={workspaces} />}
        </form.AppField>
      )}
      <hr />
      <Section title="A new host starts with">
        <LoginFields form={form} fields={{ username: 'username', port: 'port' }} />
        <form.AppField name="tags">
          {field => <field.Text label="Tags" placeholder="production, web" />}
        </form.AppField>
        <form.AppField name="notes">
          {field => <field.Text rows={5} label="Notes" hint="Notes sync, so keep secrets out." />}
        </form.AppField>
      </Section>
    </EditorForm>
  );
}
