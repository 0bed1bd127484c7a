import type { ListeningServer } from '../client';
import { MemoryServer } from '../memory-server';
import { startRealServer } from '../real-server';

type Start = (options?: { now?: () => Date }) => Promise<ListeningServer>;

/** Each test of the contract runs against both, so that the stand-in can be trusted. */
export const BOTH_SERVERS: [string, Start][] = [
  ['the real server', options => startRealServer(options)],
  ['the in-memory server', options => new MemoryServer(options).listen()],
];
