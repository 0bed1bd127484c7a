import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import type { Tone } from '../../ui/theme';
import { progressOf, titleOf } from '@shellhaul/workbench/transfers/describe';
import { isFinished } from '@shellhaul/workbench/transfers/transfer';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/progress-bar';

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
