import type { Account, HostFile } from './account';
import type { EditorLimits } from './editor-parts';
import type { LogPage } from './log-pages';
import { pause } from '@shellhaul/model/cancellation';
import { isFailure } from '@shellhaul/model/failure';
import { unlessMissing } from '../remote/regular-file';
import { catchUp } from './log-pages';
import { afterRotation } from './log-window';

const PASSING_FAILURES = [
  'connection-lost',
  'no-free-channel',
  'refused',
  'timeout',
  'unknown-name',
  'unreachable',
];

export type FollowState = 'off' | 'live' | 'waiting-for-file' | 'reconnecting';

interface Following {
  path: string;
  limits: EditorLimits;
  signal: AbortSignal;
  getAccount: () => Promise<Account>;
  onChange: (page: LogPage, state: FollowState) => void;
}

/** Follows a log by its name, as `tail -F` does, until it is stopped or only the user can help. */
export class LogFollower {
  constructor(private page: LogPage, private readonly following: Following) {}

  async run(): Promise<void> {
    const { path, limits, signal, getAccount, onChange } = this.following;
    while (!signal.aborted) {
      try {
        const account = await getAccount();
        await account.withFile(path, held => this.followUntilRotated(account, held));
      } catch (error) {
        if (!isFailure(error, 'not-found', ...PASSING_FAILURES)) {
          throw error;
        }
        const isMissing = error.kind === 'not-found';
        onChange(this.page, isMissing ? 'waiting-for-file' : 'reconnecting');
        await pause(isMissing ? limits.followIntervalMs : limits.reconnectMs, signal);
      }
    }
  }

  /** `held` stays open, so that its last lines can still be read once it has lost its name. */
  private async followUntilRotated(account: Account, held: HostFile): Promise<void> {
    const { path, limits, signal, onChange } = this.following;
    while (!signal.aborted) {
      const goesOn = await unlessMissing(account.withFile(path, named => this.readOn(named)));
      if (!goesOn) {
        await unlessMissing(this.readOn(held));
      }
      if (goesOn === false) {
        this.page = { size: 0, window: afterRotation(this.page.window) };
        return;
      }
      onChange(this.page, goesOn ? 'live' : 'waiting-for-file');
      await pause(limits.followIntervalMs, signal);
    }
  }

  /** Resolves to whether `file` is the one that the page ends in. */
  private async readOn(file: HostFile): Promise<boolean> {
    const page = await catchUp(file, this.page);
    this.page = page ?? this.page;
    return page !== null;
  }
}
