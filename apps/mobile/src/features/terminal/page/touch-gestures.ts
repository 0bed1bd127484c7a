import type { Terminal } from '@xterm/xterm';
import { TouchScroll } from './touch-scroll';
import { TouchSelection } from './touch-selection';

const LONG_PRESS_MS = 450;
const SLOP_PIXELS = 8;

/**
 * A drag scrolls and a long press selects. A tap is left to the browser, whose mouse events make
 * xterm raise the keyboard and tell a program of the click. Returns what stops a gliding scroll.
 */
export function addTouchGestures(terminal: Terminal): () => void {
  const element = terminal.element!;
  const screen = element.querySelector('.xterm-screen')!;
  const scroll = new TouchScroll(terminal, screen);
  const selection = new TouchSelection(terminal, screen);
  let gesture: 'tap' | 'scroll' | 'select' = 'tap';
  let finger: PointerEvent | undefined;
  let longPress: ReturnType<typeof setTimeout> | undefined;

  element.addEventListener('pointerdown', (event) => {
    if (event.pointerType === 'mouse' || !event.isPrimary) {
      return;
    }
    // Rows are redrawn under the finger, and would take its events with them.
    element.setPointerCapture(event.pointerId);
    finger = event;
    gesture = 'tap';
    scroll.begin(event);
    longPress = setTimeout(() => {
      gesture = 'select';
      selection.selectWord(event);
    }, LONG_PRESS_MS);
  });

  element.addEventListener('pointermove', (event) => {
    if (event.pointerId !== finger?.pointerId) {
      return;
    }
    const distance = Math.hypot(event.clientX - finger.clientX, event.clientY - finger.clientY);
    if (gesture === 'tap' && distance > SLOP_PIXELS) {
      clearTimeout(longPress);
      gesture = terminal.getSelection().trim() === '' ? 'scroll' : 'select';
      if (gesture === 'select') {
        selection.grabNearerEnd(finger);
      }
    }
    if (gesture === 'scroll') {
      scroll.move(event);
    } else if (gesture === 'select') {
      selection.extendTo(event);
    }
  });

  function lift(event: PointerEvent): void {
    if (event.pointerId !== finger?.pointerId) {
      return;
    }
    finger = undefined;
    clearTimeout(longPress);
    if (gesture === 'scroll') {
      scroll.release(event);
    } else if (gesture === 'tap') {
      terminal.clearSelection();
    }
  }
  element.addEventListener('pointerup', lift);
  element.addEventListener('pointercancel', lift);

  element.addEventListener('touchend', (event) => {
    if (gesture !== 'tap' && event.cancelable) {
      event.preventDefault();
    }
  });

  // Android sends a long press as a right click too, on which xterm fills its hidden field.
  element.addEventListener('contextmenu', (event) => {
    event.preventDefault();
    event.stopImmediatePropagation();
  }, true);

  return () => scroll.stop();
}
