import { atom, createStore } from 'jotai/vanilla';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { paced } from './paced-atom';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function watched() {
  const store = createStore();
  const source = atom({ count: 0 });
  const shown = paced(store, source);
  const read = () => store.get(shown).count;
  const seen = [];
  const stop = store.sub(shown, () => seen.push(read()));
  const change = (...counts) => counts.forEach(count => store.set(source, { count }));
  return { seen, read, stop, change };
}

it('shows only the first of a burst of changes at once', () => {
  const { seen, change } = watched();

  change(1, 2, 3);

  expect(seen).toEqual([1]);
});

it('shows the last of the burst after a pause', () => {
  const { seen, change } = watched();
  change(1, 2, 3);

  vi.runAllTimers();

  expect(seen).toEqual([1, 3]);
});

it('is never behind while nothing watches it', () => {
  const { read, stop, change } = watched();
  change(1, 2);
  stop();

  change(3);

  expect(read()).toBe(3);
});
