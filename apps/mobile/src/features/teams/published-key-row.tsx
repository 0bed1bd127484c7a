import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { listNames } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { usePublishedKeyMenu } from '../keys/published-key-menu';
import { PublishedKeySheet } from '../keys/published-key-sheet';

export function PublishedKeyRow({ record }: { record: PublishedKey }): ReactNode {
  const dialogs = useDialogs();
  const menu = usePublishedKeyMenu(record);
  const { provisionedOn = [] } = record.data;
  const hostnames = [...new Set(provisionedOn.map(login => login.hostname))];

  function open(): void {
    void dialogs.show(close => (
      <PublishedKeySheet record={record} hosts={provisionedOn.map(addressOf)} onClose={close} />
    ));
  }

  return (
    <Row
      icon={KeyRound}
      iconTone={hostnames.length > 0 ? 'accent' : 'soft'}
      title={recordName(record)}
      subtitle={hostnames.length > 0 ? `On ${listNames(hostnames)}` : 'Not provisioned'}
      lines={2}
      onPress={open}
      menu={menu}
    />
  );
}
