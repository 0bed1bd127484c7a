import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useAttempt } from './action';
import { useDialogs } from './dialogs/dialogs';
import { useIfStillHere } from './use-if-still-here';

/** Goes back, or home from a screen that a link opened directly. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/**
 * Asks before the screen closes with unsaved changes. Returns the function that closes it without
 * asking, for after a save. That also withdraws a question which was asked during the save.
 */
export function useDiscardGuard(unsaved: boolean): (leave?: () => void) => void {
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const ifStillHere = useIfStillHere();
  const [saved] = useState(() => new AbortController());

  usePreventRemove(unsaved, ({ data }) => attempt(async () => {
    const mayLeave = saved.signal.aborted || await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }, { signal: saved.signal });
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  }));

  return (leave = goBack) => {
    saved.abort();
    ifStillHere(leave);
  };
}
