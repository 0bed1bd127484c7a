import type { Hop } from '../jump-chain';
import type { Config } from './config';
import type { PlannedHost } from './host-planner';
import type { Stop } from './route';
import type { Skipped } from './skipped-lines';
import { isFailure } from '../failure';
import { readConfig } from './config';
import { HostPlanner } from './host-planner';
import { RouteFinder } from './route';
import { skippedLines } from './skipped-lines';

export interface ImportPlan {
  hosts: PlannedHost[];
  skipped: Skipped[];
  /** Whether any host names no User, and so takes `defaultUsername`. */
  usesDefaultUsername: boolean;
}

export interface ImportOptions {
  savedHosts: readonly Hop[];
  /** Stands for the computer's own username, which `ssh` would take. It may be empty. */
  defaultUsername: string;
}

/**
 * What importing an OpenSSH client config would add. It reads nothing but `text`, and fails as
 * `bad-config` or `too-large`.
 */
export function planImport(text: string, options: ImportOptions): ImportPlan {
  const config = readConfig(text);
  const finder = new RouteFinder(config, options.defaultUsername);
  const { stops, skipped } = findRoutes(config, finder);
  return {
    hosts: new HostPlanner(options.savedHosts, stops).plan(),
    skipped: [...skipped, ...skippedLines(config)],
    usesDefaultUsername: finder.hasUsedDefaultUsername,
  };
}

/** The new hosts to save. One that was left out stays in if a chosen one jumps through it. */
export function chosenHosts(plan: ImportPlan, leftOutIds: ReadonlySet<string>): PlannedHost[] {
  const newHosts = new Map(plan.hosts.filter(host => !host.isSaved).map(host => [host.id, host]));
  const chosen = new Set([...newHosts.values()].filter(host => !leftOutIds.has(host.id)));
  // A Set's loop also visits what is added to it meanwhile.
  for (const { data } of chosen) {
    const jumpHost = newHosts.get(data.jumpHostId ?? '');
    if (jumpHost) {
      chosen.add(jumpHost);
    }
  }
  return [...chosen];
}

function findRoutes(config: Config, finder: RouteFinder): { stops: Stop[]; skipped: Skipped[] } {
  const stops: Stop[] = [];
  const skipped: Skipped[] = [];
  for (const [name, [block]] of config.named) {
    try {
      stops.push(finder.find(name));
    } catch (error) {
      if (!isFailure(error, 'not-importable')) {
        throw error;
      }
      skipped.push({ line: block!.line!.number, subject: `Host ${name}`, reason: error.message });
    }
  }
  return { stops, skipped };
}
