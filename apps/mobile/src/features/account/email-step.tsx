import type { SignInForm } from '@shellhaul/workbench/cloud/sign-in-form';
import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { serverName } from '@shellhaul/workbench/cloud/server-address';
import { signInFormSchema } from '@shellhaul/workbench/cloud/sign-in-form';
import { useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { useServices } from '../../app-context';
import { useSingleAttempt } from '../../ui/action';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useAppForm, useChecking } from '../../ui/form';
import { ToggleRow } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface EmailStepProps {
  initial: SignInForm;
  onSubmit: (form: SignInForm) => Promise<void>;
}

export function EmailStep({ initial, onSubmit }: EmailStepProps): ReactNode {
  const { defaultServerUrl = '' } = useServices();
  const dialogs = useDialogs();
  const { attempt, busy } = useSingleAttempt();
  const form = useAppForm({
    ...useChecking(signInFormSchema),
    defaultValues: initial,
    onSubmit: ({ value }) => send(value),
  });
  const usesOwnServer = useStore(form.store, state => state.values.usesOwnServer);
  const submit = (): void => attempt(() => form.handleSubmit());

  async function send(value: SignInForm): Promise<void> {
    try {
      await onSubmit(value);
    } catch (error) {
      const failure = { title: 'No code was sent', message: describeError(error) };
      if (await dialogs.confirm({ ...failure, confirmLabel: 'Try again' })) {
        await send(value);
      }
    }
  }

  return (
    <ScrollScreen
      title="Sign in"
      footer={<Button label="Send code" busy={busy} onPress={submit} />}
    >
      <Text tone="soft" className="px-4">
        We email you a code, so there is no password to keep. Your library is uploaded only if you
        turn on sync or make a backup.
      </Text>
      <Section padded>
        <form.AppField name="email">
          {field => (
            <field.Text
              autoFocus
              label="Email"
              kind="email"
              placeholder="you@example.org"
              enterKeyHint="send"
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
      </Section>
      <Section
        title="Server"
        note={usesOwnServer ? undefined : `You sign in to ${serverName(defaultServerUrl)}.`}
      >
        {defaultServerUrl !== '' && (
          <ToggleRow
            title="Use my own server"
            value={usesOwnServer}
            onChange={value => form.setFieldValue('usesOwnServer', value)}
          />
        )}
        {usesOwnServer && (
          <View className="p-4">
            <form.AppField name="server">
              {field => (
                <field.Text
                  label="Server address"
                  kind="url"
                  placeholder="https://sync.example.org"
                  onSubmitEditing={submit}
                />
              )}
            </form.AppField>
          </View>
        )}
      </Section>
    </ScrollScreen>
  );
}
