import type { SshClient } from '@shellhaul/ssh/client';
import type { AiEndpoint } from './assistant/setup-form';
import type { Account } from './cloud/account';
import type { Documents } from './documents';
import type { Billing } from './plans/billing';
import type { SqlDriver } from './storage/database';
import type { SecureStore } from './storage/secure-store';
import type { DeviceFiles } from './transfers/device-files';

/** Everything that the workbench needs from the device. An entry point builds and hands it in. */
export interface WorkbenchServices {
  ssh: SshClient;
  openDatabase: () => Promise<SqlDriver>;
  secureStore: SecureStore;
  deviceFiles: DeviceFiles;
  documents: Documents;
  /** Whether the device is on any network. SSH is never gated on it. */
  online: DeviceFlag;
  /** Whether the app is on the screen. Android also says no while a picker is open. */
  foreground: DeviceFlag;
  keepAwake: KeepAwake;
  deviceName: string;
  /** The sync server that this build signs in to, unless the user names another. */
  defaultServerUrl: string | undefined;
  /** The endpoint that the AI settings start with. Unlike a typed one, it may be plain HTTP. */
  defaultAiEndpoint?: AiEndpoint;
  createBilling: (account: Account) => Billing;
  /** The clock that stamps edits, in epoch milliseconds. Without one, it is the system's. */
  now?: () => number;
}

export interface DeviceFlag {
  get: () => boolean;
  /** Calls `listener` on each change. Returns the function that stops it. */
  subscribe: (listener: (value: boolean) => void) => () => void;
}

export interface KeepAwake {
  hold: (tag: string) => Promise<void>;
  release: (tag: string) => Promise<void>;
}
