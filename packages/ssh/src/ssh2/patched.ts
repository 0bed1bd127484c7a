import type { Client, SFTPWrapper } from 'ssh2';

// What patches/ adds to ssh2.

export const CLOSED_BEFORE_REPLY = 'Channel closed before the reply';

export interface PatchedClient extends Client {
  ping: (onAnswer: (error?: Error) => void) => void;
}

export interface PatchedSftp extends SFTPWrapper {
  readonly maxReadLength: number;
}
