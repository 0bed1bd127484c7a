import type { Store } from '@shellhaul/workbench/core';
import type { ChoiceRequest } from './choice-sheet';
import type { ConfirmRequest } from './confirm-sheet';
import type { DialogContent, DialogOptions } from './open-dialogs';
import type { TextRequest } from './text-sheet';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { Button } from '../button';
import { ChoiceSheet } from './choice-sheet';
import { ConfirmSheet } from './confirm-sheet';
import { showDialog } from './open-dialogs';
import { Sheet } from './sheet';
import { TextSheet } from './text-sheet';

/** Each resolves when its sheet closes, with `undefined` or `false` if it was dismissed. */
export interface Dialogs {
  /** A sheet of your own: build its content from `Sheet`. */
  show: <Result = void>(
    content: DialogContent<Result>,
    options?: DialogOptions,
  ) => Promise<Result | undefined>;
  tell: (title: string, message: string) => Promise<void>;
  confirm: (request: ConfirmRequest, options?: DialogOptions) => Promise<boolean>;
  choose: <Value>(
    request: ChoiceRequest<Value>,
    options?: DialogOptions,
  ) => Promise<Value | undefined>;
  /** Resolves to what the request's `submit` made of the text. */
  askText: <Result>(request: TextRequest<Result>) => Promise<Result | undefined>;
}

export function useDialogs(): Dialogs {
  const store = useStore();
  return useMemo(() => createDialogs(store), [store]);
}

function createDialogs(store: Store): Dialogs {
  const show: Dialogs['show'] = (content, options) => showDialog(store, content, options);
  return {
    show,
    tell: (title, message) => show(close => (
      <Sheet title={title} message={message} footer={<Button label="OK" onPress={close} />} />
    )),
    confirm: async (request, options) => {
      const answer = await show<boolean>(
        close => <ConfirmSheet {...request} onClose={close} />,
        options,
      );
      return answer ?? false;
    },
    choose: (request, options) =>
      show(close => <ChoiceSheet {...request} onClose={close} />, options),
    askText: request =>
      show(close => <TextSheet {...request} onClose={close} />, { closesOnBackdrop: false }),
  };
}
