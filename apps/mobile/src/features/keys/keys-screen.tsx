import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { KEY_TYPE_NAMES } from './key-type';
import { useGenerateKey } from './use-generate-key';

export function KeysScreen(): ReactNode {
  const keys = useAtomValue(useWorkbench().keys.all);
  const generate = useGenerateKey(key => router.navigate(`/keys/${key.id}`));
  const importKey = (): void => router.navigate('/keys/import');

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
              subtitle={(
                <>
                  <Text mono variant="detail" numberOfLines={1}>{key.fingerprint}</Text>
                  <Text variant="detail" tone="faint">{KEY_TYPE_NAMES[key.type]}</Text>
                </>
              )}
              leadsOn
              onPress={() => router.navigate(`/keys/${key.id}`)}
            />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
