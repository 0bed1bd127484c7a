import type { DifferenceRow } from '@shellhaul/workbench/editor/difference';
import type { Consent } from '@shellhaul/workbench/editor/save-request';
import type { Choice } from '../../ui/dialogs/choice-sheet';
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

const CONSENTS: Record<Consent, Choice<Consent>> = {
  'change-owner': {
    value: 'change-owner',
    label: 'Replace it in one step',
    detail: 'Its owner or group becomes yours',
    icon: UserPen,
  },
  'write-in-place': {
    value: 'write-in-place',
    label: 'Write into it directly',
    detail: 'A lost link can leave it half-written until you save again',
    icon: FilePen,
  },
};

/** Each resolves to `undefined` or `false` if the user would rather keep editing. */
export interface SaveQuestions {
  conflict: (rows: DifferenceRow[] | null) => Promise<ConflictAnswer | undefined>;
  vanished: () => Promise<'create' | 'save-as' | undefined>;
  consent: (choices: Consent[]) => Promise<Consent | undefined>;
  reload: () => Promise<boolean>;
  undoSave: () => Promise<boolean>;
  leaving: (saveLabel: string) => Promise<'save' | 'keep' | 'discard' | undefined>;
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
    consent: choices => dialogs.choose({
      title: `How should “${name}” be saved?`,
      message: `This account cannot run commands on ${host}, ${choices.includes('change-owner')
        ? 'and cannot give a new file the owner and group that this one has.'
        : 'and cannot put a new file in this one\'s place.'}`,
      choices: choices.map(choice => CONSENTS[choice]),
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
    leaving: saveLabel => dialogs.choose({
      title: `“${name}” has unsaved edits`,
      choices: [
        { value: 'save', label: saveLabel, detail: `Write them to ${host}`, icon: Save },
        { value: 'keep', label: 'Keep for later', detail: 'Listed under Jobs', icon: Smartphone },
        { value: 'discard', label: 'Discard edits', icon: Trash, destructive: true },
      ] as const,
    }),
  };
}
