import { ApiClient } from '@shellhaul/sync/api-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newSubscriber } from '../../../../test/api/client';
import { MemoryServer } from '../../../../test/api/memory-server';
import { Session } from './session';

it('ends, and sends nothing, when another tab has paired a second account', async () => {
  const server = await new MemoryServer().listen();
  onTestFinished(() => server.stop());
  const [first, second] = [await newSubscriber(server), await newSubscriber(server)];
  await first.push([first.host()]);
  let cookie = first.token;
  const api = new ApiClient({ serverUrl: server.url, readToken: async () => cookie });
  const onEnd = vi.fn();
  const session = new Session(api, { kind: 'paired', ...first.account }, onEnd);
  await expect.poll(() => session.store.get(session.isLoaded)).toBe(true);

  cookie = second.token;
  await session.syncNow();

  expect(onEnd).toHaveBeenCalledOnce();
  expect(await second.pull()).toMatchObject({ records: [] });
});
