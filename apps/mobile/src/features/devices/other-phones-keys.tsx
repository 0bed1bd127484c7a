import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { sortByName } from '@shellhaul/model/name-order';
import { recordName } from '@shellhaul/sync/record-words';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';

/** Tells which hosts a lost phone can still log in to. */
export function OtherPhonesKeys(): ReactNode {
  const { keys, library } = useWorkbench();
  const ownIds = useAtomValue(keys.all).map(key => key.id);
  const others = useAtomValue(library.all('publishedKey'))
    .filter(({ id, workspaceId }) => workspaceId === PERSONAL_WORKSPACE && !ownIds.includes(id));
  return others.length > 0 && (
    <Section title="Keys published by other phones">
      {sortByName(others, recordName).map(record => <KeyRow key={record.id} record={record} />)}
    </Section>
  );
}

function KeyRow({ record }: { record: PublishedKey }): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const copy = useCopy();
  const toast = useToast();
  const hosts = record.data.provisionedHostIds
    .map(id => library.get('host', id)?.data.label ?? 'a deleted host');

  async function unpublish(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Unpublish ${recordName(record)}?`,
      message: 'Hosts go on accepting this key until you remove its line from their '
        + '~/.ssh/authorized_keys.',
      code: record.data.publicKey,
      confirmLabel: 'Unpublish',
      destructive: true,
    });
    if (confirmed) {
      await library.delete(record);
      toast('Public key unpublished');
    }
  }

  return (
    <Row
      icon={KeyRound}
      title={recordName(record)}
      subtitle={hosts.length > 0 ? `Installed on ${hosts.join(', ')}` : 'No install is recorded'}
      lines={0}
      menu={[
        { label: 'Copy public key', onPress: () => copy('Public key', record.data.publicKey) },
        { label: 'Unpublish', destructive: true, onPress: unpublish },
      ]}
    />
  );
}
