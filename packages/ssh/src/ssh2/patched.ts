import type { Client, SFTPWrapper } from 'ssh2';

// What patches/ adds to ssh2's published types.

export interface PatchedClient extends Client {
  ping: (onAnswer: (error?: Error) => void) => void;
}

export interface PatchedSftp extends SFTPWrapper {
  readonly maxReadLength: number;
}
