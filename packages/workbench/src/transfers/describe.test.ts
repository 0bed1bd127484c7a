import { describe, expect, it } from 'vitest';
import { describeVerdicts, paceOf, statusOf } from './describe';

const totals = { files: 1, doneFiles: 0, bytes: 64e6, doneBytes: 12e6, failed: 0, skipped: 0 };

function movingAt(bytesPerSecond) {
  return { state: 'active', totals, activity: { kind: 'moving', bytesPerSecond } };
}

describe('a transfer in words', () => {
  it.each([
    [2.5e6, '2.5 MB/s · 21 s left'],
    [100_000, '100 kB/s · 9 min left'],
    [10_000, '10 kB/s · 1 h 27 min left'],
    [0, 'Stalled'],
  ])('at %s bytes a second reads "%s"', (bytesPerSecond, pace) => {
    expect(paceOf(movingAt(bytesPerSecond))).toBe(pace);
  });

  it('does not hide behind "Done" that something was skipped', () => {
    const transfer = { state: 'done', totals: { ...totals, files: 1200, skipped: 2 } };

    expect(statusOf(transfer)).toBe('Done · 1,200 files · 64 MB · 2 skipped');
  });

  it('puts a difference first after Verify', () => {
    expect(describeVerdicts({ same: 2, different: 1, unchecked: 0 }))
      .toBe('1 file differs from the host’s. 2 match.');
  });
});
