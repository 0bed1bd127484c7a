import type { HostTemplateData } from '@shellhaul/model/host';
import type { TemplateForm } from '@shellhaul/model/host-form';
import type { RecordRef } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { templateFormSchema, templateToForm } from '@shellhaul/model/host-form';
import { keepUntouched } from '@shellhaul/model/merge-form';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useAppForm, useChecking, useFormGuard } from '../../ui/form';
import { GoneScreen } from '../../ui/gone-screen';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useHost } from '../hosts/use-hosts';
import { useSharing } from '../teams/use-sharing';
import { WorkspaceField } from '../teams/workspace-field';

export function NewTemplateScreen(): ReactNode {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { label, port, username, tags } = useHost(from)?.data ?? {};
  return <TemplateEditor initial={{ name: label, port, username, tags }} />;
}

export function EditTemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const templates = useAtomValue(useWorkbench().library.all('hostTemplate'));
  // As it was on opening, so that a change from another device cannot wipe the form.
  const [template] = useState(() => templates.find(each => each.id === id));
  if (!template) {
    return <GoneScreen noun="template" />;
  }
  return <TemplateEditor target={template} initial={template.data} />;
}

interface TemplateEditorProps {
  /** Absent for a new template. */
  target?: RecordRef;
  initial: Partial<HostTemplateData>;
}

function TemplateEditor({ target, initial }: TemplateEditorProps): ReactNode {
  const { library } = useWorkbench();
  const toast = useToast();
  const sharing = useSharing();
  const [workspaceId, setWorkspaceId] = useState(target?.workspaceId ?? PERSONAL_WORKSPACE);
  const [opened] = useState(() => templateToForm(initial));
  const form = useAppForm({
    ...useChecking(templateFormSchema),
    defaultValues: opened,
    onSubmit: save,
  });
  const leave = useFormGuard(form);

  async function save({ value }: { value: TemplateForm }): Promise<void> {
    const latest = target && library.get('hostTemplate', target.id, target.workspaceId);
    const merged = latest ? keepUntouched(opened, value, templateToForm(latest.data)) : value;
    const data = templateFormSchema.parse(merged);
    if (await sharing.save({ type: 'hostTemplate', data }, { workspaceId, id: target?.id })) {
      toast('Template saved');
      leave();
    }
  }

  return (
    <ScrollScreen
      title={target ? 'Edit template' : 'New template'}
      footer={<Button label="Save" onPress={() => form.handleSubmit()} />}
    >
      <Section padded>
        <form.AppField name="name">
          {field => <field.Text label="Name" placeholder="Web server" />}
        </form.AppField>
        <WorkspaceField value={workspaceId} onChange={target ? undefined : setWorkspaceId} />
      </Section>
      <Section padded title="A new host starts with">
        <form.AppField name="username">
          {field => <field.Text label="Username" kind="code" />}
        </form.AppField>
        <form.AppField name="port">
          {field => <field.Text label="Port" kind="number" />}
        </form.AppField>
        <form.AppField name="tags">
          {field => <field.Text label="Tags" placeholder="production, web" autoCapitalize="none" />}
        </form.AppField>
        <form.AppField name="notes">
          {field => (
            <field.Text
              multiline
              kind="prose"
              label="Notes"
              hint="Notes sync, so keep secrets out."
            />
          )}
        </form.AppField>
      </Section>
    </ScrollScreen>
  );
}
