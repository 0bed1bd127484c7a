import type { Standing } from '@shellhaul/model/access';
import type { EngineState } from '@shellhaul/sync/engine';
import type { AccountAddress, AccountState } from './account';
import { CLOUD_RETENTION_DAYS } from '@shellhaul/model/access';
import { countOf } from '@shellhaul/model/wording';

export interface SyncStatus {
  kind:
    | 'signed-out'
    | 'session-ended'
    | 'no-subscription'
    | 'off'
    | 'other-account'
    | 'offline'
    | 'failed'
    | 'syncing'
    | 'incomplete'
    | 'synced';
  title: string;
  detail: string;
}

export interface SyncFacts {
  account: AccountState;
  hasServices: boolean;
  isOn: boolean;
  otherOwner: AccountAddress | null;
  isOnline: boolean;
  engine: EngineState;
  waitingCount: number;
  notSyncedCount: number;
}

/** The state of sync in words. The first thing that stands in its way is the one to tell. */
export function describeSync(facts: SyncFacts): SyncStatus {
  return describeObstacle(facts) ?? describeProgress(facts);
}

function describeObstacle(facts: SyncFacts): SyncStatus | undefined {
  const { account, hasServices, isOn, otherOwner } = facts;
  if (account.kind === 'signed-out') {
    const detail = 'Sign in to have the same hosts and commands on all your devices.';
    return { kind: 'signed-out', title: 'Sync is off', detail };
  }
  if (account.kind === 'ended') {
    const detail = 'The server signed this phone out. Everything on it is as it was.';
    return { kind: 'session-ended', title: 'Sign in again to sync', detail };
  }
  if (!hasServices) {
    const detail = describeNoSubscription(account.profile);
    return { kind: 'no-subscription', title: 'Sync needs a subscription', detail };
  }
  if (!isOn) {
    return { kind: 'off', title: 'Sync is off', detail: 'Changes stay on this phone.' };
  }
  if (otherOwner) {
    const detail = `This phone’s library belongs to ${otherOwner.email}. Nothing is uploaded `
      + 'until you choose what to do with it.';
    return { kind: 'other-account', title: 'Sync is waiting for you', detail };
  }
  return undefined;
}

function describeNoSubscription({ entitlement, lentSeatUntil }: Standing): string {
  if (entitlement.subscriptionActiveUntil) {
    return 'Yours has ended. Everything stays on this phone, and the server keeps its copy for '
      + `${CLOUD_RETENTION_DAYS} days from the end.`;
  }
  const cause = lentSeatUntil ? 'Your team’s has ended.' : 'This account has none.';
  return `${cause} Everything stays on this phone.`;
}

function describeProgress(facts: SyncFacts): SyncStatus {
  const { isOnline, engine, waitingCount, notSyncedCount } = facts;
  if (!isOnline) {
    const detail = 'They are sent as soon as this phone is back online.';
    return { kind: 'offline', title: 'Offline — changes saved locally', detail };
  }
  if (engine.kind === 'failed' || engine.kind === 'refused') {
    const detail = engine.failure.message;
    return engine.failure.kind === 'unreachable'
      ? { kind: 'offline', title: 'Offline — changes saved locally', detail }
      : { kind: 'failed', title: 'Could not sync — changes saved locally', detail };
  }
  if (engine.kind !== 'synced' || waitingCount > 0) {
    const detail = waitingCount > 0
      ? `Sending ${countOf(waitingCount, 'change')}.`
      : 'Looking for changes.';
    return { kind: 'syncing', title: 'Syncing…', detail };
  }
  if (notSyncedCount > 0) {
    const title = `${countOf(notSyncedCount, 'item')} not synced`;
    return { kind: 'incomplete', title, detail: 'Everything else is up to date.' };
  }
  return { kind: 'synced', title: 'Up to date', detail: 'Changes sync as you make them.' };
}
