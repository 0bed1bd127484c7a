import type { RefusedEdit } from '@shellhaul/sync/replica';
import type { ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { recordName, unreadableName } from '@shellhaul/sync/record-words';
import { discardRefused, keepRefusedAsOwn, retryRefused } from '@shellhaul/sync/refused-edits';
import { isShared } from '@shellhaul/sync/sharing';
import { useAtomValue } from 'jotai';
import { CircleHelp } from 'lucide-react';
import { Fragment } from 'react';
import { useSession } from '../session/context';
import { Button } from '../ui/button';
import { useConfirm } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { ItemCard } from '../ui/item-card';
import { Page, Section } from '../ui/page';
import { ConflictCard } from './conflict-card';
import { RecordCard } from './record-card';
import { useSyncStatus } from './sync-status';

const MAX_SHOWN = 50;
const NOTHING_WAITS = 'Nothing waits to be sent. Conflicts and refused changes would show here.';
const TOO_NEW = 'A newer Shellhaul wrote this. Reload the page to read it.';

export function ChangesPage(): ReactNode {
  const { replica } = useSession();
  const status = useSyncStatus();
  const conflicts = useAtomValue(replica.conflicts);
  const refused = useAtomValue(replica.refused);
  const waiting = useAtomValue(replica.waiting);
  const unreadable = useAtomValue(replica.unreadable);

  if ([conflicts, refused, waiting, unreadable].every(list => list.length === 0)) {
    return (
      <Page title="Sync">
        <EmptyState icon={status.icon} title={status.label} message={NOTHING_WAITS} />
      </Page>
    );
  }
  return (
    <Page title="Sync" detail={status.label}>
      <div className="overflow-auto">
        <div className="max-w-3xl space-y-6 p-4">
          <Group title="Conflicts" items={conflicts} keyOf={conflict => conflict.entryId}>
            {conflict => <ConflictCard losing={conflict} />}
          </Group>
          <Group title="Refused" items={refused} keyOf={edit => recordKey(edit.record)}>
            {edit => <RefusedCard {...edit} />}
          </Group>
          <Group title="Waiting to be sent" items={waiting} keyOf={recordKey}>
            {record => <RecordCard record={record} />}
          </Group>
          <Group title="Not readable here" items={unreadable} keyOf={recordKey}>
            {each => <ItemCard icon={CircleHelp} title={unreadableName(each)} detail={TOO_NEW} />}
          </Group>
        </div>
      </div>
    </Page>
  );
}

interface GroupProps<Item> {
  title: string;
  items: Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactNode;
}

function Group<Item>({ title, items, keyOf, children }: GroupProps<Item>): ReactNode {
  const shown = items.slice(0, MAX_SHOWN);
  return items.length > 0 && (
    <Section title={title}>
      {shown.map(item => <Fragment key={keyOf(item)}>{children(item)}</Fragment>)}
      {items.length > MAX_SHOWN && <p className="text-soft">And {items.length - MAX_SHOWN} more</p>}
    </Section>
  );
}

function RefusedCard({ record, reason }: RefusedEdit): ReactNode {
  const { replica } = useSession();
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard your change to ${recordName(record)}?`,
      message: 'What the server holds comes back, if anything. This cannot be undone.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) {
      await discardRefused(replica, record);
    }
  }

  const actions = (
    <>
      <Button variant="caution" onPress={discard}>Discard</Button>
      <Button onPress={() => retryRefused(replica, [record])}>Retry</Button>
      {isShared(record) && (
        <Button onPress={() => keepRefusedAsOwn(replica, record)}>Keep as my own</Button>
      )}
    </>
  );
  return <RecordCard record={record} detail={reason} actions={actions} />;
}
