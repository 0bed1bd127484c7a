import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Ledger } from './ledger';
import type { Ledgers } from './ledgers';
import { isFailure } from '@shellhaul/model/failure';
import pLimit from 'p-limit';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { inside, WORK } from './device-files';
import { isFinished } from './transfer';

const leftoverSchema = z.object({ hostId: z.string(), route: z.string(), path: z.string() });
type Leftover = z.infer<typeof leftoverSchema>;

/** Clears away what a transfer leaves behind: on the phone at once, on a host when connected. */
export class Leftovers {
  private readonly inTurn = pLimit(1);
  private isClosed = false;

  private constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly onHosts: LocalValue<Leftover[]>,
  ) {}

  static async open(core: Core, connections: Connections): Promise<Leftovers> {
    const onHosts = await openLocalValue(core, 'upload-leftovers', z.array(leftoverSchema), []);
    const leftovers = new Leftovers(core, connections, onHosts);
    const stop = core.store.sub(connections.states, () => leftovers.sweepHosts());
    core.lifetime.onClose(() => {
      leftovers.isClosed = true;
      stop();
    });
    return leftovers;
  }

  async clear(ledger: Ledger): Promise<void> {
    const { id, hostId, route, hasLeftovers } = ledger.transfer;
    if (hasLeftovers) {
      await ledger.load();
      const unfinished = ledger.entries.filter(entry => entry.temporaryPath !== undefined);
      // After an interrupted copy, the temporary file is the only whole one on the host.
      const found = unfinished
        .filter(entry => entry.problem?.kind !== 'copy-interrupted')
        .map(entry => ({ hostId, route, path: entry.temporaryPath! }));
      await this.onHosts.set([...this.onHosts.get(), ...found]);
      unfinished.forEach(entry => ledger.updateEntry(entry.position, { temporaryPath: undefined }));
      await ledger.update({});
      this.sweepHosts();
    }
    await this.core.services.deviceFiles.remove(inside(WORK, id));
  }

  /** Clears what the app was closed too soon to clear, as while it waited on a silent link. */
  async clearAfterLaunch(ledgers: Ledgers): Promise<void> {
    for (const ledger of ledgers.finished().filter(each => each.transfer.hasLeftovers)) {
      await this.clear(ledger);
    }
    this.core.lifetime.background(this.clearUnusedWork(ledgers));
  }

  private async clearUnusedWork(ledgers: Ledgers): Promise<void> {
    const { deviceFiles } = this.core.services;
    const folders = await deviceFiles.stat(WORK) ? await deviceFiles.list(WORK) : [];
    for (const { name } of folders) {
      const transfer = ledgers.get(name)?.transfer;
      if (!transfer || isFinished(transfer)) {
        await deviceFiles.remove(inside(WORK, name));
      }
    }
  }

  private sweepHosts(): void {
    this.core.lifetime.background(this.inTurn(async () => {
      const due = this.onHosts.get().filter(each => this.connections.isConnected(each.hostId));
      const answered = await Promise.all(due.map(each => this.askToRemove(each)));
      const settled = new Set(due.filter((_each, index) => answered[index]));
      if (settled.size > 0 && !this.isClosed) {
        await this.onHosts.set(this.onHosts.get().filter(each => !settled.has(each)));
      }
    }));
  }

  /** Resolves to whether the host answered. A refusal would be the same the next time. */
  private async askToRemove(leftover: Leftover): Promise<boolean> {
    try {
      const connection = await this.connections.connectQuietly(leftover);
      await connection.withSftp('transfer', sftp => sftp.unlink(leftover.path));
      return true;
    } catch (error) {
      return isFailure(error, 'not-found', 'permission-denied', 'sftp-failure');
    }
  }
}
