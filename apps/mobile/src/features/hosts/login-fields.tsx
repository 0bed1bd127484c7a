import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { ChoiceField } from '../../ui/choice-field';
import { Text } from '../../ui/text';
import { useGenerateKey } from '../keys/use-generate-key';
import { useImportKey } from '../keys/use-import-key';
import { useForgetPassword } from './use-forget-password';
import { useMove } from './use-move';

const KEPT = 'This phone remembers the password. It never syncs.';
const KEPT_FOR_EARLIER_ADDRESS = 'This phone still has the password for this host’s earlier '
  + 'address, in case you change it back. It is not sent to this one.';

interface KeyFieldProps {
  keyId: string;
  onChange: (keyId: string) => void;
}

export function KeyField({ keyId, onChange }: KeyFieldProps): ReactNode {
  const keys = useAtomValue(useWorkbench().keys.all);
  const generate = useGenerateKey(key => onChange(key.id));
  const importKey = useImportKey();

  async function importOne(): Promise<void> {
    const key = await importKey();
    if (key) {
      onChange(key.id);
    }
  }

  if (keys.length === 0) {
    return (
      <>
        <Text variant="detail">This phone has no key yet.</Text>
        <ButtonRow>
          <Button grow variant="secondary" label="Import a key" onPress={importOne} />
          <Button grow variant="secondary" label="Generate a key" onPress={generate} />
        </ButtonRow>
      </>
    );
  }
  return (
    <ChoiceField
      label="Key"
      placeholder="A key that is not on this phone"
      choices={[
        ...keys.map(key => ({ value: key.id, label: key.label, detail: key.fingerprint })),
        { value: '', label: 'Ask when connecting' },
      ]}
      value={keyId}
      onChange={onChange}
    />
  );
}

export function PasswordNote({ hostId }: { hostId: string | undefined }): ReactNode {
  const { passwords } = useWorkbench().connections;
  const saved = useAtomValue(passwords.saved);
  const move = useMove(hostId === undefined ? undefined : saved.get(hostId));
  const forget = useForgetPassword();

  if (hostId === undefined || !saved.has(hostId)) {
    return (
      <Text variant="detail">
        You type the password when you connect, and choose then whether this phone remembers it.
      </Text>
    );
  }
  return (
    <>
      <Text variant="detail">{move ? KEPT_FOR_EARLIER_ADDRESS : KEPT}</Text>
      <Button variant="caution" label="Forget password" onPress={() => forget(hostId)} />
    </>
  );
}
