import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { FileNames } from './file-names';
import type { Saving } from './use-saving';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useAtomValue, useStore } from 'jotai';
import { useAttempt } from '../../ui/action';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { saveQuestions } from './save-questions';

/** Edits are kept in any case. The question is there so that nobody leaves thinking them saved. */
export function useLeavingGuard(document: TextDocument, names: FileNames, saving: Saving): void {
  const store = useStore();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const ask = saveQuestions(useDialogs(), names);

  usePreventRemove(useAtomValue(document.isDirty), ({ data }) => attempt(async () => {
    // A save that is under way may settle the question.
    const saved = new AbortController();
    const stopWatching = store.sub(document.isDirty, () => saved.abort());
    const answer = await ask.leaving(saving.saveLabel, saved.signal);
    stopWatching();
    if (answer === 'save') {
      await saving.save();
    } else if (answer === 'discard') {
      await document.reset();
    }
    if (answer === 'keep' || !store.get(document.isDirty)) {
      navigation.dispatch(data.action);
    }
  }));
}
