import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TAIL_BYTES } from '../run-limits';
import { OutputTail } from './output-tail';

describe('an output tail', () => {
  it('is the last 256 KB, however the output was divided', () => {
    fc.assert(fc.property(fc.array(fc.nat(400_000), { maxLength: 8 }), (lengths) => {
      const chunks = lengths.map(length => randomBytes(length));
      const tail = new OutputTail();

      chunks.forEach(chunk => tail.append(chunk));

      expect(Buffer.concat(chunks).subarray(-TAIL_BYTES).equals(tail.since(0))).toBe(true);
    }));
  });

  it('joins nothing across a part that the host skipped', () => {
    const tail = new OutputTail();
    tail.append(Uint8Array.of(1, 2));

    tail.append(Uint8Array.of(9), 500);

    expect([tail.start, tail.since(0)]).toEqual([500, Uint8Array.of(9)]);
  });
});
