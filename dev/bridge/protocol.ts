import type { ConnectOptions, SshClient, SshConnection } from '@shellhaul/ssh/client';
import type { DemoLogin } from '../sample-library';

/** An `AbortSignal` cannot cross the bridge, so a promise that settles on abort stands for it. */
export interface BridgedConnectOptions extends Omit<ConnectOptions, 'signal'> {
  untilAborted: () => Promise<void>;
}

/** What the dev process offers the preview. */
export interface BridgeApi extends Omit<SshClient, 'connect'> {
  connect: (options: BridgedConnectOptions) => Promise<BridgedConnection>;
  demoLogin: () => Promise<DemoLogin | undefined>;
}

export interface BridgedConnection extends Omit<SshConnection, 'jump'> {
  jump: BridgeApi['connect'];
}

type Method = (...args: unknown[]) => unknown;

/** A plain copy of `source`, with each of its methods passed through `wrap`. */
export function mapMethods<Source extends object>(
  source: Source,
  wrap: (method: Method) => Method,
): Source {
  const entries = Object.entries(source)
    .map(([name, value]) => [name, typeof value === 'function' ? wrap(value) : value]);
  return Object.fromEntries(entries);
}
