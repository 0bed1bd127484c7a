import type { Host } from '@shellhaul/model/records';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { previewOf } from '@shellhaul/model/command-list';
import { showName } from '@shellhaul/workbench/files/remote-name';
import Folder from 'lucide-react-native/icons/folder';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';

/** The folder that is open in a host's Files, and the text that is selected in its terminal. */
export function contextChoices<Value>(
  { files, store, terminals }: Workbench,
  host: Host,
  valueOf: Record<'folder' | 'selection', (text: string) => Value>,
): Choice<Value>[] {
  const folder = files.currentFolder(host.id);
  const selection = store.get(terminals.selection(host.id));
  const choices: Choice<Value>[] = [];
  if (folder !== undefined) {
    choices.push({
      icon: Folder,
      label: `Current folder on ${host.data.label}`,
      detail: showName(folder),
      value: valueOf.folder(folder),
    });
  }
  if (selection !== '') {
    choices.push({
      icon: SquareTerminal,
      label: `Terminal selection on ${host.data.label}`,
      detail: previewOf(selection),
      value: valueOf.selection(selection),
    });
  }
  return choices;
}
