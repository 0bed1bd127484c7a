import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Card } from '../../ui/card';
import { TransferRow } from './transfer-row';

/** One transfer on another screen. It shows nothing once that is off the list. */
export function TransferCard({ id }: { id: string }): ReactNode {
  const transfer = useAtomValue(useWorkbench().transfers.one(id));
  return transfer && <Card><TransferRow transfer={transfer} /></Card>;
}
