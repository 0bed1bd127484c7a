import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useAttempt } from './action';
import { useDialogs } from './dialogs/dialogs';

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
 * asking, for after a save.
 */
export function useDiscardGuard(unsaved: boolean): (leave?: () => void) => void {
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const savedRef = useRef(false);

  usePreventRemove(unsaved, ({ data }) => attempt(async () => {
    const mayLeave = savedRef.current || await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  }));

  return (leave = goBack) => {
    savedRef.current = true;
    leave();
  };
}
