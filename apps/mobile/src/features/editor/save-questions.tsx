import type { DifferenceRow } from '@shellhaul/workbench/editor/difference';
import type { Dialogs } from '../../ui/dialogs/dialogs';
import type { ConflictAnswer } from './conflict-sheet';
import type { FileNames } from './file-names';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Save from 'lucide-react-native/icons/save';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { ConflictSheet } from './conflict-sheet';

/** Each resolves to `undefined` or `false` if the user would rather keep editing. */
export interface SaveQuestions {
  conflict: (rows: DifferenceRow[] | null) => Promise<ConflictAnswer | undefined>;
  vanished: () => Promise<'create' | 'save-as' | undefined>;
  ownerWouldChange: () => Promise<'change-owner' | 'save-as' | undefined>;
  reload: () => Promise<boolean>;
  undoSave: () => Promise<boolean>;
  leaving: (
    saveLabel: string,
    signal: AbortSignal,
  ) => Promise<'save' | 'keep' | 'discard' | undefined>;
}

export function saveQuestions(dialogs: Dialogs, names: FileNames): SaveQuestions {
  const { name, host } = names;
  return {
    conflict: rows =>
      dialogs.show(close => <ConflictSheet names={names} rows={rows} onClose={close} />),
    vanished: () => dialogs.choose({
      title: `“${name}” is gone from ${host}`,
      message: 'It was moved or deleted after you opened it. Your text is safe on this phone.',
      choices: [
        { value: 'create', label: 'Create it again', icon: FilePlus },
        { value: 'save-as', label: 'Save as', icon: FilePen },
      ] as const,
    }),
    ownerWouldChange: () => dialogs.choose({
      title: `“${name}” would get a new owner`,
      message: `This account cannot run commands on ${host}, so a save puts a new file in this `
        + 'one\'s place. Nothing was written yet.',
      choices: [
        {
          value: 'change-owner',
          label: 'Save anyway',
          detail: 'Its owner or group becomes yours',
          icon: UserPen,
        },
        { value: 'save-as', label: 'Save as', icon: FilePen },
      ] as const,
    }),
    reload: () => dialogs.confirm({
      title: `Reload “${name}”?`,
      message: `What ${host} has now takes the place of your unsaved edits.`,
      confirmLabel: 'Discard edits and reload',
      destructive: true,
    }),
    undoSave: () => dialogs.confirm({
      title: 'Undo the last save?',
      message: `“${name}” on ${host} goes back to what it held before. Undo again to bring the `
        + 'save back.',
      confirmLabel: 'Undo save',
    }),
    leaving: (saveLabel, signal) => dialogs.choose({
      title: `“${name}” has unsaved edits`,
      choices: [
        { value: 'save', label: saveLabel, detail: `Write them to ${host}`, icon: Save },
        { value: 'keep', label: 'Keep for later', detail: 'Listed under Jobs', icon: Smartphone },
        { value: 'discard', label: 'Discard edits', icon: Trash, destructive: true },
      ] as const,
    }, { signal }),
  };
}
