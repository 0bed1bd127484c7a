import type { Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useAttempt, useSingleAttempt } from '../../../ui/action';
import { ChoiceSheet } from '../../../ui/dialogs/choice-sheet';
import { Sheet } from '../../../ui/dialogs/sheet';
import { nextPaint } from '../../../ui/next-paint';
import { TextField } from '../../../ui/text-field';
import { AnswerButtons } from './answer-buttons';

export function KeySheet({ prompt }: { prompt: Prompt<'key'> }): ReactNode {
  const attempt = useAttempt();
  return (
    <ChoiceSheet
      title={`Which key logs in to ${prompt.host.data.label}?`}
      message="Keys stay on the device that holds them. Your choice is kept on this phone only."
      choices={prompt.keys.map(key => (
        { value: key, label: key.label, detail: key.fingerprint, icon: KeyRound }
      ))}
      onClose={key => attempt(() => key ? prompt.answer(key) : prompt.decline())}
    />
  );
}

export function PassphraseSheet({ prompt }: { prompt: Prompt<'passphrase'> }): ReactNode {
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<string>();
  const { attempt, busy } = useSingleAttempt();

  async function unlock(): Promise<void> {
    setError(undefined);
    // Unlocking holds the JavaScript thread for seconds, so the button has to say so first.
    await nextPaint();
    await prompt.answer(passphrase).catch(failure => setError(describeError(failure)));
  }

  const footer = (
    <AnswerButtons
      label={busy ? 'Unlocking…' : 'Unlock'}
      busy={busy}
      onPress={() => attempt(unlock)}
      onCancel={prompt.decline}
    />
  );
  return (
    <Sheet
      icon={KeyRound}
      title={`Unlock the key for ${prompt.host.data.label}`}
      message={`“${prompt.key.label}” stays unlocked until the app closes.`}
      footer={footer}
    >
      <TextField
        autoFocus
        kind="secret"
        label="Passphrase"
        enterKeyHint="go"
        value={passphrase}
        error={error}
        onChangeText={setPassphrase}
        onSubmitEditing={() => attempt(unlock)}
      />
    </Sheet>
  );
}
