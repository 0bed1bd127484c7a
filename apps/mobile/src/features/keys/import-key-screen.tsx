import type { ReactNode } from 'react';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { decodeKeyFile, MAX_KEY_FILE_BYTES } from '@shellhaul/workbench/keys/key-file';
import { router, useLocalSearchParams } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { goBack, useDiscardGuard } from '../../ui/leaving';
import { nextPaint } from '../../ui/next-paint';
import { PasteOrPick } from '../../ui/paste-or-pick';
import { ScrollScreen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';

type FieldName = 'privateKey' | 'passphrase' | 'label';

export function ImportKeyScreen(): ReactNode {
  const { keys } = useWorkbench();
  const { next } = useLocalSearchParams<{ next?: 'back' }>();
  const toast = useToast();
  const [values, setValues] = useState({ privateKey: '', passphrase: '', label: '' });
  const [errors, setErrors] = useState<Partial<Record<FieldName, string>>>({});
  const [unlocking, setUnlocking] = useState(false);
  const leave = useDiscardGuard(values.privateKey !== '');

  function change(name: FieldName, value: string): void {
    setValues(current => ({ ...current, [name]: value }));
    setErrors({});
  }

  async function importKey(): Promise<void> {
    setUnlocking(values.passphrase !== '');
    await nextPaint();
    try {
      const key = await keys.import(values);
      toast('Key imported');
      leave(() => next === 'back' ? goBack() : router.replace(`/keys/${key.id}`));
    } catch (error) {
      setErrors({ [fieldAtFault(error)]: describeError(error) });
    } finally {
      setUnlocking(false);
    }
  }

  return (
    <ScrollScreen
      title="Import a key"
      footer={<Button label={unlocking ? 'Unlocking…' : 'Import key'} onPress={importKey} />}
    >
      <Section padded>
        <TextField
          multiline
          kind="code"
          label="Private key"
          hint="Ed25519, RSA or ECDSA, such as the file id_ed25519."
          value={values.privateKey}
          error={errors.privateKey}
          onChangeText={text => change('privateKey', text)}
        />
        <PasteOrPick
          fileIcon={FileKey}
          maxFileBytes={MAX_KEY_FILE_BYTES}
          decodeFile={decodeKeyFile}
          onText={text => change('privateKey', text)}
        />
      </Section>
      <Section padded>
        <TextField
          kind="secret"
          label="Passphrase"
          hint="If the key has one. It is never stored."
          value={values.passphrase}
          error={errors.passphrase}
          onChangeText={text => change('passphrase', text)}
        />
        <TextField
          label="Label"
          placeholder="The key’s own comment"
          value={values.label}
          error={errors.label}
          onChangeText={text => change('label', text)}
        />
      </Section>
    </ScrollScreen>
  );
}

function fieldAtFault(error: unknown): FieldName {
  if (isSshFailure(error, 'passphrase-needed', 'wrong-passphrase')) {
    return 'passphrase';
  }
  return isFailure(error, 'invalid-input') ? 'label' : 'privateKey';
}
