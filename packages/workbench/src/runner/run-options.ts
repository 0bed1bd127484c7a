/** What an option means when a command leaves it out. */
export const DEFAULT_RUN_OPTIONS = { timeoutMinutes: 30, loginShell: true, needsTerminal: false };
