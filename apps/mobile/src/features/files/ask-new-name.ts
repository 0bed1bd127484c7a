import type { Dialogs } from '../../ui/dialogs/dialogs';
import { showName } from '@shellhaul/workbench/files/remote-name';

/** If `create` fails, the sheet stays open with the reason beside the name. */
export async function askNewName(
  dialogs: Dialogs,
  title: string,
  folder: string,
  create: (name: string) => Promise<void>,
): Promise<void> {
  await dialogs.askText({
    title,
    label: 'Name',
    kind: 'fileName',
    hint: `In ${showName(folder)}`,
    confirmLabel: 'Create',
    submit: create,
  });
}
