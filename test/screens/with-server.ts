import { afterEach, jest } from '@jest/globals';
import { AxiosHeaders } from 'axios';
import { MemoryServer } from '../api/memory-server';
import { launchApp } from './render-app';

export const EMAIL = 'ada@shellhaul.test';
const SERVER_URL = 'https://sync.shellhaul.test';

afterEach(() => void jest.restoreAllMocks());

type AppWithServer = Awaited<ReturnType<typeof launchApp>> & {
  server: MemoryServer;
  signIn: () => Promise<void>;
};

/** A new phone whose requests go to a server in memory. `answers` adds routes, by their path. */
export async function launchWithServer(
  answers: Record<string, object> = {},
): Promise<AppWithServer> {
  const server = new MemoryServer();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init = {}) => {
    const url = input as string;
    const added = answers[new URL(url).pathname];
    if (added) {
      return Response.json(added);
    }
    const headers = new AxiosHeaders(init.headers as Record<string, string>);
    const request = { url, method: init.method, headers, data: init.body, signal: init.signal! };
    const { status, data } = await server.adapter(request);
    return new Response(data as string || null, { status });
  });

  const app = await launchApp({ defaultServerUrl: SERVER_URL });
  const address = { serverUrl: SERVER_URL, email: EMAIL };
  const signIn = async (): Promise<void> =>
    app.workbench.account.signIn(address, await server.issueCode(EMAIL));
  return { ...app, server, signIn };
}
