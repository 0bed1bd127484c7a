import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Connections } from '../connections/connections';
import type { HostConnection } from '../connections/host-connection';
import { Failure } from '@shellhaul/model/failure';

export type Connect = () => Promise<HostConnection>;

/** Lends one host's browsing channel, connecting first if need be. */
export type WithSftp = <Result>(
  work: (sftp: Sftp) => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Rows that were listed on one machine must never be acted on at another, so `route` is fixed. */
export function connectOnRoute(
  connections: Connections,
  hostId: string,
  route: string | undefined,
): Connect {
  return async () => {
    const connection = await connections.connect(hostId);
    if (connection.route !== route) {
      const message = 'This host’s address or account was changed. Open its files again.';
      throw new Failure('host-changed', message);
    }
    return connection;
  };
}

export function sftpThrough(connect: Connect): WithSftp {
  return async (work, signal) => (await connect()).withSftp('browse', work, { signal });
}
