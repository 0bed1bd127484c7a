import type { PlannedHost } from './host-planner';
import type { ImportPlan } from './plan-import';

/** The labels that the user has unticked. Unlike ids, they outlast a change to an address. */
export type LeftOut = ReadonlySet<string>;

/** A row of the preview. */
export interface HostChoice {
  key: string;
  host: PlannedHost;
  isChosen: boolean;
  /** Why the user cannot change that. */
  fixedBecause?: 'Already saved' | 'Jump host';
}

/** The new hosts to save. One that was left out stays in if a chosen one jumps through it. */
export function chosenHosts(plan: ImportPlan, leftOut: LeftOut): PlannedHost[] {
  const newHosts = new Map(plan.hosts.filter(host => !host.isSaved).map(host => [host.id, host]));
  const chosen = new Set([...newHosts.values()].filter(host => !leftOut.has(host.data.label)));
  // A Set's loop also visits what is added to it meanwhile.
  for (const { data } of chosen) {
    const jumpHost = newHosts.get(data.jumpHostId ?? '');
    if (jumpHost) {
      chosen.add(jumpHost);
    }
  }
  return [...chosen];
}

export function choicesOf(plan: ImportPlan, leftOut: LeftOut): HostChoice[] {
  const chosen = new Set(chosenHosts(plan, leftOut));
  const neededIds = new Set(Array.from(chosen, host => host.data.jumpHostId));
  return plan.hosts.map((host) => {
    // Two names for one saved host share its id.
    const choice = { key: `${host.id} ${host.data.label}`, host, isChosen: chosen.has(host) };
    if (host.isSaved) {
      return { ...choice, fixedBecause: 'Already saved' };
    }
    return neededIds.has(host.id) ? { ...choice, fixedBecause: 'Jump host' } : choice;
  });
}

export function toggled(leftOut: LeftOut, { data: { label } }: PlannedHost): LeftOut {
  const labels = new Set(leftOut);
  return labels.delete(label) ? labels : labels.add(label);
}
