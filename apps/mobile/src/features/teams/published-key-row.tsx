import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { countOf, listNames } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { usePublishedKeyMenu } from '../keys/published-key-menu';

const SOURCE = 'As the member’s phone reported when it installed the key. No host is checked.';

export function PublishedKeyRow({ record }: { record: PublishedKey }): ReactNode {
  const dialogs = useDialogs();
  const menu = usePublishedKeyMenu(record);
  const name = recordName(record);
  const { fingerprint, publishedBy, provisionedOn = [] } = record.data;
  const hostnames = [...new Set(provisionedOn.map(login => login.hostname))];

  function open(): void {
    void dialogs.show(close => (
      <Sheet title={name} message={publishedBy} footer={<Button label="Done" onPress={close} />}>
        <Section note={SOURCE}>
          <Row title="Fingerprint" subtitle={fingerprint} mono="subtitle" lines={0} />
          <Row
            title={`Provisioned on ${countOf(provisionedOn.length, 'host')}`}
            subtitle={provisionedOn.map(addressOf).join('\n') || undefined}
            mono="subtitle"
            lines={0}
          />
        </Section>
      </Sheet>
    ));
  }

  return (
    <Row
      icon={KeyRound}
      iconTone={hostnames.length > 0 ? 'accent' : 'soft'}
      title={name}
      subtitle={hostnames.length > 0 ? `On ${listNames(hostnames)}` : 'Not provisioned'}
      lines={2}
      onPress={open}
      menu={menu}
    />
  );
}
