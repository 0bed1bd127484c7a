import type { Transfer, TransferEntry } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import { progressOf } from '@shellhaul/workbench/transfers/describe';
import { groupEntries } from '@shellhaul/workbench/transfers/entry-groups';
import { isLive } from '@shellhaul/workbench/transfers/transfer';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { GoneScreen } from '../../ui/gone-screen';
import { Screen } from '../../ui/screen';
import { EntryRow } from './entry-row';
import { TransferSummary } from './transfer-summary';
import { useTransferActions } from './use-transfer-actions';

const keyOf = (entry: TransferEntry): string => String(entry.position);

export function TransferScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const transfer = useAtomValue(useWorkbench().transfers.one(id));
  return transfer ? <TransferDetail transfer={transfer} /> : <GoneScreen noun="transfer" />;
}

function TransferDetail({ transfer }: { transfer: Transfer }): ReactNode {
  const { main, save, verify, cancel, retryAlone } = useTransferActions(transfer);
  const entries = useEntries(transfer);
  const groups = useMemo(() => groupEntries(entries, transfer.state), [entries, transfer.state]);

  const footer = (main ?? verify) && (
    <ButtonRow>
      {cancel && <Button grow variant="caution" label="Cancel" onPress={cancel.onPress} />}
      {verify && <Button grow variant="secondary" {...verify} />}
      {save && <Button grow variant="secondary" {...save} />}
      {main && <Button grow {...main} />}
    </ButtonRow>
  );
  return (
    <Screen title={transfer.direction === 'up' ? 'Upload' : 'Download'} footer={footer}>
      <GroupedList
        groups={groups}
        keyOf={keyOf}
        extraData={transfer.state}
        renderRow={entry => <EntryRow entry={entry} onRetry={retryAlone} />}
        header={<TransferSummary transfer={transfer} />}
      />
    </Screen>
  );
}

/** Listing takes longer the more files there are, so a live transfer is read once a percent. */
function useEntries(transfer: Transfer): TransferEntry[] {
  const { transfers, lifetime } = useWorkbench();
  const [entries, setEntries] = useState<TransferEntry[]>([]);
  const { id } = transfer;
  const version = isLive(transfer) ? coarseProgressOf(transfer) : transfer;
  useEffect(() => {
    lifetime.background(transfers.entries(id).then(setEntries));
  }, [transfers, lifetime, id, version]);
  return entries;
}

function coarseProgressOf(transfer: Transfer): string {
  const { files, doneFiles, failed } = transfer.totals;
  const fractions = [progressOf(transfer), doneFiles / files, failed / files];
  return [files, ...fractions.map(fraction => Math.ceil(fraction * 100))].join();
}
