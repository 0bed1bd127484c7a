import type { ReactNode } from 'react';
import { useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useAssistant } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useAppForm, useChecking, useFormGuard } from '../../ui/form';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export function SetupScreen(): ReactNode {
  const { setup } = useAssistant();
  const saved = useAtomValue(setup.endpoint);
  const [defaultValues] = useState(() => setup.firstForm());
  const dialogs = useDialogs();
  const toast = useToast();
  const form = useAppForm({ ...useChecking(setup.formSchema()), defaultValues, onSubmit: save });
  const leave = useFormGuard(form);
  const keepsKey = useStore(form.store, state => state.values.url) === saved?.url;

  async function save(): Promise<void> {
    await setup.save(form.state.values);
    toast('AI settings saved');
    leave();
  }

  async function remove(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: 'Remove the AI key?',
      message: `This phone forgets the key for ${saved?.url}. It stays valid at your provider.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) {
      await setup.remove();
      toast('AI key removed');
      leave();
    }
  }

  return (
    <ScrollScreen
      title="AI settings"
      footer={<Button label="Save" onPress={() => form.handleSubmit()} />}
    >
      <Text tone="soft" className="px-4">
        Use any provider, or a server of your own, that speaks the chat-completions format.
      </Text>
      <Section
        padded
        note="The key stays in this phone’s secure store, and goes only to this address."
      >
        <form.AppField name="url">
          {field => (
            <field.Text label="Endpoint" kind="url" placeholder="https://api.example.org/v1" />
          )}
        </form.AppField>
        <form.AppField name="model">
          {field => <field.Text label="Model" kind="code" />}
        </form.AppField>
        <form.AppField name="key">
          {field => (
            <field.Text
              label="API key"
              kind="secret"
              hint={keepsKey ? 'A key is saved. Leave this empty to keep it.' : undefined}
            />
          )}
        </form.AppField>
      </Section>
      {saved && <Button variant="caution" label="Remove key" onPress={remove} />}
    </ScrollScreen>
  );
}
