import type { Cloud } from './cloud/cloud';
import type { Core } from './core';
import type { WorkbenchServices } from './services';
import type { LocalValue } from './storage/local-value';
import { z } from 'zod';
import { Assistant } from './assistant/assistant';
import { openCloud } from './cloud/cloud';
import { Composer } from './composer/composer';
import { draftTextOf } from './composer/draft-text';
import { Connections } from './connections/connections';
import { openCore } from './core';
import { Editor } from './editor/editor';
import { Files } from './files/files';
import { Keys } from './keys/keys';
import { Plans } from './plans/plans';
import { Runner } from './runner/runner';
import { openLocalValue } from './storage/local-value';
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
  assistant: Assistant;
  plans: Plans;
  /** Whether the user has been through onboarding. */
  welcomed: LocalValue<boolean>;
  close: () => Promise<void>;
}

export async function openWorkbench(services: WorkbenchServices): Promise<Workbench> {
  const core = await openCore(services);
  // A shared run output is plain text, which the app that took it has read by now.
  core.lifetime.background(services.documents.eraseShared());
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
    assistant: await openAssistant(core, composer),
    plans: new Plans(core, cloud.account),
    welcomed: await openLocalValue(core, 'welcomed', z.boolean(), false),
    close: async () => {
      await core.lifetime.close();
      await core.database.close();
    },
  };
}

/** It is not handed `core`, whose services include SSH. */
async function openAssistant(core: Core, composer: Composer): Promise<Assistant> {
  const assistant = await Assistant.open({
    database: core.database,
    store: core.store,
    secureStore: core.services.secureStore,
    draft: draftTextOf(composer.drafts),
    requireCore: () => core.gate.requireCore(),
    defaultEndpoint: core.services.defaultAiEndpoint,
  });
  core.lifetime.onClose(() => assistant.discard());
  return assistant;
}
