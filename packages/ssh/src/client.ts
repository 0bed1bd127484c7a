import type { Sftp } from './sftp';

/**
 * SSH, close to the protocol: promises, callbacks and plain data. Every rejection is an
 * `SshFailure`. Queues, pipelining, safe saves and supervision sit above this, in the workbench.
 */
export interface SshClient {
  connect: (options: ConnectOptions) => Promise<SshConnection>;
  /** Parses a private key and keeps it in memory, because a passphrase takes seconds to apply. */
  unlockKey: (privateKey: string, passphrase?: string) => Promise<UnlockedKey>;
  forgetKey: (handle: string) => Promise<void>;
}

export interface PublicKey {
  /** As in `authorized_keys`, such as `ssh-ed25519`. */
  algorithm: string;
  /** The algorithm and the base64 key, with no comment. */
  publicKey: string;
  /** As `ssh-keygen -l` prints it: `SHA256:…`. */
  fingerprint: string;
}

export interface UnlockedKey extends PublicKey {
  handle: string;
  comment: string;
}

export interface Challenge {
  name: string;
  instructions: string;
  prompts: { text: string; echo: boolean }[];
}

/** Each callback is asked only when its answer is needed. `null` means that the user declined. */
export interface ConnectOptions {
  hostname: string;
  port: number;
  username: string;
  /** How long the server may take over each step. Waiting on a callback does not count. */
  timeoutMs: number;
  /** How long an open connection may stay silent, keepalives included, before it is lost. */
  silenceLimitMs: number;
  /** Host key algorithms to ask for first, so that a server that gains another is no alarm. */
  knownHostKeyAlgorithms: string[];
  /** Gives up a login that is under way. It has no effect on an open connection. */
  signal?: AbortSignal;
  /** Settles before any credential is asked for or sent. */
  verifyHostKey: (key: PublicKey) => Promise<boolean>;
  /** Resolves to the `handle` of an unlocked key. */
  getKey?: () => Promise<string | null>;
  /** The server does not know the key. The login may still succeed in another way. */
  onKeyRejected?: () => void;
  /** `attempt` counts from 1, and rises each time that the server rejects a password. */
  getPassword?: (attempt: number) => Promise<string | null>;
  answerChallenge?: (challenge: Challenge) => Promise<string[] | null>;
  /** Called once when an open connection ends, after its channels have been told. */
  onClose: (reason: CloseReason) => void;
}

export type CloseReason = 'closed-by-us' | 'dropped' | 'went-silent';

export interface SshConnection {
  shell: (size: TerminalSize, listener: ChannelListener) => Promise<Channel>;
  /** With `terminal`, the command gets a pseudo-terminal of that size. */
  exec: (command: string, listener: ChannelListener, terminal?: TerminalSize) => Promise<Channel>;
  /** `onClose` is called once when the SFTP channel ends, for whatever reason. */
  sftp: (onClose: () => void) => Promise<Sftp>;
  /** Connects to another server through this one. */
  jump: (options: ConnectOptions) => Promise<SshConnection>;
  /** Resolves when the server answers. No answer within `timeoutMs` ends the connection. */
  probe: (timeoutMs: number) => Promise<void>;
  close: () => void;
}

export interface TerminalSize {
  columns: number;
  rows: number;
}

export interface ChannelListener {
  onData: (bytes: Uint8Array, stream: 'stdout' | 'stderr') => void;
  /** Called once, after all output. */
  onClose: (end: ChannelEnd) => void;
}

export type ChannelEnd
  = | { kind: 'exit'; code: number }
    /** `signal` has no SIG prefix. */
    | { kind: 'signal'; signal: string }
    /** The channel closed in good order, but no status was reported. */
    | { kind: 'closed' }
    | { kind: 'connection-lost' };

/** After the channel has closed, each of these does nothing. */
export interface Channel {
  write: (bytes: Uint8Array) => void;
  endInput: () => void;
  resize: (size: TerminalSize) => void;
  signal: (name: 'INT' | 'TERM' | 'KILL') => void;
  /** Stops `onData`. The server stops sending once the channel's window is full. */
  pause: () => void;
  resume: () => void;
  /** Drops output that is still to come. `onClose` follows when the server has closed too. */
  close: () => void;
}
