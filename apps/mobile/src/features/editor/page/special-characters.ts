import type { Extension } from '@codemirror/state';
import { highlightSpecialChars } from '@codemirror/view';

const FIRST_PRINTABLE = 0x20;
const CARET_OFFSET = 0x40;

/** Shows what cannot be seen, as vim does: `^M`, `<200b>`. Not every font has pictures for them. */
export function specialCharacters(): Extension {
  return highlightSpecialChars({
    render: (code) => {
      const mark = document.createElement('span');
      mark.className = 'cm-specialChar';
      mark.textContent = code < FIRST_PRINTABLE
        ? `^${String.fromCharCode(code + CARET_OFFSET)}`
        : `<${code.toString(16)}>`;
      return mark;
    },
  });
}
