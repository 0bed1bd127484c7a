import { randomBytes } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { readAhead } from './read-ahead';

const file = randomBytes(600_000);

function open() {
  const reader = { read: vi.fn((offset, length) => file.subarray(offset, offset + length)) };
  return { reader, read: readAhead(reader, file.length) };
}

it('serves neighbouring pieces from one read', () => {
  const { reader, read } = open();

  read(0, 32_000);
  read(32_000, 32_000);

  expect(reader.read).toHaveBeenCalledOnce();
});

it('gives the right bytes in any order, across blocks and at the end', () => {
  const { read } = open();

  for (const offset of [0, 255_990, 100, 599_990, 256_000]) {
    expect(read(offset, 20)).toEqual(file.subarray(offset, offset + 20));
  }
});
