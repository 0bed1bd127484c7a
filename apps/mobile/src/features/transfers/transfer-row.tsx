import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import { describeVerdicts, titleOf } from '@shellhaul/workbench/transfers/describe';
import { router } from 'expo-router';
import { memo } from 'react';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useHostLabel } from '../hosts/use-hosts';
import { DIRECTION_ICONS, STATE_TONES, TransferStatus } from './transfer-progress';
import { useTransferActions } from './use-transfer-actions';
import { verdictTone } from './verdict-tone';

export const TransferRow = memo(({ transfer }: { transfer: Transfer }): ReactNode => {
  const { id, direction, state, failure, verdicts } = transfer;
  const { main, save, verify, cancel, clear } = useTransferActions(transfer);
  const host = useHostLabel(transfer.hostId);
  const title = titleOf(transfer);

  const lines = (
    <>
      <Text variant="detail" tone="faint">
        {direction === 'up' ? `To ${host}` : `From ${host}`}
      </Text>
      <TransferStatus transfer={transfer} />
      {failure !== undefined && (
        <Text variant="detail" tone="danger" numberOfLines={3}>{failure}</Text>
      )}
      {verdicts && (
        <Text variant="detail" tone={verdictTone(verdicts)}>{describeVerdicts(verdicts)}</Text>
      )}
    </>
  );
  return (
    <Row
      title={title}
      subtitle={lines}
      icon={DIRECTION_ICONS[direction]}
      iconTone={STATE_TONES[state]}
      onPress={() => router.push(`/transfers/${id}`)}
      control={main && <IconButton key={id} {...main} label={`${main.label} ${title}`} />}
      menu={[save, verify, cancel, clear].filter(action => action !== undefined)}
    />
  );
});
