import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { printWhenServed } from './banner';

it('prints the banner only once the address answers', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');

  const printing = printWhenServed([`http://127.0.0.1:${server.address().port}`], 'Ready');
  const [firstRequest] = await once(server, 'request');
  firstRequest.socket.destroy();
  const [, secondResponse] = await once(server, 'request');
  expect(log).not.toHaveBeenCalledWith('Ready');

  secondResponse.end();
  await printing;
  expect(log).toHaveBeenCalledWith('Ready');
});
