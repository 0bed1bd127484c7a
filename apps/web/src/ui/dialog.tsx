import type { ReactElement, ReactNode } from 'react';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState } from 'react';
import { Button } from './button';

const openDialog = atom<ReactElement>();

export function DialogHost(): ReactNode {
  return useAtomValue(openDialog);
}

/** `close` with no answer is a cancel. */
type ShowDialog = <Answer>(
  render: (close: (answer?: Answer) => void) => ReactElement,
) => Promise<Answer | undefined>;

export function useShowDialog(): ShowDialog {
  const setDialog = useSetAtom(openDialog);
  return render => new Promise((resolve) => {
    setDialog(render((answer) => {
      setDialog(undefined);
      resolve(answer);
    }));
  });
}

interface DialogProps {
  title: string;
  message: string;
  onCancel: () => void;
  children: ReactNode;
}

export function Dialog({ title, message, onCancel, children }: DialogProps): ReactNode {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  function returnFocus(): void {
    if (document.activeElement === document.body) {
      opener?.focus();
    }
  }

  return (
    <RadixDialog.Root open onOpenChange={() => onCancel()}>
      <RadixDialog.Portal>
        {/* Radix's own overlay adds a <style>, which the content security policy forbids. */}
        <div className="fixed inset-0 z-40 flex overflow-auto bg-black/50 p-4">
          <RadixDialog.Content
            className="m-auto w-full max-w-md rounded-2xl border bg-float p-5 shadow-2xl"
            onCloseAutoFocus={returnFocus}
          >
            <RadixDialog.Title className="break-words text-base font-semibold">
              {title}
            </RadixDialog.Title>
            <RadixDialog.Description className="mb-5 mt-1.5 break-words text-soft">
              {message}
            </RadixDialog.Description>
            {children}
          </RadixDialog.Content>
        </div>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

interface Confirmation extends Pick<DialogProps, 'title' | 'message'> {
  confirmLabel: string;
  cancelLabel?: string;
}

/** Gives the function that asks before something is deleted or lost. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const show = useShowDialog();
  return async ({ confirmLabel, cancelLabel = 'Cancel', ...words }) => {
    const answer = await show<true>(close => (
      <Dialog {...words} onCancel={close}>
        <div className="flex justify-end gap-2">
          <Button variant="plain" onPress={close}>{cancelLabel}</Button>
          <Button variant="danger" onPress={() => close(true)}>{confirmLabel}</Button>
        </div>
      </Dialog>
    ));
    return answer ?? false;
  };
}
