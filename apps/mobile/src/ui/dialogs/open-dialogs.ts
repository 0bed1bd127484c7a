import type { Store } from '@shellhaul/workbench/core';
import type { ReactNode } from 'react';
import { atom } from 'jotai';
import { Keyboard } from 'react-native';

export interface OpenDialog {
  id: number;
  content: ReactNode;
  dismiss: () => void;
  closesOnBackdrop: boolean;
}

export interface DialogOptions {
  /** Dismisses the dialog, for a question that no longer needs an answer. */
  signal?: AbortSignal;
  /** Turn this off where a stray tap would lose typed text. */
  closesOnBackdrop?: boolean;
}

/** Draws a dialog's content. Calling `close` with no value dismisses it. */
export type DialogContent<Result> = (close: (result?: Result) => void) => ReactNode;

const lastIdAtom = atom(0);

/**
 * The last one shows, and the others wait under it with their state kept. So the work that one
 * dialog starts can ask a question of its own, such as a password.
 */
export const openDialogsAtom = atom<OpenDialog[]>([]);

export function showDialog<Result>(
  store: Store,
  render: DialogContent<Result>,
  { signal, closesOnBackdrop = true }: DialogOptions = {},
): Promise<Result | undefined> {
  if (signal?.aborted) {
    return Promise.resolve(undefined);
  }
  const id = store.get(lastIdAtom) + 1;
  store.set(lastIdAtom, id);
  Keyboard.dismiss();

  return new Promise((resolve) => {
    function close(result?: Result): void {
      signal?.removeEventListener('abort', dismiss);
      store.set(openDialogsAtom, open => open.filter(dialog => dialog.id !== id));
      resolve(result);
    }
    function dismiss(): void {
      close();
    }
    signal?.addEventListener('abort', dismiss);
    const dialog = { id, content: render(close), dismiss, closesOnBackdrop };
    store.set(openDialogsAtom, open => [...open, dialog]);
  });
}
