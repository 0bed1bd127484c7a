import type { WorkbenchServices } from './services';
import type { Database } from './storage/database';
import { createStore } from 'jotai/vanilla';
import { Library } from './library/library';
import { Lifetime } from './lifetime';
import { Gate } from './plans/gate';
import { openDatabase } from './storage/database';
import { migrate, readVersion } from './storage/migrate';
import { Sealer } from './storage/sealer';
import { clearSecrets, SecretNames } from './storage/secret-names';

export type Store = ReturnType<typeof createStore>;

/** What every part of the workbench stands on. */
export interface Core {
  services: WorkbenchServices;
  database: Database;
  /** Holds every atom. Screens read the same store. */
  store: Store;
  library: Library;
  sealer: Sealer;
  secretNames: SecretNames;
  gate: Gate;
  lifetime: Lifetime;
}

export async function openCore(services: WorkbenchServices): Promise<Core> {
  const database = await openDatabase(await services.openDatabase());
  if (await readVersion(database) === 0) {
    // iOS keeps keychain items after an uninstall.
    await clearSecrets(services.secureStore);
  }
  await migrate(database);

  const store = createStore();
  return {
    services,
    database,
    store,
    library: await Library.open(database, store, services.now),
    sealer: new Sealer(services.secureStore),
    secretNames: new SecretNames(services.secureStore),
    gate: await Gate.open({ database, store }),
    lifetime: new Lifetime(store),
  };
}
