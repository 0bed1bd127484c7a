import type { ConnectOptions, SshClient, SshConnection } from '@shellhaul/ssh/client';
import type { BridgeApi } from '../bridge/protocol';
import { newWebSocketRpcSession } from 'capnweb';
import { mapMethods } from '../bridge/protocol';

/** capnweb's calls return proxies of its own, and the app expects true promises. */
function localize<Remote extends object>(remote: Remote): Remote {
  return mapMethods(remote, method => async (...args) => method(...args));
}

async function open(
  connect: BridgeApi['connect'],
  { signal, ...options }: ConnectOptions,
): Promise<SshConnection> {
  const aborted = new Promise<void>((resolve) => {
    signal?.addEventListener('abort', () => resolve());
  });
  const remote = localize(await connect({ ...options, untilAborted: () => aborted }));
  return {
    ...remote,
    shell: async (...args) => localize(await remote.shell(...args)),
    exec: async (...args) => localize(await remote.exec(...args)),
    sftp: async onClose => localize(await remote.sftp(onClose)),
    jump: next => open(remote.jump, next),
  };
}

export function connectBridge(url: string): { ssh: SshClient } & Pick<BridgeApi, 'demoLogin'> {
  const bridge = newWebSocketRpcSession(url) as unknown as BridgeApi;
  return {
    ssh: {
      connect: options => open(each => bridge.connect(each), options),
      unlockKey: async (privateKey, passphrase) => bridge.unlockKey(privateKey, passphrase),
      forgetKey: async handle => bridge.forgetKey(handle),
    },
    demoLogin: async () => bridge.demoLogin(),
  };
}
