import type { Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useAttempt } from '../../../ui/action';
import { AnswerButtons } from '../../../ui/dialogs/answer-buttons';
import { ChoiceSheet } from '../../../ui/dialogs/choice-sheet';
import { Sheet } from '../../../ui/dialogs/sheet';
import { nextPaint } from '../../../ui/next-paint';
import { TextField } from '../../../ui/text-field';
import { useTextEntry } from '../../../ui/use-text-entry';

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
  const { field, busy, submit } = useTextEntry(unlock);

  async function unlock(passphrase: string): Promise<void> {
    // Unlocking holds the JavaScript thread for seconds, so the button has to say so first.
    await nextPaint();
    await prompt.answer(passphrase);
  }

  const footer = (
    <AnswerButtons
      label={busy ? 'Unlocking…' : 'Unlock'}
      busy={busy}
      onPress={submit}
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
        {...field}
      />
    </Sheet>
  );
}
