import type { PublishedKey } from '@shellhaul/model/records';
import type { MenuItem } from '../../ui/menu';
import { recordName } from '@shellhaul/sync/record-words';
import { useWorkbench } from '../../app-context';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';

/** For a published key whose private half is elsewhere: on another phone, or a teammate's. */
export function usePublishedKeyMenu(record: PublishedKey): MenuItem[] {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const copy = useCopy();
  const toast = useToast();
  const { publicKey, publishedBy } = record.data;

  async function unpublish(): Promise<void> {
    const owner = publishedBy === undefined ? '' : ` of ${publishedBy}`;
    const confirmed = await dialogs.confirm({
      title: `Unpublish ${recordName(record)}${owner}?`,
      message: 'Hosts go on accepting this key until its line is removed from their '
        + '~/.ssh/authorized_keys.',
      code: publicKey,
      confirmLabel: 'Unpublish',
      destructive: true,
    });
    if (confirmed) {
      await library.delete(record);
      toast('Public key unpublished');
    }
  }

  return [
    { label: 'Copy public key', onPress: () => copy('Public key', publicKey) },
    { label: 'Unpublish', destructive: true, onPress: unpublish },
  ];
}
