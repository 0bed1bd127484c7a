import type { Channel, ChannelEnd, ChannelListener, TerminalSize } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';

/** Transfers have their own channel, so that a listing never waits behind their requests. */
export type SftpPurpose = 'browse' | 'transfer';

/** How work waits when the server has no channel to spare. */
export interface WaitOptions {
  /** Gives up, failing as `cancelled`. */
  signal?: AbortSignal;
  /**
   * Called once if the work has to wait. A caller that shows this may wait for as long as it
   * takes. Any other soon fails as `no-free-channel`, so that no wait goes unexplained.
   */
  onWaiting?: () => void;
}

export interface CaptureOptions extends WaitOptions {
  input?: Uint8Array;
  /** More output than this fails as `too-much-output`. */
  maxBytes?: number;
}

export interface ScriptArguments {
  /** The script's `"$1"`, `"$2"` and so on. Paths and other user text belong here. */
  args?: string[];
}

export interface ScriptInput {
  input?: Uint8Array;
  /** In the place of `input`. Standard input stays open, and empty, until this resolves. */
  laterInput?: Promise<Uint8Array>;
}

export interface CommandResult {
  end: ChannelEnd;
  stdout: Uint8Array;
  stderr: Uint8Array;
}

export interface ScriptListener {
  /** The host has read the whole script and begun it. */
  onStart?: () => void;
  /** The script's own output, without whatever a login script printed first. */
  onData: ChannelListener['onData'];
  /** `started` is false if the script was never heard from; `chatter` is what came instead. */
  onClose: (end: ChannelEnd, start: { started: boolean; chatter: string }) => void;
}

/** A host's one connection, shared by its terminal, files and runs. */
export interface HostConnection {
  /** The account and machine that this reaches. It differs once the host's address is edited. */
  route: string;
  shell: (size: TerminalSize, listener: ChannelListener, options?: WaitOptions) => Promise<Channel>;
  /** Hands `command` to the login shell, whichever that is. */
  exec: (
    command: string,
    listener: ChannelListener,
    options?: WaitOptions & { terminal?: TerminalSize },
  ) => Promise<Channel>;
  /**
   * Runs a POSIX script in `sh`, whatever the login shell. A script that is cut short on its way
   * runs nothing. Its standard input holds `input` and then ends.
   */
  execScript: (
    script: string,
    listener: ScriptListener,
    options?: WaitOptions & ScriptArguments & ScriptInput,
  ) => Promise<Channel>;
  /** Gathers a short script's output. Fails as `no-shell` where the account cannot run `sh`. */
  captureScript: (
    script: string,
    options?: CaptureOptions & ScriptArguments & ScriptInput,
  ) => Promise<CommandResult>;
  /**
   * Lends the shared SFTP channel. Between loans it may be closed to make room, so run no command
   * inside `work`: on a server with few channels, it would wait for the one that `work` holds.
   */
  withSftp: <Result>(
    purpose: SftpPurpose,
    work: (sftp: Sftp) => Promise<Result>,
    options?: WaitOptions,
  ) => Promise<Result>;
}
