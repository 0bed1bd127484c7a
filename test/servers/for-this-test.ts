import { onTestFinished } from 'vitest';

/** Stops a server or relay when the current test ends. */
export async function forThisTest<Server extends { stop: () => Promise<void> }>(
  starting: Promise<Server>,
): Promise<Server> {
  const server = await starting;
  onTestFinished(() => server.stop());
  return server;
}
