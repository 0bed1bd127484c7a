import type { Standing } from '@shellhaul/model/access';
import { accessOf, DAY_MS } from '@shellhaul/model/access';
import { countOf } from '@shellhaul/model/wording';
import dayjs from 'dayjs';

export interface PlanWords {
  title: string;
  detail: string;
}

export function describePlan(standing: Standing, nowMs: number): PlanWords {
  switch (accessOf(standing, nowMs).plan) {
    case 'trial':
      return describeTrial(standing, nowMs);
    case 'core':
      return describeCore(standing);
    case 'subscribed':
      return describeSubscription(standing, nowMs);
    case 'expired':
      return {
        title: describeLapse(standing),
        detail: 'Nothing was deleted, and work under way finishes. New work needs a plan.',
      };
  }
}

export function describeLapse({ entitlement, lentSeatUntil }: Standing): string {
  if (entitlement.subscriptionActiveUntil) {
    return 'Your subscription has ended';
  }
  return lentSeatUntil ? 'Your team’s subscription has ended' : 'Your trial has ended';
}

function describeTrial({ trialEndsAt }: Standing, nowMs: number): PlanWords {
  const daysLeft = Math.ceil((Date.parse(trialEndsAt) - nowMs) / DAY_MS);
  return {
    title: `Trial: ${countOf(daysLeft, 'day')} left`,
    detail: `All of Core is yours until ${dayOf(trialEndsAt)}. Nothing is charged when it ends.`,
  };
}

function describeCore({ entitlement: { subscriptionActiveUntil: endedAt } }: Standing): PlanWords {
  const ending = endedAt ? ` Your subscription ended on ${dayOf(endedAt)}.` : '';
  return { title: 'Core', detail: `Yours for ever, with or without a network.${ending}` };
}

function describeSubscription({ entitlement, lentSeatUntil }: Standing, nowMs: number): PlanWords {
  const { core, subscriptionActiveUntil: ownUntil } = entitlement;
  const isOwn = ownUntil !== null && Date.parse(ownUntil) > nowMs;
  const afterwards = core ? ' Core stays yours after that.' : '';
  return {
    title: isOwn ? 'Subscription' : 'Seat in a team',
    detail: `Everything is unlocked until ${dayOf(isOwn ? ownUntil : lentSeatUntil)}.${afterwards}`,
  };
}

function dayOf(time: string | null): string {
  return dayjs(time).format('D MMM YYYY');
}
