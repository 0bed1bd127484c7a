import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { SaveState, TextDocument } from '@shellhaul/workbench/editor/text-document';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useFollowMove } from '../hosts/use-move';
import { useFileNames } from './file-names';
import { saveQuestions } from './save-questions';
import { useSudo } from './use-sudo';

/** Each resolves once every question that it led to is answered. */
export interface Saving {
  saveLabel: string;
  save: () => Promise<void>;
  saveAs: () => Promise<void>;
  retry: () => Promise<void>;
  retryWithSudo: () => Promise<void>;
  undoSave: () => Promise<void>;
  reload: () => Promise<void>;
}

export function useSaving(file: OpenFile, document: TextDocument): Saving {
  const { editor } = useWorkbench();
  const { needsSudo, file: place } = useAtomValue(document.state);
  const isDirty = useAtomValue(document.isDirty);
  const names = useFileNames(place);
  const dialogs = useDialogs();
  const toast = useToast();
  const askPassword = useSudo(place.hostId);
  const sudo = needsSudo ? askPassword : undefined;
  const saveLabel = needsSudo ? 'Save with sudo' : 'Save';
  const ask = saveQuestions(dialogs, names);
  const follow = useFollowMove(place, route => document.redirect(route));

  const answers = {
    'change-owner': () => settle(document.retry({ mayChangeOwner: true })),
    'create': () => settle(document.retry({ newPath: place.path })),
    'overwrite': () => settle(document.overwrite()),
    'reload': reload,
    'save-as': saveAs,
  };

  /** A failure needs no question: it stays on the screen as a notice. */
  async function askAbout(outcome: SaveState): Promise<keyof typeof answers | undefined> {
    switch (outcome.kind) {
      case 'changed':
        return ask.conflict(document.difference());
      case 'outgrown':
        return ask.conflict(null);
      case 'vanished':
        return ask.vanished();
      case 'owner-would-change':
        return ask.ownerWouldChange();
      default:
        return undefined;
    }
  }

  async function settle(saving: Promise<SaveState>): Promise<void> {
    const outcome = await saving;
    if (outcome.kind === 'saved') {
      toast(`Saved to ${names.host}`);
      return;
    }
    const answer = await askAbout(outcome);
    if (answer) {
      await answers[answer]();
    }
  }

  async function saveAs(): Promise<void> {
    const newPath = await dialogs.askText({
      title: `Save as a new file on ${names.host}`,
      label: 'New path',
      hint: 'A file that is already there is never replaced.',
      kind: 'code',
      initial: `${place.path}.copy`,
      confirmLabel: saveLabel,
      submit: text => editor.findFreePath(document.get().file, text),
    });
    if (newPath !== undefined) {
      await settle(document.save({ sudo, newPath }));
    }
  }

  async function reload(): Promise<void> {
    if (!isDirty || await ask.reload()) {
      await file.reload({ sudo });
      toast(`Reloaded from ${names.host}`);
    }
  }

  async function undoSave(): Promise<void> {
    if (await ask.undoSave()) {
      await settle(document.undoSave({ sudo }));
    }
  }

  return {
    saveLabel,
    save: () => follow(() => settle(document.save({ sudo }))),
    saveAs: () => follow(saveAs),
    retry: () => follow(() => settle(document.retry())),
    retryWithSudo: () => follow(() => settle(document.retry({ sudo: askPassword }))),
    undoSave,
    reload,
  };
}
