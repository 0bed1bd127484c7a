import type { UncheckedRecord } from '@shellhaul/model/api/sync';
import type { RefusedEdit } from '@shellhaul/sync/replica';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { recordKey } from '@shellhaul/model/records';
import { recordName, unreadableName } from '@shellhaul/sync/record-words';
import { discardRefused, keepRefusedAsOwn, retryRefused } from '@shellhaul/sync/refused-edits';
import { isShared } from '@shellhaul/sync/sharing';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { RECORD_ICONS } from './looks';
import { Value } from './values';

type Item = RefusedEdit | { record: UncheckedRecord };

function keyOf({ record }: Item): string {
  return recordKey(record);
}

export function NotSyncedScreen(): ReactNode {
  const { library } = useWorkbench();
  const refused = useAtomValue(library.refused);
  const unreadable = useAtomValue(library.unreadable).map(record => ({ record }));
  const retryAll = (): Promise<void> => retryRefused(library, refused.map(each => each.record));
  const footer = <Button variant="secondary" label="Try all again" onPress={retryAll} />;
  return (
    <Screen title="Not synced" footer={refused.length > 1 && footer}>
      <GroupedList<Item>
        groups={[
          { title: 'Refused, and kept on this phone', items: refused },
          { title: 'Made by a newer version', items: unreadable },
        ]}
        keyOf={keyOf}
        renderRow={item => 'reason' in item ? <Refused {...item} /> : <Unreadable {...item} />}
        empty={(
          <EmptyState
            icon={CircleCheck}
            tone="ok"
            title="Nothing is set aside"
            message="A change that the server refuses shows here, and holds up no other."
          />
        )}
      />
    </Screen>
  );
}

function Refused({ record, reason }: RefusedEdit): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  async function discard(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Discard your change to ${recordName(record)}?`,
      message: 'What the server holds comes back, if anything. Yours stays in the history.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (confirmed) {
      await discardRefused(library, record);
    }
  }

  const menu: MenuItem[] = [
    { label: 'Try again', onPress: () => retryRefused(library, [record]) },
    { label: 'Discard my change', destructive: true, onPress: discard },
  ];
  if (isShared(record)) {
    const keep = async (): Promise<void> => {
      await keepRefusedAsOwn(library, record);
      toast('Kept in your library');
    };
    menu.unshift({ label: 'Keep as my own', onPress: keep });
  }

  async function open(): Promise<void> {
    const chosen = await dialogs.show<MenuItem>(close => (
      <RefusedSheet record={record} reason={reason} choices={menu} onClose={close} />
    ));
    await chosen?.onPress();
  }

  return (
    <Row
      icon={RECORD_ICONS[record.type]}
      iconTone="warn"
      title={recordName(record)}
      subtitle={reason}
      lines={0}
      onPress={open}
      menu={menu}
    />
  );
}

interface RefusedSheetProps extends RefusedEdit {
  choices: MenuItem[];
  onClose: (chosen?: MenuItem) => void;
}

function RefusedSheet({ record, reason, choices, onClose }: RefusedSheetProps): ReactNode {
  const footer = <Button variant="plain" label="Close" onPress={() => onClose()} />;
  return (
    <Sheet title={recordName(record)} message={reason} footer={footer}>
      <Value title="Your change" data={record.data ?? null} />
      <ButtonRow>
        {choices.map(choice => (
          <Button
            key={choice.label}
            grow
            variant={choice.destructive ? 'caution' : 'secondary'}
            label={choice.label}
            onPress={() => onClose(choice)}
          />
        ))}
      </ButtonRow>
    </Sheet>
  );
}

function Unreadable({ record }: { record: UncheckedRecord }): ReactNode {
  return (
    <Row
      icon={CircleQuestionMark}
      iconTone="warn"
      title={unreadableName(record)}
      subtitle="Update Shellhaul to see it. It is safe on the server."
      lines={2}
    />
  );
}
