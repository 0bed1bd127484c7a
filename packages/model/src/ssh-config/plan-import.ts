import type { Hop } from '../jump-chain';
import type { Config } from './config';
import type { PlannedHost } from './host-planner';
import type { Stop } from './route';
import type { Skipped } from './skipped-lines';
import { isFailure } from '../failure';
import { readConfig } from './config';
import { HostPlanner } from './host-planner';
import { generalIncludes, withoutIncludes } from './includes';
import { RouteFinder } from './route';
import { skippedLines } from './skipped-lines';

const NO_HOSTS = 'This names no host. A host starts with a line such as Host web-1.';

export interface ImportPlan {
  hosts: PlannedHost[];
  skipped: Skipped[];
  /** Whether any host names no User, and so takes `defaultUsername`. */
  usesDefaultUsername: boolean;
  /** The paths included for every host. No host is imported until all are ignored. */
  generalIncludes: string[];
  /** What is wrong with the text as a whole. */
  problem?: string;
}

/** What a config leaves open, and only the user knows. */
export interface ImportAnswers {
  /** Stands for the computer's own username, which `ssh` would take. It may be empty. */
  defaultUsername: string;
  /** Those of the plan's `generalIncludes` that hold nothing for its hosts. */
  ignoredIncludes: readonly string[];
}

export const NO_ANSWERS: ImportAnswers = { defaultUsername: '', ignoredIncludes: [] };

interface ImportOptions extends ImportAnswers {
  savedHosts: readonly Hop[];
}

/** What importing an OpenSSH client config would add. It reads nothing but `text`. */
export function planImport(text: string, options: ImportOptions): ImportPlan {
  try {
    return planConfig(readConfig(text), options);
  } catch (error) {
    if (!isFailure(error, 'bad-config', 'too-large')) {
      throw error;
    }
    const problem = error.message;
    return { hosts: [], skipped: [], usesDefaultUsername: false, generalIncludes: [], problem };
  }
}

export function ignoresIncludes(plan: ImportPlan, answers: ImportAnswers): boolean {
  const ignored = new Set(answers.ignoredIncludes);
  return plan.generalIncludes.every(path => ignored.has(path));
}

function planConfig(config: Config, options: ImportOptions): ImportPlan {
  const { savedHosts, defaultUsername, ignoredIncludes } = options;
  const finder = new RouteFinder(withoutIncludes(config, ignoredIncludes), defaultUsername);
  const { stops, skipped } = findRoutes(config, finder);
  return {
    hosts: new HostPlanner(savedHosts, stops, new Set(config.named.keys())).plan(),
    skipped: [...skipped, ...skippedLines(config)],
    usesDefaultUsername: finder.hasUsedDefaultUsername,
    generalIncludes: generalIncludes(config),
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
