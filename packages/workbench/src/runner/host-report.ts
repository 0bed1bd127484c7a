import type { ChannelEnd } from '@shellhaul/ssh/client';
import type { Run, RunEnding } from './run';

/** What a script has said about its run so far. */
export interface HostReport {
  greeted: boolean;
  /** Something of the run was still alive after it had been told to stop. */
  survivors: boolean;
  diskFilled: boolean;
  likelySignal?: string;
  end?: HostEnd;
}

export interface HostEnd {
  kind: string;
  code: number;
  secondsAgo: number;
}

const COMMAND_NOT_FOUND = 127;

export const FORCED_COMMAND: RunEnding = {
  kind: 'not-started',
  message: 'The host ran something else in place of the command. The account may have a forced '
    + 'command or a restricted shell, or allow only SFTP.',
};

export const CONNECTION_NEEDED: RunEnding = {
  kind: 'unknown',
  message: 'This run needed its connection, and lost it. The command may have finished, or may '
    + 'still be running. Check on the host before you run it again.',
};

export function endingOf(end: HostEnd, report: HostReport, run: Run): RunEnding {
  switch (end.kind) {
    case 'exit':
      return { kind: 'exit', code: end.code, likelySignal: report.likelySignal };
    case 'cancelled':
    case 'timeout':
      return { kind: end.kind, confirmed: !report.survivors };
    case 'no-folder':
      return {
        kind: 'not-started',
        message: `The working folder ${run.options.workingFolder ?? '~'} does not exist, or this `
          + 'account may not enter it.',
      };
    case 'unread':
      return {
        kind: 'not-started',
        message: 'The account\'s shell ended before it read the command. If a login script does '
          + 'that, turn off "Login shell".',
      };
    case 'no-record':
    case 'unsupervised':
      return withoutRecord(run);
    default:
      return { kind: 'lost' };
  }
}

function withoutRecord(run: Run): RunEnding {
  if (run.hostStartedSeconds !== undefined) {
    return { kind: 'lost' };
  }
  if (run.cancelRequested) {
    return { kind: 'cancelled', confirmed: true };
  }
  return {
    kind: 'not-started',
    message: 'Contact was lost as the command was sent, and the host has no record of it.',
  };
}

/** Whether a channel that never greeted ended because the host has no `sh`. */
export function lacksSh(end: ChannelEnd, chatter: string): boolean {
  // Windows says so in words, and exits with 1.
  return end.kind === 'exit'
    && (end.code === COMMAND_NOT_FOUND || chatter.includes('is not recognized'));
}
