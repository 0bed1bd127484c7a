import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import type { Saving } from './use-saving';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Toolbar } from '../../ui/screen';

const UNANSWERED = 'The connection was lost before the host confirmed it. Your text is safe on '
  + 'this phone, and saving again does no harm.';
const CANNOT_REPLACE = 'This account can neither run commands nor replace this file in one step, '
  + 'and any other way could damage it.';

/** Why the last save did not go through, and the way on. */
export function SaveNotice(props: { document: TextDocument; saving: Saving }): ReactNode {
  const { document, saving } = props;
  const { save } = useAtomValue(document.state);

  function notice(title: string, message: string, label: string, onPress: Action): ReactNode {
    return (
      <WithoutKeyboard>
        <Notice tone="danger" title={title} message={message}>
          <Button grow variant="plain" label="Dismiss" onPress={() => document.dismissSave()} />
          <Button grow label={label} onPress={onPress} />
        </Notice>
      </WithoutKeyboard>
    );
  }

  switch (save.kind) {
    case 'denied':
      return notice('Not saved', save.message, 'Save with sudo', saving.retryWithSudo);
    case 'failed':
      return notice('Not saved', save.message, 'Try again', saving.retry);
    case 'cannot-replace':
      return notice('Not saved', CANNOT_REPLACE, 'Save as', saving.saveAs);
    case 'unanswered':
      return notice('This save may not have arrived', UNANSWERED, 'Save again', saving.retry);
    default:
      return null;
  }
}

/** Lowers the keyboard as it appears, since a small phone has no room for both. */
function WithoutKeyboard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => void KeyboardController.dismiss(), []);
  return <Toolbar>{children}</Toolbar>;
}
