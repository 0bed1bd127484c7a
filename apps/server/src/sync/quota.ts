import type { Held, Offer } from '@shellhaul/model/api/settle-push';
import type { Rejection } from '@shellhaul/model/api/sync';
import type { Head } from './sql';
import { beats } from '@shellhaul/model/last-write';
import { recordKey } from '@shellhaul/model/records';

const MEGABYTE = 1024 * 1024;

/** A workspace that has reached its quota stores nothing more, but for deletions of its records. */
export function screenForQuota(
  offers: Offer[],
  stored: Held[],
  heads: Head[],
  quotaMegabytes: number,
): { offers: Offer[]; rejected: Rejection[] } {
  const full = heads.filter(head => head.storedBytes >= quotaMegabytes * MEGABYTE);
  const heldByKey = new Map(stored.map(({ record }) => [recordKey(record), record]));
  const reason = `The server keeps ${quotaMegabytes} MB for a workspace, and this one is full. `
    + 'Delete what you no longer need, then try again';

  function fits({ record }: Offer): boolean {
    if (!full.some(head => head.id === record.workspaceId)) {
      return true;
    }
    const held = heldByKey.get(recordKey(record));
    return held !== undefined && (!record.data || !beats(record, held));
  }

  return {
    offers: offers.filter(fits),
    rejected: offers.filter(offer => !fits(offer)).map(({ record: { workspaceId, id } }) => {
      return { workspaceId, id, code: 'over-quota', reason };
    }),
  };
}
