import type { Extension } from '@codemirror/state';
import { bracketMatching } from '@codemirror/language';

const VERY_LONG_LINE = /^.{20000}/m;

/** At each key, CodeMirror looks for a bracket's partner to the end of its line, however far. */
export function matchingBrackets(text: string): Extension {
  return VERY_LONG_LINE.test(text) ? [] : bracketMatching();
}
