import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import { isFinished } from '@shellhaul/workbench/transfers/transfer';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { GroupedList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TransferRow } from './transfer-row';

const keyOf = (transfer: Transfer): string => transfer.id;

/** The list as a screen of its own, so that it can open over a session. */
export function TransfersScreen(): ReactNode {
  return <Screen title="Transfers"><TransferList /></Screen>;
}

export function TransferList(): ReactNode {
  const { transfers } = useWorkbench();
  const all = useAtomValue(transfers.all);
  const finished = all.filter(isFinished);
  const open = all.filter(transfer => !isFinished(transfer)).reverse();

  const downloads = (
    <Card>
      <Row
        leadsOn
        icon={Smartphone}
        title="Downloads"
        subtitle="Files kept in Shellhaul"
        onPress={() => router.push('/downloads')}
      />
    </Card>
  );
  const clear = (
    <Button variant="plain" label="Clear finished" onPress={() => transfers.clearFinished()} />
  );
  const empty = (
    <EmptyState
      icon={ArrowDownUp}
      title="No transfers"
      message="Upload or download in a host’s Files tab, and follow it here."
    >
      <Button variant="secondary" label="Go to Hosts" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
  return (
    <GroupedList
      groups={[
        { title: 'In progress', items: open.filter(transfer => transfer.state !== 'failed') },
        { title: 'Failed', items: open.filter(transfer => transfer.state === 'failed') },
        { title: 'Finished', items: finished },
      ]}
      keyOf={keyOf}
      renderRow={transfer => <TransferRow transfer={transfer} />}
      header={downloads}
      footer={finished.length > 0 ? clear : undefined}
      empty={empty}
    />
  );
}
