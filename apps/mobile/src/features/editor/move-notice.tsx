import type { FileRef } from '@shellhaul/workbench/editor/snapshot';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice } from '../../ui/notice';
import { Toolbar } from '../../ui/screen';
import { useMove } from '../hosts/use-move';

/** Says that the text is not from where its host is now. It gives its room up to the keyboard. */
export function MoveNotice({ file }: { file: FileRef }): ReactNode {
  const move = useMove(file);
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  if (!move || keyboardOpen) {
    return null;
  }
  return (
    <Toolbar>
      <Notice tone="warn" title="This text is from an earlier address" message={move.message} />
    </Toolbar>
  );
}
