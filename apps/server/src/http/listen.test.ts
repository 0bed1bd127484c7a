import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { listen } from './listen';

it('stops without waiting for a connection that was never used', async () => {
  const listener = await listen((_request, response) => response.end(), '127.0.0.1', 0);
  const unused = connect(Number(new URL(listener.url).port), '127.0.0.1');
  await once(unused, 'connect');
  // Once this is answered, the server has accepted the earlier connection too.
  await fetch(listener.url);
  // The grace period, which would end it anyway, never runs out.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  await expect(listener.close()).resolves.toBeUndefined();
});
