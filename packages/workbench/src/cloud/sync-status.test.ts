import { NO_ENTITLEMENT } from '@shellhaul/model/access';
import { expect, it } from 'vitest';
import { describeSync } from './sync-status';

const ENDED = '2001-01-01T00:00:00.000Z';

it.each([
  ['Yours has ended', ENDED, null],
  ['Your team’s has ended', null, ENDED],
  ['This account has none', null, null],
])('says whose subscription is missing: %s', (cause, subscriptionActiveUntil, lentSeatUntil) => {
  const profile = { entitlement: { ...NO_ENTITLEMENT, subscriptionActiveUntil }, lentSeatUntil };

  const { detail } = describeSync({ account: { kind: 'signed-in', profile }, hasServices: false });

  expect(detail).toContain(cause);
});
