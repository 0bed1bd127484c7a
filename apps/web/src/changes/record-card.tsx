import type { RecordType } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { ItemCardProps } from '../ui/item-card';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { RECORD_ICONS } from '../records/icons';
import { ItemCard } from '../ui/item-card';

interface RecordCardProps extends Partial<ItemCardProps> {
  record: { type: RecordType; data?: unknown };
}

export function RecordCard({ record, ...card }: RecordCardProps): ReactNode {
  return (
    <ItemCard
      icon={RECORD_ICONS[record.type]}
      title={recordName(record)}
      detail={record.data ? TYPE_NAMES[record.type] : 'Deleted'}
      {...card}
    />
  );
}
