import type { Action } from './action';
import { useHotkeys } from 'react-hotkeys-hook';
import { attempt } from './action';

function isInDialog({ target }: KeyboardEvent): boolean {
  return target instanceof Element && target.closest('[role=dialog], [role=menu]') !== null;
}

/** `keys` are such as `mod+k`, where `mod` is Ctrl, or ⌘ on a Mac. */
export function useShortcut(keys: string, action: Action, options?: { inFields: true }): void {
  useHotkeys(keys, () => attempt(action), {
    preventDefault: true,
    enableOnFormTags: options?.inFields,
    ignoreEventWhen: isInDialog,
  });
}
