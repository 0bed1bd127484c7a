import type { Atom } from 'jotai/vanilla';
import type { OutputTail } from './output-tail';
import type { OutputBlock } from './output-text';
import type { RunOutputs } from './run-outputs';
import { describeError } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { OutputText } from './output-text';

const REDRAW_MS = 150;
const NEWLINE = 0x0A;
const LONGEST_CUT_LINE_BYTES = 1024;

export type OutputView
  = | { kind: 'loading' }
    | { kind: 'unreadable'; message: string }
    | { kind: 'ready'; blocks: OutputBlock[]; droppedBytes: number };

/** A run's output as text. Nothing is read or decoded unless the atom has a subscriber. */
export function outputView(outputs: RunOutputs, runId: string): Atom<OutputView> {
  const view = atom<OutputView>({ kind: 'loading' });

  view.onMount = (show) => {
    const held = outputs.hold(runId, redrawSoon);
    let text = new OutputText();
    let readUpTo = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function draw(tail: OutputTail): void {
      if (tail.start > readUpTo) {
        text = new OutputText();
        text.append(fromFirstWholeLine(tail.since(tail.start)));
      } else {
        text.append(tail.since(readUpTo));
      }
      readUpTo = tail.end;
      show({ kind: 'ready', blocks: text.blocks, droppedBytes: tail.start });
    }

    function redraw(): void {
      timer = undefined;
      held.load().then(draw, error => show({ kind: 'unreadable', message: describeError(error) }));
    }

    function redrawSoon(): void {
      timer ??= setTimeout(redraw, REDRAW_MS);
    }

    redraw();
    return () => {
      clearTimeout(timer);
      held.release();
    };
  };
  return view;
}

/** A tail may begin in the middle of a character or an escape sequence. */
function fromFirstWholeLine(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(bytes.subarray(0, LONGEST_CUT_LINE_BYTES).indexOf(NEWLINE) + 1);
}
