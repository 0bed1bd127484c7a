import type { Connections } from '../connections/connections';
import type { HostConnection } from '../connections/host-connection';
import type { Transfer } from './transfer';
import { Failure } from '@shellhaul/model/failure';

const OTHER_MACHINE = 'The host’s address or account was changed after this began. '
  + 'Change it back to continue, or start a new transfer.';

/** Connects to the machine that a transfer was meant for, and fails if its host is now another. */
export async function reconnect(
  connections: Connections,
  { hostId, route }: Transfer,
): Promise<HostConnection> {
  const connection = await connections.connectToFinish(hostId);
  if (connection.route !== route) {
    throw new Failure('other-machine', OTHER_MACHINE);
  }
  return connection;
}
