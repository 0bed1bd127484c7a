import type { SshClient } from '@shellhaul/ssh/client';
import type { WorkbenchServices } from '@shellhaul/workbench/services';
import type { SqlDriver } from '@shellhaul/workbench/storage/database';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServerBilling } from '@shellhaul/workbench/plans/server-billing';
import { SettableFlag } from '@shellhaul/workbench/settable-flag';
import { openWorkbench } from '@shellhaul/workbench/workbench';
import { createNodeSshClient } from '../../dev/node-ssh';
import { NodeDeviceFiles } from './device-files';
import { FakeDocuments } from './documents';
import { FakeKeepAwake } from './keep-awake';
import { FakeSecureStore } from './secure-store';
import { openSqliteDriver } from './sqlite-driver';

/** A phone for tests and benchmarks: real SSH and SQLite, over a temporary folder. */
export class TestDevice implements WorkbenchServices {
  readonly folder = mkdtempSync(join(tmpdir(), 'shellhaul-device-'));
  readonly databasePath = join(this.folder, 'shellhaul.db');
  readonly secureStore = new FakeSecureStore();
  readonly deviceFiles = new NodeDeviceFiles(this.folder);
  readonly documents = new FakeDocuments();
  readonly online = new SettableFlag(true);
  readonly foreground = new SettableFlag(true);
  readonly keepAwake = new FakeKeepAwake();
  ssh: SshClient = createNodeSshClient();
  deviceName = 'Test phone';
  defaultServerUrl: string | undefined;
  defaultAiEndpoint: WorkbenchServices['defaultAiEndpoint'];
  createBilling = createServerBilling;
  clockErrorMs = 0;
  readonly now = (): number => Date.now() + this.clockErrorMs;

  private running: Workbench | undefined;

  async openDatabase(): Promise<SqlDriver> {
    return openSqliteDriver(this.databasePath);
  }

  /** Starts the app. Called again, it restarts the app over the same storage. */
  async launch(): Promise<Workbench> {
    await this.quit();
    this.running = await openWorkbench(this);
    return this.running;
  }

  async quit(): Promise<void> {
    await this.running?.close();
    this.running = undefined;
  }

  async discard(): Promise<void> {
    await this.quit();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
