import type { Replica } from './replica';
import type { RecordAddress } from './replica-store';
import type { Shareable } from './sharing';
import { copyInto } from './sharing';
import { PERSONAL_WORKSPACE } from './workspace-ids';

/** Puts edits that the server refused back in the queue. */
export function retryRefused(replica: Replica, addresses: RecordAddress[]): Promise<void> {
  return replica.update((draft) => {
    for (const entry of addresses.flatMap(address => draft.queue.get(address) ?? [])) {
      draft.queue.put({ ...entry, refusal: undefined });
    }
  });
}

/** Moves a refused edit to the history. The next sync brings back what the server holds. */
export function discardRefused(replica: Replica, address: RecordAddress): Promise<void> {
  return replica.update((draft) => {
    const record = draft.records.get(address);
    if (!record || draft.queue.get(address)?.refusal === undefined) {
      return;
    }
    if (record.data) {
      draft.keep(record, 'edit');
    }
    draft.records.remove(address);
    draft.queue.remove(address);
    draft.advance({ cursor: '' });
  });
}

/** Makes a command or template that a team refused the user's own, and restores the team's. */
export async function keepRefusedAsOwn(
  replica: Replica,
  record: Shareable & RecordAddress,
): Promise<void> {
  await replica.write([copyInto(PERSONAL_WORKSPACE, record)]);
  await discardRefused(replica, record);
}
