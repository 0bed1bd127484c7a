import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import { paceOf, statusOf, titleOf } from '@shellhaul/workbench/transfers/describe';
import { isFinished } from '@shellhaul/workbench/transfers/transfer';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Pressable, View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { DIRECTION_ICONS, STATE_TONES, TransferProgress } from './transfer-progress';
import { useTransferActions } from './use-transfer-actions';

/** A host's unfinished transfers in one bar, led by the oldest one that is moving. */
export function TransferStrip({ hostId }: { hostId: string }): ReactNode {
  const { transfers } = useWorkbench();
  const pickingFor = useAtomValue(transfers.pickingFor);
  const all = useAtomValue(transfers.all);
  const open = all.filter(each => each.hostId === hostId && !isFinished(each));
  const leading = open.findLast(each => each.state === 'active') ?? open[0];

  if (pickingFor === hostId) {
    return (
      <View className="min-h-12 flex-row items-center gap-3 border-t border-rule bg-card px-4">
        <Spinner />
        <Text variant="detail">Preparing the upload…</Text>
      </View>
    );
  }
  return leading && <LeadingTransfer transfer={leading} others={open.length - 1} />;
}

function LeadingTransfer({ transfer, others }: { transfer: Transfer; others: number }): ReactNode {
  const { main, cancel } = useTransferActions(transfer);
  const { failure } = transfer;
  const title = titleOf(transfer);
  return (
    <View className="flex-row items-center border-t border-rule bg-card pr-1">
      <Pressable
        role="button"
        onPress={() => router.push(others > 0 ? '/transfers' : `/transfers/${transfer.id}`)}
        className="flex-1 flex-row items-center gap-3 py-1.5 pl-4 pr-2 active:bg-well"
      >
        <Icon icon={DIRECTION_ICONS[transfer.direction]} tone={STATE_TONES[transfer.state]} />
        <View className="flex-1">
          <Text variant="detail" tone="ink" numberOfLines={1} className="font-medium">{title}</Text>
          <TransferProgress transfer={transfer} />
          <Text variant="detail" tone={failure ? 'danger' : undefined} numberOfLines={2}>
            {failure ?? paceOf(transfer) ?? statusOf(transfer)}
          </Text>
        </View>
        {others > 0 && <Badge label={`${others} more`} />}
      </Pressable>
      {main && <IconButton {...main} label={`${main.label} ${title}`} />}
      {cancel && <IconButton {...cancel} tone="faint" label={`Cancel ${title}`} />}
    </View>
  );
}
