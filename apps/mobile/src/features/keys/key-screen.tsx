import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import type { ReactNode } from 'react';
import { publicKeyLine } from '@shellhaul/workbench/keys/install-key';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { CodeBlock } from '../../ui/code-block';
import { useCopy } from '../../ui/copy';
import { GoneScreen } from '../../ui/gone-screen';
import { MenuButton } from '../../ui/menu';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { formatDate } from '../../ui/time';
import { KeyTeamsSection } from '../teams/key-teams-section';
import { InstallsSection } from './installs-section';
import { useKeyActions } from './key-actions';
import { KEY_TYPE_NAMES } from './key-type';
import { PublishSection } from './publish-section';

export function KeyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useAtomValue(useWorkbench().keys.all).find(key => key.id === id);
  return record ? <KeyDetail record={record} /> : <GoneScreen noun="key" />;
}

function KeyDetail({ record }: { record: KeyRecord }): ReactNode {
  const copy = useCopy();
  const { install, rename, remove } = useKeyActions(record);
  const menu = [
    { label: 'Rename', onPress: rename },
    { label: 'Delete', destructive: true, onPress: remove },
  ];

  return (
    <ScrollScreen
      title={record.label}
      actions={<MenuButton label="More for this key" items={menu} />}
      footer={<Button label="Install on host" onPress={install} />}
    >
      <Section>
        <Row title="Fingerprint" subtitle={record.fingerprint} mono="subtitle" lines={0} />
        <Row title="Type" value={KEY_TYPE_NAMES[record.type]} />
        <Row title="Passphrase" value={record.hasPassphrase ? 'Asked once each start' : 'None'} />
        <Row title="Added" value={formatDate(record.createdAt)} />
      </Section>
      <Section padded title="Public key">
        <CodeBlock>{publicKeyLine(record)}</CodeBlock>
        <Button
          variant="secondary"
          icon={Copy}
          label="Copy public key"
          onPress={() => copy('Public key', publicKeyLine(record))}
        />
      </Section>
      <InstallsSection record={record} />
      <KeyTeamsSection record={record} />
      <PublishSection record={record} />
    </ScrollScreen>
  );
}
