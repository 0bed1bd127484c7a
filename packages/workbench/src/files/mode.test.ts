import { expect, it } from 'vitest';
import { bitState, commonBits, parseOctal, showMode } from './mode';

it.each([
  [0o644, 'rw-r--r--'],
  [0o4755, 'rwsr-xr-x'],
  [0o2640, 'rw-r-S---'],
  [0o1777, 'rwxrwxrwt'],
])('shows mode %i as %s', (mode, letters) => {
  expect(showMode(mode)).toBe(letters);
});

it.each(['', '64', '648', '07777', 'rwx'])('reads no mode from %j', (text) => {
  expect(parseOctal(text)).toBeUndefined();
});

it('calls a bit mixed where the files disagree', () => {
  const common = commonBits([0o644, 0o755]);

  expect([0o400, 0o100, 0o002].map(bit => bitState(common, bit))).toEqual([true, 'mixed', false]);
});
