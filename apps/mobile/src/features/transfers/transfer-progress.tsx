import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import type { Tone } from '../../ui/theme';
import { paceOf, progressOf, statusOf, titleOf } from '@shellhaul/workbench/transfers/describe';
import { isFinished } from '@shellhaul/workbench/transfers/transfer';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export const DIRECTION_ICONS = { up: Upload, down: Download };

export const STATE_TONES: Record<Transfer['state'], Tone> = {
  pending: 'soft',
  active: 'accent',
  paused: 'warn',
  done: 'ok',
  failed: 'danger',
  cancelled: 'faint',
};

/** The bar of a transfer that has yet to finish. */
export function TransferProgress({ transfer }: { transfer: Transfer }): ReactNode {
  if (isFinished(transfer)) {
    return null;
  }
  return (
    <View className="py-1">
      <ProgressBar
        label={`Progress of ${titleOf(transfer)}`}
        fraction={progressOf(transfer)}
        tone={STATE_TONES[transfer.state]}
      />
    </View>
  );
}

/** The bar, with how far it has come and how fast it goes below it. */
export function TransferStatus({ transfer }: { transfer: Transfer }): ReactNode {
  const pace = paceOf(transfer);
  return (
    <>
      <TransferProgress transfer={transfer} />
      <Text variant="detail">{statusOf(transfer)}</Text>
      {pace !== undefined && <Text variant="detail">{pace}</Text>}
    </>
  );
}
