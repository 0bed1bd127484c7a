import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/choice-field';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

interface KeyFieldProps {
  keyId: string;
  onChange: (keyId: string) => void;
}

export function KeyField({ keyId, onChange }: KeyFieldProps): ReactNode {
  const keys = useAtomValue(useWorkbench().keys.all);

  if (keys.length === 0) {
    return (
      <>
        <Text variant="detail">This phone has no key yet.</Text>
        <Button variant="secondary" label="Add a key" onPress={() => router.navigate('/keys')} />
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
  const toast = useToast();

  async function forget(id: string): Promise<void> {
    await passwords.forget(id);
    toast('Password forgotten');
  }

  if (hostId === undefined || !saved.has(hostId)) {
    return (
      <Text variant="detail">
        You type the password when you connect, and choose then whether this phone remembers it.
      </Text>
    );
  }
  return (
    <>
      <Text variant="detail">This phone remembers the password. It never syncs.</Text>
      <Button variant="caution" label="Forget password" onPress={() => forget(hostId)} />
    </>
  );
}
