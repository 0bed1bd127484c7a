import type { Channel, ChannelEnd, ChannelListener, TerminalSize } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';

/** Transfers have their own channel, so that a listing never waits behind their requests. */
export type SftpPurpose = 'browse' | 'transfer';

export interface CommandResult {
  end: ChannelEnd;
  stdout: Uint8Array;
  stderr: Uint8Array;
}

/**
 * A host's one connection, shared by its terminal, files and runs. When the server has no channel
 * to spare, work waits for one; `signal` gives up the wait, failing as `cancelled`.
 */
export interface HostConnection {
  shell: (size: TerminalSize, listener: ChannelListener) => Promise<Channel>;
  exec: (
    command: string,
    listener: ChannelListener,
    options?: { terminal?: TerminalSize; signal?: AbortSignal; onWaiting?: () => void },
  ) => Promise<Channel>;
  /** Runs a short command and gathers its output. A lost connection rejects. */
  capture: (
    command: string,
    options?: { input?: Uint8Array; maxBytes?: number; signal?: AbortSignal },
  ) => Promise<CommandResult>;
  /** Lends the shared SFTP channel. Between loans it may be closed, to make room for a run. */
  withSftp: <Result>(
    purpose: SftpPurpose,
    work: (sftp: Sftp) => Promise<Result>,
    options?: { signal?: AbortSignal },
  ) => Promise<Result>;
}
