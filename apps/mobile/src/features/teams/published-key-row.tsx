import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { countOf, listNames } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';

const SOURCE = 'As the member’s phone reported when it installed the key. No host is checked.';

export function PublishedKeyRow({ record }: { record: PublishedKey }): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const copy = useCopy();
  const name = recordName(record);
  const { fingerprint, publicKey, publishedBy, provisionedOn = [] } = record.data;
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

  async function unpublish(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Unpublish ${name} of ${publishedBy}?`,
      message: 'It leaves this list. Hosts that have it in authorized_keys go on letting it in.',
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
      iconTone={hostnames.length > 0 ? 'accent' : 'soft'}
      title={name}
      subtitle={hostnames.length > 0 ? `On ${listNames(hostnames)}` : 'Not provisioned'}
      lines={2}
      onPress={open}
      menu={[
        { label: 'Copy public key', onPress: () => copy('Public key', publicKey) },
        { label: 'Unpublish', destructive: true, onPress: unpublish },
      ]}
    />
  );
}
