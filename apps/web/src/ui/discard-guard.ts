import { useBlocker } from '@tanstack/react-router';
import { useConfirm } from './dialog';

/** Asks before typed text is left behind: for another row, another page, or a closed window. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const confirm = useConfirm();
  useBlocker({
    disabled: !hasUnsavedText,
    shouldBlockFn: async () => !await confirm({
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }),
  });
}
