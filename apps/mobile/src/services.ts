import type { WorkbenchServices } from '@shellhaul/workbench/services';
import type { ComponentType } from 'react';
import type EditorView from './features/editor/editor-view';
import type TerminalView from './features/terminal/terminal-view';
import type { NativeMenuProps } from './ui/menu';

/** All that the app needs from the device. An entry point builds it and hands it to `Root`. */
export interface Services extends WorkbenchServices {
  Menu: ComponentType<NativeMenuProps>;
  TerminalView: typeof TerminalView;
  EditorView: typeof EditorView;
  /** Takes over Android's back button until the returned function is called. The latest wins. */
  interceptBack: (onBack: () => void) => () => void;
}
