import type { SavedCommand } from '@shellhaul/model/records';
import type { SavedCommandData } from '@shellhaul/model/saved-command';
import type { Draft } from '@shellhaul/workbench/composer/draft';
import type { Review } from '@shellhaul/workbench/composer/review';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ServerLogin } from './connect';
import type { TestDevice } from './device/test-device';
import { addHost } from './connect';
import { launchOnNewDevice } from './device/launch';
import { commandData, hostData } from './samples';

interface Composing extends Workbench {
  device: TestDevice;
  hostIds: string[];
  review: () => Review;
  saveCommand: (fields?: Partial<SavedCommandData>) => Promise<SavedCommand>;
}

/** A new phone whose draft is aimed at one host for each of `labels`, all of them on `server`. */
export async function compose(
  draft: Partial<Draft>,
  { labels = ['web-1'], server = hostData() }: { labels?: string[]; server?: ServerLogin } = {},
): Promise<Composing> {
  const { device, workbench } = await launchOnNewDevice();
  const { composer, library, store } = workbench;
  const hostIds = await Promise.all(labels.map(label => addHost(workbench, server, { label })));
  await composer.drafts.load();
  composer.drafts.edit({ hostIds, ...draft });
  return {
    ...workbench,
    device,
    hostIds,
    review: () => store.get(composer.review),
    saveCommand: async fields =>
      library.get('savedCommand', await library.save('savedCommand', commandData(fields)))!,
  };
}
