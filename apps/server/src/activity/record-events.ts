import type { PublishedKeyData } from '@shellhaul/model/published-key';
import type { LibraryRecord, LiveRecord } from '@shellhaul/model/records';
import type { NewEvent } from './sql';
import { addressOf } from '@shellhaul/model/host-list';
import { hasSameContent } from '@shellhaul/model/last-write';

/** What a team's activity says when `after` is stored in the place of `before`. */
export function eventsOfWrite(before: LibraryRecord | undefined, after: LibraryRecord): NewEvent[] {
  if (!before?.data) {
    return after.data ? [eventOf(after, 'added'), ...provisionings(undefined, after)] : [];
  }
  if (!after.data) {
    return [eventOf(before, 'deleted')];
  }
  if (hasSameContent(before, after)) {
    return [];
  }
  const provisioned = provisionings(before, after);
  return provisioned.length > 0 ? provisioned : [eventOf(after, 'changed')];
}

function eventOf(record: LiveRecord, verb: 'added' | 'changed' | 'deleted'): NewEvent {
  switch (record.type) {
    case 'savedCommand':
      return { action: `command.${verb}`, target: record.data.title };
    case 'hostTemplate':
      return { action: `template.${verb}`, target: record.data.name };
    case 'publishedKey':
      return { action: `key.${verb}`, target: keyName(record.data) };
    default:
      throw new Error(`A team holds no ${record.type}`);
  }
}

/** One event for each login that a key opens and did not before. */
function provisionings(before: LiveRecord | undefined, after: LiveRecord): NewEvent[] {
  if (after.type !== 'publishedKey') {
    return [];
  }
  const isSameKey = before?.type === after.type && before.data.publicKey === after.data.publicKey;
  const known = new Set(isSameKey ? before.data.provisionedOn?.map(addressOf) : []);
  const target = keyName(after.data);
  return (after.data.provisionedOn ?? [])
    .filter(login => !known.has(addressOf(login)))
    .map(login => ({ action: 'key.provisioned', target, host: login.hostname }));
}

function keyName({ label, fingerprint }: PublishedKeyData): string {
  return label === undefined ? fingerprint : `${label} (${fingerprint})`;
}
