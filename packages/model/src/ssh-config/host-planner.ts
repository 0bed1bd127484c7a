import type { Hop } from '../jump-chain';
import type { Stop } from './route';
import { v5 as uuidFromName } from 'uuid';
import { isFailure } from '../failure';
import { MAX_LABEL_CHARACTERS, withSuffix } from '../fields';
import { addressOf } from '../host-list';
import { jumpChain } from '../jump-chain';

const IMPORTED_HOST_NAMESPACE = '3f6d2b52-8f0c-4b1e-9a47-5c1d7e90a6b3';
const NAMESAKE_CAUTION = 'A saved host has this label and another address.';

export interface PlannedHost extends Hop {
  /** Whether the library has it already, under this id. */
  isSaved: boolean;
  jumpHostLabel?: string;
  cautions: string[];
}

/** Gives each stop its record: one that is saved already, or a new one. */
export class HostPlanner {
  private readonly savedIds: Set<string>;
  private readonly savedLabels: Set<string>;
  private readonly savedByRoute: Map<string, Hop>;
  private readonly namedByRoute: Map<string, Stop>;
  private readonly planned = new Map<string, PlannedHost>();

  /** `names` also has those of the config's hosts that were skipped. */
  constructor(
    savedHosts: readonly Hop[],
    private readonly named: Stop[],
    private readonly names: Set<string>,
  ) {
    const byId = new Map(savedHosts.map(host => [host.id, host]));
    this.savedIds = new Set(byId.keys());
    this.savedLabels = new Set(savedHosts.map(host => host.data.label));
    this.savedByRoute = new Map(savedHosts.map(host => [savedRouteOf(host, byId), host]));
    this.namedByRoute = new Map(named.toReversed().map(stop => [routeOf(stop), stop]));
  }

  plan(): PlannedHost[] {
    this.named.forEach(stop => this.place(stop));
    return [...this.planned.values()];
  }

  private place(stop: Stop): PlannedHost {
    // The same entry gets the same id on every device, and is known again after it was edited.
    const id = uuidFromName(`${stop.data.label}\n${routeOf(stop)}`, IMPORTED_HOST_NAMESPACE);
    const host = this.planned.get(id) ?? this.describe(stop, id);
    this.planned.set(id, host);
    return host;
  }

  private describe(stop: Stop, id: string): PlannedHost {
    const { data, via, cautions } = stop;
    const jumpHost = via && this.place(this.entryFor(via));
    const savedId = this.savedIds.has(id) ? id : this.savedByRoute.get(routeOf(stop))?.id;
    const hasNamesake = savedId === undefined && this.savedLabels.has(data.label);
    return {
      id: savedId ?? id,
      data: jumpHost ? { ...data, jumpHostId: jumpHost.id } : data,
      isSaved: savedId !== undefined,
      jumpHostLabel: jumpHost?.data.label,
      cautions: hasNamesake ? [...cautions, NAMESAKE_CAUTION] : cautions,
    };
  }

  /** The config's own host for a jump, or else a new one whose label is none of theirs. */
  private entryFor(jump: Stop): Stop {
    const { label } = jump.data;
    const distinct = this.names.has(label)
      ? withSuffix(label, ' (jump)', MAX_LABEL_CHARACTERS)
      : label;
    return this.namedByRoute.get(routeOf(jump))
      ?? { ...jump, data: { ...jump.data, label: distinct } };
  }
}

/** Two hosts with the same route are the same login on the same machine. */
function routeOf(stop: Stop): string {
  return stop.via ? `${routeOf(stop.via)}\n${loginOf(stop)}` : loginOf(stop);
}

function savedRouteOf(host: Hop, byId: Map<string, Hop>): string {
  try {
    return jumpChain(host, id => byId.get(id)).map(loginOf).join('\n');
  } catch (error) {
    if (!isFailure(error, 'jump-circle', 'jump-host-missing')) {
      throw error;
    }
    // It cannot be reached, so it stands for no host of the config.
    return '';
  }
}

function loginOf({ data }: Pick<Hop, 'data'>): string {
  return addressOf({ ...data, hostname: data.hostname.toLowerCase() });
}
