import type { SshClient } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';
import type { AskConflict, ConflictAnswer } from '@shellhaul/workbench/transfers/conflicts';
import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { Transfers } from '@shellhaul/workbench/transfers/transfers';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { TestDevice } from '../device/test-device';
import type { Home } from '../servers/home';
import type { Relay } from '../servers/relay';
import type { LinkShape } from '../servers/relay-lane';
import type { TestServer } from '../servers/test-server';
import { createHash, randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { DOWNLOADS, WORK } from '@shellhaul/workbench/transfers/device-files';
import { onTestFinished } from 'vitest';
import { connectTo } from '../connect';
import { launchOnNewDevice } from '../device/launch';
import { openHome } from '../servers/home';
import { startRelay } from '../servers/relay';

export const MB = 1_000_000;

interface RigOptions extends LinkShape {
  /** Stands between the app and the real SFTP channel, to give the server a quirk. */
  quirk?: (real: Sftp) => Partial<Sftp>;
}

export const neverAsked: AskConflict = ({ name }) => {
  throw new Error(`No question about ${name} was expected.`);
};

export function answering(choice: ConflictAnswer['choice']): AskConflict {
  return async () => ({ choice });
}

/** For comparing large files: a failed `toEqual` on megabytes takes minutes to print. */
export function digestOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A new phone, connected through a relay to an empty folder of `server`, for one test. */
export async function startRig(server: TestServer, options: RigOptions = {}): Promise<Rig> {
  const relay = await startRelay(server, options);
  onTestFinished(() => relay.stop());
  const { device, workbench } = await launchOnNewDevice();
  if (options.quirk) {
    device.ssh = withQuirk(device.ssh, options.quirk);
  }
  const { hostId } = await connectTo(workbench, { ...server, port: relay.port });

  const host = openHome(server.path(randomUUID()), server);
  await host.mkdir('.');
  onTestFinished(() => host.remove('.'));
  const rig = new Rig(device, workbench, relay, hostId, host);
  await rig.phone.mkdir('.');
  return rig;
}

export class Rig {
  /** A folder outside the app, which the user picks, or picks from. */
  readonly phone: Home;
  readonly downloads: Home;
  readonly work: Home;

  constructor(
    readonly device: TestDevice,
    public workbench: Workbench,
    readonly relay: Relay,
    readonly hostId: string,
    readonly host: Home,
  ) {
    this.phone = openHome(join(device.folder, 'Documents'), userInfo());
    this.downloads = openHome(device.deviceFiles.locate(DOWNLOADS), userInfo());
    this.work = openHome(device.deviceFiles.locate(WORK), userInfo());
  }

  get transfers(): Transfers {
    return this.workbench.transfers;
  }

  async startDownload(names: string[], ask = neverAsked): Promise<string> {
    const paths = names.map(name => this.host.path(name));
    return (await this.transfers.download({ hostId: this.hostId, paths, to: 'downloads', ask }))!;
  }

  async startUpload(names: string[], ask = neverAsked): Promise<string> {
    this.device.deviceFiles.willPick(...names.map(name => this.phone.path(name)));
    const request = { hostId: this.hostId, folder: this.host.home, ask };
    return (await this.transfers.uploadFiles(request))!;
  }

  // Each of these resolves when the transfer has stopped.

  async download(names: string[], ask = neverAsked): Promise<Transfer> {
    return this.transfers.whenStopped(await this.startDownload(names, ask));
  }

  async downloadToPickedFolder(names: string[], ask = neverAsked): Promise<Transfer> {
    const request = { hostId: this.hostId, paths: names.map(name => this.host.path(name)), ask };
    const id = await this.transfers.download({ ...request, to: 'picked-folder' });
    return this.transfers.whenStopped(id!);
  }

  async upload(names: string[], ask = neverAsked): Promise<Transfer> {
    return this.transfers.whenStopped(await this.startUpload(names, ask));
  }

  async uploadFolder(name: string, ask = neverAsked): Promise<Transfer> {
    this.device.deviceFiles.willPick(this.phone.path(name));
    const request = { hostId: this.hostId, folder: this.host.home, ask };
    return this.transfers.whenStopped((await this.transfers.uploadFolder(request))!);
  }

  async retry(id: string, ask = neverAsked, position?: number): Promise<Transfer> {
    await this.transfers.retry(id, ask, position);
    return this.transfers.whenStopped(id);
  }

  /** The transfer as a screen sees it. */
  shown(id: string): Transfer | undefined {
    return this.workbench.store.get(this.transfers.one(id));
  }

  async restartApp(): Promise<void> {
    this.workbench = await this.device.launch();
  }
}

function withQuirk(client: SshClient, quirk: (real: Sftp) => Partial<Sftp>): SshClient {
  return {
    ...client,
    connect: async (options) => {
      const connection = await client.connect(options);
      return {
        ...connection,
        sftp: onClose => connection.sftp(onClose).then(real => ({ ...real, ...quirk(real) })),
      };
    },
  };
}
