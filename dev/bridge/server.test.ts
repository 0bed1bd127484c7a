import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startBridge } from './server';

const pageOrigin = 'http://localhost:8081';

async function start() {
  const bridge = await startBridge({ pageOrigin });
  onTestFinished(bridge.stop);
  return bridge.url;
}

const connect = (url, origin) => once(new WebSocket(url, { origin }), 'open');

describe('the preview’s bridge', () => {
  it('lets the preview in', async () => {
    await expect(connect(await start(), pageOrigin)).resolves.toEqual([]);
  });

  it('refuses another page', async () => {
    await expect(connect(await start(), 'http://localhost:9999')).rejects.toThrow('401');
  });

  it('refuses a wrong token', async () => {
    await expect(connect(`${await start()}0`, pageOrigin)).rejects.toThrow('401');
  });
});
