import type { TransferEntry } from '@shellhaul/workbench/transfers/transfer';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../../ui/theme';
import { showName } from '@shellhaul/workbench/files/remote-name';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import prettyBytes from 'pretty-bytes';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';

const LOOKS: Record<TransferEntry['state'], { icon: LucideIcon; iconTone: Tone }> = {
  pending: { icon: Clock, iconTone: 'soft' },
  done: { icon: Check, iconTone: 'ok' },
  failed: { icon: CircleAlert, iconTone: 'danger' },
  skipped: { icon: Minus, iconTone: 'warn' },
};

const VERDICTS = {
  same: 'SHA-256 matches.',
  different: 'It differs from the file that the host has now.',
  unchecked: 'Not checked: it is gone or unreadable at one end.',
};

interface EntryRowProps {
  entry: TransferEntry;
  onRetry?: (position: number) => Promise<void>;
}

export function EntryRow({ entry, onRetry }: EntryRowProps): ReactNode {
  const title = showName(entry.label);
  const retry = entry.state === 'failed' && onRetry && (
    <IconButton icon={RotateCw} label={`Retry ${title}`} onPress={() => onRetry(entry.position)} />
  );
  return (
    <Row
      {...LOOKS[entry.verdict === 'different' ? 'failed' : entry.state]}
      title={title}
      mono="title"
      subtitle={describeEntry(entry)}
      lines={0}
      control={retry}
    />
  );
}

function describeEntry(entry: TransferEntry): string {
  const { kind, state, size, doneBytes, problem, note, verdict } = entry;
  if (problem) {
    return problem.message;
  }
  if (kind !== 'file') {
    return 'Not listed yet';
  }
  const isPartial = state === 'pending' && doneBytes > 0;
  const bytes = isPartial ? `${prettyBytes(doneBytes)} of ${prettyBytes(size)}` : prettyBytes(size);
  return [bytes, note, verdict && VERDICTS[verdict]].filter(Boolean).join(' · ');
}
