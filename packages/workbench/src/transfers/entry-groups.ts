import type { Transfer, TransferEntry } from './transfer';
import { formatCount } from '@shellhaul/model/wording';

interface EntryGroup {
  title: string;
  items: TransferEntry[];
}

/** By outcome, the most pressing first. A folder is listed only if it failed. */
export function groupEntries(entries: TransferEntry[], state: Transfer['state']): EntryGroup[] {
  const shown = entries.filter(entry => entry.kind !== 'folder' || entry.state === 'failed');

  function group(title: string, belongs: (entry: TransferEntry) => boolean): EntryGroup {
    const items = shown.filter(belongs);
    return { title: `${title} · ${formatCount(items.length)}`, items };
  }

  return [
    group('Failed', entry => entry.state === 'failed'),
    group('Different', entry => entry.verdict === 'different'),
    group('Skipped', entry => entry.state === 'skipped'),
    group(state === 'cancelled' ? 'Not transferred' : 'To go', entry => entry.state === 'pending'),
    group('Arrived', entry => entry.state === 'done' && entry.verdict !== 'different'),
  ];
}
