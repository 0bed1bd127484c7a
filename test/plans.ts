import type { Plan } from '@shellhaul/model/access';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { accessOf } from '@shellhaul/model/access';
import { inDays } from '../dev/billing.fake';

export function planOf({ gate }: Pick<Workbench, 'gate'>): Plan {
  return accessOf(gate.standing.get(), Date.now()).plan;
}

export function endTrial({ gate }: Pick<Workbench, 'gate'>): Promise<void> {
  return gate.standing.set({ ...gate.standing.get(), trialEndsAt: inDays(-1) });
}
