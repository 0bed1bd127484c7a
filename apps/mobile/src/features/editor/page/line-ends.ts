import type { Extension, StateCommand, Text } from '@codemirror/state';
import { EditorSelection, EditorState, Prec } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';

const CRLF = '\r\n';

/**
 * Left alone, CodeMirror takes every CR for a line break and hands it back as LF. Here only LF
 * breaks a line. Where line ends are mixed, a CRLF's CR is in the text, and the two act as one.
 */
export function exactLineEnds(isMixed: boolean): Extension {
  return [
    EditorState.lineSeparator.of('\n'),
    isMixed ? [] : EditorView.clipboardInputFilter.of(text => text.replaceAll(/\r\n?/g, '\n')),
    keepCursorOutOfCrlf(),
    Prec.high(keymap.of([
      { key: 'Enter', run: breakLine, shift: breakLine },
      { key: 'Backspace', run: deleteCrlf(-CRLF.length) },
      { key: 'Delete', run: deleteCrlf(0) },
    ])),
  ];
}

function hasCrlfAt(doc: Text, position: number): boolean {
  return position >= 0 && doc.sliceString(position, position + CRLF.length) === CRLF;
}

function keepCursorOutOfCrlf(): Extension {
  return EditorState.transactionFilter.of((transaction) => {
    const cursor = transaction.newSelection.main;
    const beforeCr = cursor.head - 1;
    if (!cursor.empty || !hasCrlfAt(transaction.newDoc, beforeCr)) {
      return transaction;
    }
    const isStepRight = !transaction.docChanged
      && !transaction.isUserEvent('select.pointer')
      && transaction.startState.selection.main.head === beforeCr;
    const selection = EditorSelection.cursor(isStepRight ? beforeCr + CRLF.length : beforeCr);
    return [transaction, { selection, sequential: true }];
  });
}

/** Ends the new line as this one ends. CodeMirror's own Enter would also trim nearby spaces. */
function breakLine({ state, dispatch }: Parameters<StateCommand>[0]): boolean {
  const { from, to } = state.selection.main;
  const line = state.doc.lineAt(from);
  const lineBreak = hasCrlfAt(state.doc, line.to - 1) ? CRLF : '\n';
  const indent = /^[ \t]*/.exec(state.sliceDoc(line.from, from))![0];
  const insert = lineBreak + indent;
  dispatch(state.update({
    changes: { from, to, insert },
    selection: EditorSelection.cursor(from + insert.length),
    scrollIntoView: true,
    userEvent: 'input',
  }));
  return true;
}

function deleteCrlf(offsetFromCursor: number): StateCommand {
  return ({ state, dispatch }) => {
    const cursor = state.selection.main;
    const from = cursor.head + offsetFromCursor;
    if (!cursor.empty || !hasCrlfAt(state.doc, from)) {
      return false;
    }
    const changes = { from, to: from + CRLF.length };
    dispatch(state.update({ changes, scrollIntoView: true, userEvent: 'delete' }));
    return true;
  };
}
