import { expect, it } from 'vitest';
import { accessOf } from './access';

const PAST = '2029-12-31T00:00:00.000Z';
const NOW = '2030-01-01T00:00:00.000Z';
const FUTURE = '2030-01-02T00:00:00.000Z';

function access({ core = false, until = null, trialEndsAt = PAST, lentSeatUntil = null }) {
  const entitlement = { core, subscriptionActiveUntil: until };
  return accessOf({ entitlement, trialEndsAt, lentSeatUntil }, Date.parse(NOW));
}

it.each([
  ['a running trial', { trialEndsAt: FUTURE }, 'trial', true, false],
  ['an ended trial', {}, 'expired', false, false],
  ['Core', { core: true }, 'core', true, false],
  ['Core bought during the trial', { core: true, trialEndsAt: FUTURE }, 'core', true, false],
  ['a subscription', { until: FUTURE }, 'subscribed', true, true],
  ['a subscription that ends this instant', { until: NOW }, 'expired', false, false],
  ['Core and an ended subscription', { core: true, until: PAST }, 'core', true, false],
  ['a lent seat', { lentSeatUntil: FUTURE }, 'subscribed', true, true],
  ['a seat whose owner has lapsed', { lentSeatUntil: PAST }, 'expired', false, false],
])('gives the right access for %s', (_what, standing, plan, hasCore, hasServices) => {
  expect(access(standing)).toEqual({ plan, hasCore, hasServices });
});
