import type { Atom, PrimitiveAtom } from 'jotai/vanilla';
import type { HostConnection } from '../connections/host-connection';
import type { Account, HostFile } from './account';
import type { EditorParts } from './editor-parts';
import type { FollowState } from './log-follower';
import type { LogPage } from './log-pages';
import type { SearchProgress } from './log-search';
import type { FileRef } from './snapshot';
import type { AskPassword } from './sudo-shell';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { describeError } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { LogFollower } from './log-follower';
import { readAround, readEarlier, readEnd, readLater } from './log-pages';
import { searchLog } from './log-search';
import { openAccount } from './root-account';

export interface LogSearch extends SearchProgress {
  text: string;
}

export interface ViewerState extends LogPage {
  /** The viewer does one thing at a time. Each action stops the one before it, and Follow too. */
  activity: 'idle' | 'earlier' | 'later' | 'jumping' | 'searching';
  follow: FollowState;
  search: LogSearch | null;
  /** The offset that the user last went to, or `null` for the end. `count` rises each time. */
  jump: { offset: number | null; count: number };
  problem: string | null;
}

/** Shows a file of any size, read-only, through a window of bounded size. */
export class LogViewer {
  readonly state: Atom<ViewerState>;

  private readonly current: PrimitiveAtom<ViewerState>;
  private readonly inTurn = pLimit(1);
  private running = new AbortController();

  /** It takes `account` over, so that sudo asks for its password once. */
  private constructor(
    private readonly parts: EditorParts,
    readonly file: FileRef,
    private account: Account | undefined,
    readonly sudo: AskPassword | undefined,
    page: LogPage,
  ) {
    this.current = atom<ViewerState>({
      ...page,
      activity: 'idle',
      follow: 'off',
      search: null,
      jump: { offset: null, count: 0 },
      problem: null,
    });
    this.state = this.current;
  }

  static async open(
    parts: EditorParts,
    file: FileRef,
    account: Account,
    sudo: AskPassword | undefined,
  ): Promise<LogViewer> {
    return new LogViewer(parts, file, account, sudo, await account.withFile(file.path, readEnd));
  }

  get(): ViewerState {
    return this.parts.core.store.get(this.current);
  }

  loadEarlier(): Promise<void> {
    return this.read('earlier', file => readEarlier(file, this.get()));
  }

  loadLater(): Promise<void> {
    return this.read('later', file => readLater(file, this.get()));
  }

  /** `null` is the end of the file. */
  goTo(offset: number | null): Promise<void> {
    return this.read('jumping', async (file) => {
      const page = await (offset === null ? readEnd(file) : readAround(file, offset));
      return { ...page, jump: { offset, count: this.get().jump.count + 1 } };
    });
  }

  /** Resolves when the following ends. */
  follow(): Promise<void> {
    const jump = { offset: null, count: this.get().jump.count + 1 };
    return this.perform({ follow: 'live', jump }, async (signal, show) => {
      const { connections, limits } = this.parts;
      const { file } = this;
      // The tap may lead to a login's questions. Later reconnections may not.
      await this.connect(signal);
      await new LogFollower(this.get(), {
        path: file.path,
        limits,
        signal,
        getAccount: async () => this.accountOn(await connections.connectQuietly(file), signal),
        onChange: ({ window, size }, follow) => show({ window, size, follow }),
      }).run();
    });
  }

  search(text: string): Promise<void> {
    const search = { text, matches: [], share: 0 };
    return this.perform({ activity: 'searching', search }, async (signal, show) => {
      await searchLog(await this.connect(signal), this.file.path, text, {
        signal,
        onProgress: progress => show({ search: { text, ...progress } }),
      });
    });
  }

  endSearch(): void {
    if (this.get().activity === 'searching') {
      this.stop();
    }
    this.update({ search: null });
  }

  stop(): void {
    this.running.abort();
    this.update({ activity: 'idle', follow: 'off' });
  }

  /** Stops, and gives up sudo. The next action starts afresh. */
  release(): void {
    this.stop();
    void this.inTurn(() => {
      this.account?.close();
      this.account = undefined;
    });
  }

  private read(
    activity: ViewerState['activity'],
    work: (file: HostFile) => Promise<Partial<ViewerState>>,
  ): Promise<void> {
    return this.perform({ activity }, async (signal, show) => {
      const account = await this.connect(signal);
      show(await account.withFile(this.file.path, work));
    });
  }

  /** Never rejects: a failure becomes `problem`. Once stopped, `work` can show nothing more. */
  private async perform(
    start: Partial<ViewerState>,
    work: (signal: AbortSignal, show: (changes: Partial<ViewerState>) => void) => Promise<void>,
  ): Promise<void> {
    this.running.abort();
    this.running = new AbortController();
    const { signal } = this.running;
    const show = (changes: Partial<ViewerState>): void => {
      if (!signal.aborted) {
        this.update(changes);
      }
    };

    show({ activity: 'idle', follow: 'off', problem: null, ...start });
    const problem = await work(signal, show).then(() => null, describeError);
    show({ activity: 'idle', follow: 'off', problem });
  }

  private async connect(signal: AbortSignal): Promise<Account> {
    return this.accountOn(await this.parts.connections.connect(this.file), signal);
  }

  private accountOn(connection: HostConnection, signal: AbortSignal): Promise<Account> {
    return this.inTurn(async () => {
      stopIfAborted(signal);
      if (this.account?.connection !== connection) {
        this.account = await openAccount(connection, this.sudo);
      }
      return this.account;
    });
  }

  private update(changes: Partial<ViewerState>): void {
    this.parts.core.store.set(this.current, { ...this.get(), ...changes });
  }
}
