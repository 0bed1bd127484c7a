import type { Cloud } from './cloud/cloud';
import type { Core } from './core';
import type { WorkbenchServices } from './services';
import { openCloud } from './cloud/cloud';
import { Composer } from './composer/composer';
import { Connections } from './connections/connections';
import { openCore } from './core';
import { Editor } from './editor/editor';
import { Files } from './files/files';
import { Keys } from './keys/keys';
import { Runner } from './runner/runner';
import { Terminals } from './terminal/terminals';
import { Transfers } from './transfers/transfers';

/** All that the phone does. It belongs to no screen, so its work outlives navigation. */
export interface Workbench extends Core, Cloud {
  keys: Keys;
  connections: Connections;
  terminals: Terminals;
  files: Files;
  transfers: Transfers;
  editor: Editor;
  runner: Runner;
  composer: Composer;
  close: () => Promise<void>;
}

export async function openWorkbench(services: WorkbenchServices): Promise<Workbench> {
  const core = await openCore(services);
  const keys = await Keys.open(core);
  const connections = await Connections.open(core, keys);
  const terminals = await Terminals.open(core, connections);
  const transfers = await Transfers.open(core, connections);
  const files = await Files.open(core, connections, transfers);
  const editor = await Editor.open(core, connections);
  const runner = await Runner.open(core, connections, transfers);
  const composer = await Composer.open(core, terminals, runner);
  const cloud = await openCloud(core, keys);

  return {
    ...core,
    ...cloud,
    keys,
    connections,
    terminals,
    files,
    transfers,
    editor,
    runner,
    composer,
    close: async () => {
      await core.lifetime.close();
      await core.database.close();
    },
  };
}
