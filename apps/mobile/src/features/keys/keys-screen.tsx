import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Section } from '../../ui/card';
import { Badge } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { KEY_TYPE_NAMES } from './key-type';

export function KeysScreen(): ReactNode {
  const workbench = useWorkbench();
  const keys = useAtomValue(workbench.keys.all);
  const dialogs = useDialogs();
  const importKey = (): void => router.navigate('/keys/import');

  async function generate(): Promise<void> {
    await dialogs.askText({
      title: 'Generate a key',
      message: 'A new Ed25519 key is made on this phone. Its private half never leaves it.',
      label: 'Label',
      initial: workbench.services.deviceName,
      confirmLabel: 'Generate',
      submit: async (label) => {
        const key = await workbench.keys.generate(label);
        router.navigate(`/keys/${key.id}`);
      },
    });
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Import" onPress={importKey} />
      <Button grow label="Generate" onPress={generate} />
    </ButtonRow>
  );
  return (
    <ScrollScreen title="Keys" footer={footer}>
      {keys.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title="No keys yet"
          message="Generate a key for this phone, or import one that you already use."
        />
      )}
      {keys.length > 0 && (
        <Section note="Private keys stay in this phone’s secure store. They are in no backup.">
          {keys.map(key => (
            <Row
              key={key.id}
              icon={KeyRound}
              title={key.label}
              subtitle={key.fingerprint}
              mono="subtitle"
              trailing={<Badge label={KEY_TYPE_NAMES[key.type]} />}
              leadsOn
              onPress={() => router.navigate(`/keys/${key.id}`)}
            />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
