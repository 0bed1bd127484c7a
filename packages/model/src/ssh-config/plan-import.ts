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

const NO_HOSTS = 'This names no host. A host starts with a line such as Host web-1.';

export interface ImportPlan {
  hosts: PlannedHost[];
  skipped: Skipped[];
  /** Whether any host names no User, and so takes `defaultUsername`. */
  usesDefaultUsername: boolean;
  /** What is wrong with the text as a whole. */
  problem?: string;
}

export interface ImportOptions {
  savedHosts: readonly Hop[];
  /** Stands for the computer's own username, which `ssh` would take. It may be empty. */
  defaultUsername: string;
}

/** What importing an OpenSSH client config would add. It reads nothing but `text`. */
export function planImport(text: string, options: ImportOptions): ImportPlan {
  try {
    return planConfig(readConfig(text), options);
  } catch (error) {
    if (!isFailure(error, 'bad-config', 'too-large')) {
      throw error;
    }
    return { hosts: [], skipped: [], usesDefaultUsername: false, problem: error.message };
  }
}

function planConfig(config: Config, options: ImportOptions): ImportPlan {
  const finder = new RouteFinder(config, options.defaultUsername);
  const { stops, skipped } = findRoutes(config, finder);
  return {
    hosts: new HostPlanner(options.savedHosts, stops, new Set(config.named.keys())).plan(),
    skipped: [...skipped, ...skippedLines(config)],
    usesDefaultUsername: finder.hasUsedDefaultUsername,
    problem: config.named.size === 0 ? NO_HOSTS : undefined,
  };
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
