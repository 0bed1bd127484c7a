import type { Block, Config, Setting } from './config';
import { listNames } from '../wording';

export const IGNORE_INCLUDES_LABEL = 'Import without the included files';

/** The paths that are included for every host. Such a file could give any of them a proxy. */
export function generalIncludes({ general }: Config): string[] {
  const settings = general.filter(isForEveryHost).flatMap(block => block.settings);
  return [...new Set(settings.filter(({ slot }) => slot === 'include').map(({ value }) => value))];
}

/** The config as if those of its general Includes that name `paths` were not there. */
export function withoutIncludes(config: Config, paths: readonly string[]): Config {
  const ignored = new Set(paths);
  const stays = ({ slot, value }: Setting): boolean => slot !== 'include' || !ignored.has(value);
  const general = config.general.map((block) => {
    return isForEveryHost(block) ? { ...block, settings: block.settings.filter(stays) } : block;
  });
  return { ...config, general };
}

/** What the user vouches for by ignoring `paths`. */
export function describeIgnoring(paths: readonly string[]): string {
  return `Only if nothing in ${listNames(paths)} gives these hosts a proxy or another address.`;
}

function isForEveryHost({ condition }: Block): boolean {
  return condition.kind === 'host'
    ? condition.patterns.every(pattern => pattern === '*')
    : condition.criteria.every(({ name }) => name === 'all');
}
