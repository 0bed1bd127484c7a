import type { ReactNode } from 'react';
import { CODE_DIGITS, CODE_LIFETIME_MINUTES } from '@shellhaul/model/api/sign-in';
import { describeError } from '@shellhaul/model/failure';
import { useState } from 'react';
import { View } from 'react-native';
import { useSingleAttempt } from '../../ui/action';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const { attempt, busy } = useSingleAttempt();
  const toast = useToast();

  function type(text: string): void {
    setCode(text);
    setProblem(undefined);
  }

  function submit(): void {
    attempt(() => onSubmit(code).catch(error => setProblem(describeError(error))));
  }

  async function resend(): Promise<void> {
    await onResend();
    type('');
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
        <TextField
          autoFocus
          label="Code"
          kind="number"
          autoComplete="one-time-code"
          hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
          className="text-center text-[22px] tracking-[4px]"
          value={code}
          error={problem}
          onChangeText={type}
          onSubmitEditing={submit}
        />
      </Section>
      <View>
        <Button variant="plain" label="Send a new code" onPress={resend} />
        <Button variant="plain" label="Use another address" onPress={onChangeEmail} />
      </View>
    </ScrollScreen>
  );
}
