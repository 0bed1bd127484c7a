import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { longPoll } from './long-poll';

let subscribers;
let client;
beforeEach(() => {
  vi.useFakeTimers();
  subscribers = new Set();
  client = new AbortController();
});
afterEach(() => vi.useRealTimers());

function poll(read) {
  function subscribe(_userId, wake) {
    subscribers.add(wake);
    return () => subscribers.delete(wake);
  }
  return longPoll({
    changes: { isStopped: false, subscribe },
    userId: 'ada',
    signal: client.signal,
    read,
    isNews: result => result === 'news',
  });
}

it('gives up after ten seconds', async () => {
  const answered = vi.fn();
  poll(async () => 'nothing').then(answered);

  await vi.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith('nothing');
});

it('reads again when a change came during a read', async () => {
  const read = vi.fn().mockResolvedValue('news').mockImplementationOnce(async () => {
    subscribers.forEach(wake => wake());
    return 'nothing';
  });

  expect(await poll(read)).toBe('news');
});

it('leaves nothing behind when the client goes away', async () => {
  const answer = poll(async () => 'nothing');

  client.abort();
  await answer;

  expect([subscribers.size, vi.getTimerCount()]).toEqual([0, 0]);
});
