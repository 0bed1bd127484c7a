import { createStore } from 'jotai/vanilla';
import { describe, expect, it } from 'vitest';
import { ModeTracker } from './modes';
import { TerminalInput } from './terminal-input';

const BRACKETED_PASTE_ON = '\x1B[?2004h';

/** The output arrives a byte at a time, so that every sequence in it is split. */
function inputAfter(output = '') {
  const modes = new ModeTracker();
  for (const byte of new TextEncoder().encode(output)) {
    modes.read(Uint8Array.of(byte));
  }
  const sent = [];
  return { input: new TerminalInput(createStore(), modes, text => sent.push(text)), sent };
}

describe('the key row', () => {
  it.each([
    ['ctrl', 'c', '\x03'],
    ['ctrl', 'C', '\x03'],
    ['ctrl', '[', '\x1B'],
    ['ctrl', ' ', '\x00'],
    ['ctrl', 'é', 'é'],
    ['alt', 'b', '\x1Bb'],
  ])('holds %s for the next “%s” only', (modifier, key, expected) => {
    const { input, sent } = inputAfter();

    input.toggle(modifier);
    input.type(key);
    input.type(key);

    expect(sent).toEqual([expected, key]);
  });

  it('keeps Ctrl held across a report from the terminal', () => {
    const { input, sent } = inputAfter();

    input.toggle('ctrl');
    input.type('\x1B[I');
    input.type('b');

    expect(sent).toEqual(['\x1B[I', '\x02']);
  });

  it.each([
    ['at first', '', '\x1B[A'],
    ['in application mode', '\x1B[?1049;1h', '\x1BOA'],
    ['after application mode', '\x1B[?1h\x1B[?1l', '\x1B[A'],
    ['after a full reset', '\x1B[?1h\x1Bc', '\x1B[A'],
    ['in a mode with a like number', '\x1B[?12h', '\x1B[A'],
  ])('sends the right arrow %s', (_when, output, expected) => {
    const { input, sent } = inputAfter(output);

    input.press('Up');

    expect(sent).toEqual([expected]);
  });

  it.each([
    ['Home', '\x1B[H'],
    ['PgDn', '\x1B[6~'],
    ['F1', '\x1BOP'],
    ['F10', '\x1B[21~'],
  ])('sends %s as xterm does', (key, expected) => {
    const { input, sent } = inputAfter();

    input.press(key);

    expect(sent).toEqual([expected]);
  });

  it.each([
    ['Left', '\x1B[1;5D'],
    ['PgUp', '\x1B[5;5~'],
  ])('sends Ctrl with %s', (key, expected) => {
    const { input, sent } = inputAfter();

    input.toggle('ctrl');
    input.press(key);

    expect(sent).toEqual([expected]);
  });
});

describe('a paste', () => {
  it('cannot close its own brackets', () => {
    const { input, sent } = inputAfter(BRACKETED_PASTE_ON);

    input.paste('one\x1B[201~\r\ntwo');

    expect(sent).toEqual(['\x1B[200~one[201~\rtwo\x1B[201~']);
  });

  it('would run its lines only where there are no brackets', () => {
    expect(inputAfter().input.wouldRunOnPaste('ls\n')).toBe(true);
    expect(inputAfter(BRACKETED_PASTE_ON).input.wouldRunOnPaste('ls\n')).toBe(false);
  });
});

describe('a reviewed command', () => {
  it('ends in one Enter', () => {
    const { input, sent } = inputAfter();

    input.enterCommand('uptime\n\n');

    expect(sent).toEqual(['uptime\r']);
  });

  it.each([
    ['control character', 'echo \x03'],
    ['so long a line', `echo ${'x'.repeat(5000)}`],
  ])('is refused rather than changed: %s', (reason, text) => {
    const { input, sent } = inputAfter();

    expect(() => input.enterCommand(text)).toThrow(reason);
    expect(sent).toEqual([]);
  });
});
