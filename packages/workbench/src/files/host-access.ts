import type { Sftp } from '@shellhaul/ssh/sftp';
import type { HostConnection } from '../connections/host-connection';

export type Connect = () => Promise<HostConnection>;

/** Lends one host's browsing channel, connecting first if need be. */
export type WithSftp = <Result>(
  work: (sftp: Sftp) => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

export function sftpThrough(connect: Connect): WithSftp {
  return async (work, signal) => (await connect()).withSftp('browse', work, { signal });
}
