import type { Extension } from '@codemirror/state';
import type { Command, ViewUpdate } from '@codemirror/view';
import type { TextChange } from '@shellhaul/workbench/editor/text-change';
import type {
  Appearance,
  FindQuery,
  PageCommand,
  PageDocument,
  PageHandle,
  PageListener,
} from './bridge';
import * as commands from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { findNext, findPrevious, replaceAll, replaceNext, searchPanelOpen } from '@codemirror/search';
import { Annotation, Compartment } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  keymap,
  lineNumbers,
} from '@codemirror/view';
import { indentOf } from '@shellhaul/workbench/editor/language';
import { matchingBrackets } from './brackets';
import { countMatches, find, finding } from './finding';
import { LANGUAGES } from './languages';
import { exactLineEnds } from './line-ends';
import { specialCharacters } from './special-characters';
import { editorTheme } from './theme';
import { wrapping } from './wrapping';

const COMMANDS: Record<PageCommand, Command> = {
  undo: commands.undo,
  redo: commands.redo,
  indent,
  outdent: commands.indentLess,
  left: commands.cursorCharLeft,
  right: commands.cursorCharRight,
  up: commands.cursorLineUp,
  down: commands.cursorLineDown,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

/** Marks a change that the app made, and so need not be told of. */
const fromApp = Annotation.define<true>();

/** CodeMirror, showing one file. It lives in the web view. */
export class CodePage implements PageHandle {
  private readonly view: EditorView;
  private readonly appearance = new Compartment();
  private readonly fileRules = new Compartment();
  private revision: number;

  constructor(
    parent: HTMLElement,
    document: PageDocument,
    appearance: Appearance,
    private readonly listener: PageListener,
  ) {
    const cursor = Math.min(document.cursor, document.text.length);
    this.revision = document.revision;
    this.view = new EditorView({
      parent,
      doc: document.text,
      selection: { anchor: cursor },
      scrollTo: EditorView.scrollIntoView(cursor, { y: 'center' }),
      extensions: [
        this.fileRules.of(rulesFor(document)),
        this.appearance.of(looksOf(appearance)),
        basics(),
        EditorView.updateListener.of(update => this.report(update)),
      ],
    });
    this.reportStatus();
  }

  /** Undo takes this back like any edit, so a reload that was a mistake loses nothing. */
  show(document: PageDocument): void {
    if (document.revision === this.revision) {
      return;
    }
    this.revision = document.revision;
    this.view.dispatch({
      changes: { from: 0, to: this.view.state.doc.length, insert: document.text },
      selection: { anchor: Math.min(document.cursor, document.text.length) },
      effects: this.fileRules.reconfigure(rulesFor(document)),
      annotations: [fromApp.of(true), commands.isolateHistory.of('full')],
      scrollIntoView: true,
    });
  }

  setAppearance(appearance: Appearance): void {
    this.view.dispatch({ effects: this.appearance.reconfigure(looksOf(appearance)) });
  }

  run(command: PageCommand): void {
    COMMANDS[command](this.view);
  }

  insert(text: string): void {
    insert(this.view, text);
  }

  find(query: FindQuery): void {
    find(this.view, query);
  }

  goToLine(line: number): void {
    const { doc } = this.view.state;
    const { from } = doc.line(Math.min(line, doc.lines));
    this.view.dispatch({
      selection: { anchor: from },
      effects: EditorView.scrollIntoView(from, { y: 'center' }),
    });
    this.view.focus();
  }

  hideKeyboard(): void {
    this.view.contentDOM.blur();
  }

  /** For when the keyboard has taken the part of the screen where the cursor was. */
  revealCursor(): void {
    if (this.view.hasFocus || searchPanelOpen(this.view.state)) {
      this.view.dispatch({ scrollIntoView: true });
    }
  }

  destroy(): void {
    this.view.destroy();
  }

  private report({ transactions }: ViewUpdate): void {
    for (const transaction of transactions) {
      if (transaction.docChanged && !transaction.annotation(fromApp)) {
        const changes: TextChange[] = [];
        transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
          changes.push({ from, to, insert: inserted.toString() });
        });
        this.listener.onEdit(this.revision, changes);
      }
    }
    if (transactions.length > 0) {
      this.reportStatus();
    }
  }

  private reportStatus(): void {
    const { state } = this.view;
    const cursor = state.selection.main.head;
    const line = state.doc.lineAt(cursor);
    this.listener.onStatus({
      cursor,
      line: line.number,
      column: cursor - line.from + 1,
      lineCount: state.doc.lines,
      canUndo: commands.undoDepth(state) > 0,
      canRedo: commands.redoDepth(state) > 0,
      matches: countMatches(state),
    });
  }
}

function basics(): Extension {
  return [
    lineNumbers(),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    specialCharacters(),
    commands.history(),
    finding(),
    keymap.of([
      { key: 'Tab', run: indent, shift: commands.indentLess },
      ...commands.defaultKeymap,
      ...commands.historyKeymap,
    ]),
    EditorView.contentAttributes.of({
      'aria-label': 'File text',
      'autocapitalize': 'off',
      'autocomplete': 'off',
      'autocorrect': 'off',
      'spellcheck': 'false',
    }),
  ];
}

function rulesFor({ language, text, hasMixedLineEnds }: PageDocument): Extension {
  return [
    LANGUAGES[language](),
    indentUnit.of(indentOf(language, text)),
    matchingBrackets(text),
    exactLineEnds(hasMixedLineEnds),
  ];
}

function looksOf({ scheme, fontSize, wrap }: Appearance): Extension {
  return [editorTheme(scheme, fontSize), wrap ? wrapping() : []];
}

function insert(view: EditorView, text: string): void {
  view.dispatch(view.state.replaceSelection(text), {
    scrollIntoView: true,
    userEvent: 'input.type',
  });
}

function indent(view: EditorView): boolean {
  if (!view.state.selection.main.empty) {
    return commands.indentMore(view);
  }
  insert(view, view.state.facet(indentUnit));
  return true;
}
