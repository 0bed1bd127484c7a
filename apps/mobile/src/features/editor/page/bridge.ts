import type { ColorScheme } from '@shellhaul/model/palette';
import type { Language } from '@shellhaul/workbench/editor/language';
import type { TextChange } from '@shellhaul/workbench/editor/text-change';
import type { DOMProps } from 'expo/dom';
import type { Ref } from 'react';

// What the app and the editor's web view say to each other. All of it travels as JSON.

export interface PageDocument {
  text: string;
  revision: number;
  language: Language;
  hasMixedLineEnds: boolean;
  cursor: number;
}

export interface Appearance {
  scheme: ColorScheme;
  fontSize: number;
  wrap: boolean;
}

export interface FindQuery {
  text: string;
  replacement: string;
  matchCase: boolean;
  isRegex: boolean;
}

export type MatchCount
  = | { kind: 'counted'; current: number | null; total: number; hasMore: boolean }
    | { kind: 'bad-pattern' };

export interface PageStatus {
  cursor: number;
  line: number;
  column: number;
  lineCount: number;
  canUndo: boolean;
  canRedo: boolean;
  matches: MatchCount | null;
}

export type PageCommand
  = | 'undo'
    | 'redo'
    | 'indent'
    | 'outdent'
    | 'left'
    | 'right'
    | 'up'
    | 'down'
    | 'findNext'
    | 'findPrevious'
    | 'replaceNext'
    | 'replaceAll';

export interface PageHandle {
  run: (command: PageCommand) => void;
  insert: (text: string) => void;
  find: (query: FindQuery) => void;
  goToLine: (line: number) => void;
  hideKeyboard: () => void;
}

export interface PageListener {
  /** Each edit leaves the page at once, so a page that dies takes none with it. */
  onEdit: (revision: number, changes: TextChange[]) => void;
  onStatus: (status: PageStatus) => void;
}

export interface EditorViewProps extends Appearance, PageListener {
  ref: Ref<PageHandle>;
  dom?: DOMProps;
  /** When this changes, the page calls `load` again. */
  revision: number;
  /** The text is fetched and not passed, because every render sends every prop again. */
  load: () => Promise<PageDocument>;
}
