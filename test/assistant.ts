import type { Exchange } from '@shellhaul/workbench/assistant/assistant';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { Reply } from '../dev/ai/replies';
import type { AiStandIn } from '../dev/ai/stand-in';
import type { TestDevice } from './device/test-device';
import { startAiStandIn } from '../dev/ai/stand-in';
import { launchOnNewDevice } from './device/launch';
import { forThisTest } from './servers/for-this-test';

export const FIRST_DRAFT = 'du -sh *';

export interface AssistedPhone extends Workbench {
  device: TestDevice;
  standIn: AiStandIn;
  /** Taps Ask, and resolves to what the panel then shows. */
  ask: () => Promise<Exchange>;
}

/** A phone with a draft and a key for a stand-in endpoint, which answers with `reply`. */
export async function assistedPhone(reply?: Reply): Promise<AssistedPhone> {
  const standIn = await forThisTest(startAiStandIn());
  if (reply) {
    standIn.replies.set(standIn.endpoint.model, reply);
  }
  const { device, workbench } = await launchOnNewDevice({ defaultAiEndpoint: standIn.endpoint });
  const { assistant, composer, store } = workbench;
  await assistant.setup.save({ ...standIn.endpoint, key: standIn.key });
  await composer.drafts.load();
  composer.drafts.edit({ body: FIRST_DRAFT });

  async function ask(): Promise<Exchange> {
    await assistant.ask(store.get(assistant.outgoing));
    return store.get(assistant.exchange);
  }
  return { ...workbench, device, standIn, ask };
}
