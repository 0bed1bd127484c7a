import type { Terminal } from '@xterm/xterm';

/** The key code of every key of an Android keyboard, and of any input method. */
const INPUT_METHOD_KEY_CODE = 229;
const BACKSPACE = '\x7F';

/**
 * Takes over from xterm what input methods type. Android keyboards edit a word in place, and some
 * do so even with prediction off. xterm holds such a word back, and can then send it twice. Here
 * each change to the hidden field is sent at once, as the keys that make that change.
 *
 * Returns a function that has the keyboard forget its word, for when the cursor has moved on.
 */
export function takeOverSoftKeyboard(terminal: Terminal): () => void {
  const field = terminal.textarea!;
  let sent = '';

  field.setAttribute('autocomplete', 'off');
  field.setAttribute('writingsuggestions', 'false');

  function forgetWord(): void {
    sent = '';
    field.value = '';
  }

  function sendChange(event: Event): void {
    event.stopPropagation();
    const keys = keysBetween(sent, field.value);
    sent = field.value;
    if (keys !== '') {
      terminal.input(keys);
    }
    if (keys.includes('\r')) {
      forgetWord();
    }
  }

  // Capturing on the field's parent comes before xterm's listeners on the field.
  const parent = field.parentElement!;
  for (const type of ['compositionstart', 'compositionupdate', 'compositionend', 'input']) {
    parent.addEventListener(type, sendChange, true);
  }
  parent.addEventListener('keydown', (event) => {
    if (event.keyCode === INPUT_METHOD_KEY_CODE) {
      event.stopPropagation();
    }
  }, true);

  field.addEventListener('blur', forgetWord);
  terminal.onKey(({ domEvent }) => {
    // xterm has sent this key, so it must not reach the field as well.
    domEvent.preventDefault();
    forgetWord();
  });
  return forgetWord;
}

function keysBetween(before: string, after: string): string {
  const old = [...before];
  const next = [...after];
  let shared = 0;
  while (shared < old.length && old[shared] === next[shared]) {
    shared += 1;
  }
  const typed = next.slice(shared).join('').replaceAll('\n', '\r');
  return BACKSPACE.repeat(old.length - shared) + typed;
}
