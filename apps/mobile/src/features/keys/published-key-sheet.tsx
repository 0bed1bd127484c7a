import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';

const SOURCE = 'As its phone reported when it installed the key. No host is checked.';

interface PublishedKeySheetProps {
  record: PublishedKey;
  hosts: string[];
  onClose: () => void;
}

export function PublishedKeySheet({ record, hosts, onClose }: PublishedKeySheetProps): ReactNode {
  const { fingerprint, publishedBy } = record.data;
  const footer = <Button label="Done" onPress={onClose} />;
  return (
    <Sheet title={recordName(record)} message={publishedBy} footer={footer}>
      <Section note={SOURCE}>
        <Row title="Fingerprint" subtitle={fingerprint} mono="subtitle" lines={0} />
        <Row
          title={`Provisioned on ${countOf(hosts.length, 'host')}`}
          subtitle={hosts.map(host => `• ${host}`).join('\n') || undefined}
          mono="subtitle"
          lines={0}
        />
      </Section>
    </Sheet>
  );
}
