import type { HistoryEntry } from '@shellhaul/sync/replica-store';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { formatDateTime } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { RECORD_ICONS } from './looks';
import { TwoValues, Value } from './values';

const CAUSES: Record<HistoryEntry['cause'], string> = {
  edit: 'on this phone',
  sync: 'by sync',
  conflict: 'in a conflict',
  restore: 'by a restore',
};

interface HistoryRowProps {
  entry: HistoryEntry;
  /** The whole list, in which those that went at the same moment are found. */
  among: HistoryEntry[];
}

export function HistoryRow({ entry, among }: HistoryRowProps): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  async function open(): Promise<void> {
    const chosen = await dialogs.show<HistoryEntry[]>(close => (
      <HistorySheet entry={entry} among={among} onClose={close} />
    ));
    if (chosen) {
      await library.write(chosen);
      toast(`Restored ${chosen.length > 1 ? countOf(chosen.length, 'item') : recordName(entry)}`);
    }
  }

  return (
    <Row
      icon={RECORD_ICONS[entry.type]}
      iconTone="soft"
      title={recordName(entry)}
      subtitle={`${formatDateTime(entry.replacedAt)} · ${CAUSES[entry.cause]}`}
      lines={2}
      leadsOn
      onPress={open}
    />
  );
}

interface HistorySheetProps extends HistoryRowProps {
  onClose: (toRestore?: HistoryEntry[]) => void;
}

function HistorySheet({ entry, among, onClose }: HistorySheetProps): ReactNode {
  const current = useWorkbench().library.get(entry.type, entry.id, entry.workspaceId);
  const together = among.filter(each => each.changeId === entry.changeId);
  const fate = `${current ? 'replaced' : 'deleted'} ${CAUSES[entry.cause]}`;
  const footer = (
    <>
      {together.length > 1 && (
        <Button
          variant="plain"
          label={`Restore all ${together.length} that went together`}
          onPress={() => onClose(together)}
        />
      )}
      <AnswerButtons label="Restore" onPress={() => onClose([entry])} onCancel={onClose} />
    </>
  );
  return (
    <Sheet
      icon={RECORD_ICONS[entry.type]}
      title={recordName(entry)}
      message={`${TYPE_NAMES[entry.type]} ${fate}, ${formatDateTime(entry.replacedAt)}.`}
      footer={footer}
    >
      {current
        ? (
            <TwoValues
              first={{ title: 'This version', data: entry.data }}
              second={{ title: 'In use now', data: current.data }}
            />
          )
        : <Value title="As it was" data={entry.data} />}
    </Sheet>
  );
}
