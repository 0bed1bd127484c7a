import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Connections } from '../connections/connections';
import type { Destination } from '../connections/destination';
import type { AskConflict, Facts } from './conflicts';
import type { DeviceFiles, DevicePath, Picked } from './device-files';
import type { NewEntry } from './transfer';
import { childPath, requireUtf8 } from '../files/remote-name';
import { nameOf, ROOT } from '../files/remote-path';
import { explainFailure } from '../remote/explain-failure';
import { factsOf, hostFolder, phoneFolder, settleNames } from './conflicts';
import { inside } from './device-files';
import { goneFromPhone } from './failures';
import { nameForPhone } from './names';

/** The two ends of a transfer, and the user who decides about taken names. */
export interface Ends {
  connections: Connections;
  deviceFiles: DeviceFiles;
  host: Destination;
  ask: AskConflict;
}

/** Where each source goes in a folder on the host. `null` is Cancel. */
export function planUpload(
  ends: Ends,
  sources: Picked[],
  folder: string,
): Promise<NewEntry[] | null> {
  async function describe({ name, path }: Picked): Promise<Facts> {
    const facts = await ends.deviceFiles.stat(path);
    if (!facts) {
      throw goneFromPhone(name);
    }
    return facts;
  }

  return withSftp(ends, async (sftp) => {
    const arrivals = sources.map(source => ({ ...source, describe: () => describe(source) }));
    const settled = await settleNames(arrivals, hostFolder(sftp, requireUtf8(folder)), ends.ask);
    return settled && settled.map(({ name, path, overwrite }) => {
      return { label: name, remotePath: childPath(folder, name), devicePath: path, overwrite };
    });
  });
}

/** Where each remote path goes in a folder on the phone. `null` is Cancel. */
export async function planDownload(
  ends: Ends,
  paths: string[],
  folder: DevicePath,
): Promise<NewEntry[] | null> {
  function describe(path: string): Promise<Facts> {
    return withSftp(ends, async (sftp) => {
      try {
        return factsOf(await sftp.stat(path));
      } catch (error) {
        throw await explainFailure(sftp, error, { action: 'read', path });
      }
    });
  }

  const arrivals = paths.map(requireUtf8).map(path => ({
    path,
    name: path === ROOT ? 'root' : nameForPhone(nameOf(path)),
    describe: () => describe(path),
  }));
  const settled = await settleNames(arrivals, phoneFolder(ends.deviceFiles, folder), ends.ask);
  return settled && settled.map(({ name, path, overwrite }) => {
    const note = name === nameOf(path) ? undefined : `Named “${nameOf(path)}” on the host.`;
    return { label: name, remotePath: path, devicePath: inside(folder, name), overwrite, note };
  });
}

/** The user is waiting, so this does not queue behind running transfers. */
async function withSftp<Result>(
  { connections, host }: Ends,
  work: (sftp: Sftp) => Promise<Result>,
): Promise<Result> {
  const connection = await connections.connectToFinish(host);
  return connection.withSftp('browse', work);
}
