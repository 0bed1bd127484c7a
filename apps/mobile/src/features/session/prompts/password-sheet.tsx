import type { Offered, Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useAttempt } from '../../../ui/action';
import { Card } from '../../../ui/card';
import { AnswerButtons } from '../../../ui/dialogs/answer-buttons';
import { Sheet } from '../../../ui/dialogs/sheet';
import { ToggleRow } from '../../../ui/row';
import { TextField } from '../../../ui/text-field';

const NOTES: Record<Offered, { hint?: string; error?: string }> = {
  'nothing': {},
  'key': { hint: 'The server asks for a password as well as your key.' },
  'rejected-key': { hint: 'The server does not know your key. Once in, you can install it.' },
  'typed-password': { error: 'The server rejected that login. Try again.' },
  'saved-password': { error: 'The server rejected the login with the saved password.' },
};

export function PasswordSheet({ prompt }: { prompt: Prompt<'password'> }): ReactNode {
  const { hostname, label, username } = prompt.host.data;
  const [password, setPassword] = useState('');
  const [remember, setRemember] = useState(prompt.remember);
  const attempt = useAttempt();
  const logIn = (): Promise<void> => prompt.answer({ password, remember });

  return (
    <Sheet
      icon={LockKeyhole}
      title={`Log in to ${label}`}
      message={`${username}@${hostname}`}
      footer={<AnswerButtons label="Log in" onPress={logIn} onCancel={prompt.decline} />}
    >
      <TextField
        {...NOTES[prompt.after]}
        autoFocus
        kind="secret"
        label="Password"
        enterKeyHint="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => attempt(logIn)}
      />
      <Card>
        <ToggleRow title="Remember on this phone" value={remember} onChange={setRemember} />
      </Card>
    </Sheet>
  );
}
