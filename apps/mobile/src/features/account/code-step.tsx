import type { ReactNode } from 'react';
import { CODE_DIGITS, CODE_LIFETIME_MINUTES } from '@shellhaul/model/api/sign-in';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { CodeField } from '../../ui/code-field';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useTextEntry } from '../../ui/use-text-entry';

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const { field, busy, submit, setText } = useTextEntry(onSubmit);
  const toast = useToast();

  async function resend(): Promise<void> {
    await onResend();
    setText('');
    toast('New code sent');
  }

  return (
    <ScrollScreen
      title="Check your email"
      footer={<Button label="Sign in" busy={busy} onPress={submit} />}
    >
      <Text tone="soft" className="px-4">
        Enter the {CODE_DIGITS}-digit code that was sent to <Text>{email}</Text>.
      </Text>
      <Section padded>
        <CodeField
          label="Code"
          kind="number"
          autoComplete="one-time-code"
          hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
          {...field}
        />
      </Section>
      <View>
        <Button variant="plain" label="Send a new code" onPress={resend} />
        <Button variant="plain" label="Use another address" onPress={onChangeEmail} />
      </View>
    </ScrollScreen>
  );
}
