import type { RunOptions } from '@shellhaul/model/saved-command';

/** What an option means when a command leaves it out. */
export const DEFAULT_RUN_OPTIONS = { timeoutMinutes: 30, loginShell: true, needsTerminal: false };

/** The timeout, and whatever else is not at its default. */
export function describeOptions(given: RunOptions): string {
  const options = { ...DEFAULT_RUN_OPTIONS, ...given };
  return [
    `${options.timeoutMinutes} min timeout`,
    options.workingFolder && `in ${options.workingFolder}`,
    options.artifactPath && `artifact ${options.artifactPath}`,
    !options.loginShell && 'no login shell',
    options.needsTerminal && 'needs a terminal',
  ].filter(Boolean).join(' · ');
}
