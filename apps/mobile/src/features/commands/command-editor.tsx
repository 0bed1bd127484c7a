import type { CommandForm } from '@shellhaul/model/command-form';
import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { commandFormSchema, commandToForm, mergeCommandForms } from '@shellhaul/model/command-form';
import { findVariables } from '@shellhaul/model/placeholders';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useAppForm, useChecking, useFormGuard } from '../../ui/form';
import { GoneScreen } from '../../ui/gone-screen';
import { ToggleRow } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useSharing } from '../teams/use-sharing';
import { WorkspaceField } from '../teams/workspace-field';
import { RunOptionsFields } from './run-options-fields';

export function NewCommandScreen(): ReactNode {
  return <CommandEditor />;
}

export function EditCommandScreen(): ReactNode {
  const { id, workspaceId } = useLocalSearchParams<{ id: string; workspaceId?: string }>();
  const { library } = useWorkbench();
  // As it was on opening, so that a change from another device cannot wipe the form.
  const [command] = useState(() => library.get('savedCommand', id, workspaceId));
  return command ? <CommandEditor command={command} /> : <GoneScreen noun="command" />;
}

function CommandEditor({ command }: { command?: SavedCommand }): ReactNode {
  const { library } = useWorkbench();
  const toast = useToast();
  const sharing = useSharing();
  const [workspaceId, setWorkspaceId] = useState(command?.workspaceId ?? PERSONAL_WORKSPACE);
  const [opened] = useState(() => commandToForm(command?.data ?? {}));
  const form = useAppForm({
    ...useChecking(commandFormSchema),
    defaultValues: opened,
    onSubmit: save,
  });
  const leave = useFormGuard(form);

  async function save({ value }: { value: CommandForm }): Promise<void> {
    const latest = command && library.get('savedCommand', command.id, command.workspaceId);
    const merged = latest ? mergeCommandForms(opened, value, commandToForm(latest.data)) : value;
    const data = commandFormSchema.parse(merged);
    if (await sharing.save({ type: 'savedCommand', data }, { workspaceId, id: command?.id })) {
      toast('Command saved');
      leave();
    }
  }

  return (
    <ScrollScreen
      title={command ? 'Edit command' : 'New command'}
      footer={<Button label="Save" onPress={() => form.handleSubmit()} />}
    >
      <Section padded note="Saved commands can sync, so write a variable in place of a secret.">
        <form.AppField name="title">
          {field => <field.Text label="Title" placeholder="Latest log lines" />}
        </form.AppField>
        <form.AppField name="body">
          {field => (
            <field.Text multiline kind="code" label="Command" hint={hintFor(field.state.value)} />
          )}
        </form.AppField>
        <WorkspaceField value={workspaceId} onChange={command ? undefined : setWorkspaceId} />
      </Section>
      <Section>
        <form.AppField name="pinned">
          {field => (
            <ToggleRow
              title="Pinned"
              subtitle="In the Composer, one tap takes it to review."
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </Section>
      <form.AppField name="options">
        {({ state, handleChange }) => (
          <RunOptionsFields title="Run options" value={state.value} onChange={handleChange} />
        )}
      </form.AppField>
    </ScrollScreen>
  );
}

function hintFor(body: string): string {
  const names = findVariables(body);
  return names.length > 0 ? `Variables: ${names.join(', ')}` : 'Write {{NAME}} for a variable.';
}
