import type { Extension, Range } from '@codemirror/state';
import type { DecorationSet } from '@codemirror/view';
import { Decoration, EditorView } from '@codemirror/view';

/** A deeper indent would leave a phone no room for the text. */
const INDENT = /^ {1,12}/;

/** Wraps long lines, and keeps the rest of each under its start, so that nesting still shows. */
export function wrapping(): Extension {
  return [EditorView.lineWrapping, EditorView.decorations.of(hangingIndents)];
}

function hangingIndents({ state, viewport }: EditorView): DecorationSet {
  const indents: Range<Decoration>[] = [];
  const last = state.doc.lineAt(viewport.to).number;
  for (let number = state.doc.lineAt(viewport.from).number; number <= last; number++) {
    const line = state.doc.line(number);
    const width = INDENT.exec(line.text)?.[0].length;
    if (width) {
      const style = `border-left: ${width}ch solid transparent; text-indent: -${width}ch`;
      indents.push(Decoration.line({ attributes: { style } }).range(line.from));
    }
  }
  return Decoration.set(indents);
}
