import { describe, expect, it } from 'vitest';
import { FlightWindow } from './flight-window';

const REQUEST_BYTES = 8192;

/**
 * Downloads in simulated time over a link with one queue. `linkAt` gives the link at each moment.
 * Gives the share of the link that was used, and the longest wait in its queue, from `fromMs`.
 */
function simulate(linkAt, fromMs, toMs, { busyMsEachSecond = 0 } = {}) {
  const window = new FlightWindow();
  const inFlight = [];
  let now = 1;
  let freeAt = 0;
  let bytes = 0;
  let longestWaitMs = 0;

  while (now < toMs) {
    const { megabits, roundTripMs } = linkAt(now);
    while ((inFlight.length + 1) * REQUEST_BYTES <= window.bytes) {
      if (now > fromMs) {
        longestWaitMs = Math.max(longestWaitMs, freeAt - now);
      }
      freeAt = Math.max(freeAt, now) + REQUEST_BYTES / (megabits * 125);
      const sending = window.noteSending((inFlight.length + 1) * REQUEST_BYTES, now);
      inFlight.push({ sending, arrivesAt: freeAt + roundTripMs });
    }
    const { sending, arrivesAt } = inFlight.shift();
    now = Math.max(now, arrivesAt, Math.floor(arrivesAt / 1000) * 1000 + busyMsEachSecond);
    window.noteAnswer(sending, now);
    bytes += now > fromMs ? REQUEST_BYTES : 0;
  }
  return { used: bytes / (toMs - fromMs) / (linkAt(toMs).megabits * 125), longestWaitMs };
}

describe('the bound on bytes in flight', () => {
  it.each([
    { megabits: 3, roundTripMs: 80 },
    { megabits: 20, roundTripMs: 1 },
    { megabits: 20, roundTripMs: 250 },
    { megabits: 400, roundTripMs: 80 },
  ])('fills $megabits Mbit/s at $roundTripMs ms within a second', (link) => {
    expect(simulate(() => link, 1000, 3000).used).toBeGreaterThan(0.97);
  });

  it('keeps the queue short, for minutes on end', () => {
    const link = { megabits: 20, roundTripMs: 80 };

    expect(simulate(() => link, 2000, 120_000).longestWaitMs).toBeLessThan(35);
  });

  it('does not let the queue of a very slow link creep up', () => {
    const link = { megabits: 1, roundTripMs: 80 };

    expect(simulate(() => link, 10_000, 300_000).longestWaitMs).toBeLessThan(200);
  });

  it('does not take answers that piled up behind a busy thread for a faster link', () => {
    const link = { megabits: 20, roundTripMs: 80 };

    const { longestWaitMs } = simulate(() => link, 2000, 30_000, { busyMsEachSecond: 40 });

    expect(longestWaitMs).toBeLessThan(50);
  });

  it('shortens the queue again after the link slows down', () => {
    const linkAt = ms => ({ megabits: ms < 2000 ? 100 : 20, roundTripMs: 80 });

    expect(simulate(linkAt, 8000, 20_000).longestWaitMs).toBeLessThan(35);
  });

  it('fills the link again after it speeds up', () => {
    const linkAt = ms => ({ megabits: ms < 4000 ? 5 : 100, roundTripMs: 80 });

    expect(simulate(linkAt, 5000, 6000).used).toBeGreaterThan(0.97);
  });

  it('fills the link again after the route gets longer', () => {
    const linkAt = ms => ({ megabits: 20, roundTripMs: ms < 2000 ? 30 : 150 });

    expect(simulate(linkAt, 6000, 10_000).used).toBeGreaterThan(0.97);
  });
});
