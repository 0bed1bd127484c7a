import type { ChannelListener, ConnectOptions, SshClient, SshConnection } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';
import type { BridgeApi } from './protocol';
import { newWebSocketRpcSession } from 'capnweb';
import { mapMethods } from './protocol';

/** capnweb's calls return proxies of its own, and the app expects true promises. */
function localize<Remote extends object>(remote: Remote): Remote {
  return mapMethods(remote, method => async (...args) => method(...args));
}

/** capnweb delivers bytes as a Buffer wherever there is a global one. */
function withPlainBytes(sftp: Sftp): Sftp {
  return { ...sftp, read: async (...args) => new Uint8Array(await sftp.read(...args)) };
}

/** A listener may have other fields, which cannot cross. */
function callbacksOf({ onData, onClose }: ChannelListener): ChannelListener {
  return { onData, onClose };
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
    shell: async (size, listener) => localize(await remote.shell(size, callbacksOf(listener))),
    exec: async (command, listener, terminal) =>
      localize(await remote.exec(command, callbacksOf(listener), terminal)),
    sftp: async onClose => withPlainBytes(localize(await remote.sftp(onClose))),
    jump: next => open(remote.jump, next),
  };
}

interface BridgeClient extends Pick<BridgeApi, 'demoLogin'> {
  ssh: SshClient;
}

/** The page's end of the bridge. */
export function connectBridge(socket: WebSocket): BridgeClient {
  const bridge = newWebSocketRpcSession(socket) as unknown as BridgeApi;
  return {
    ssh: {
      connect: options => open(each => bridge.connect(each), options),
      unlockKey: async (privateKey, passphrase) => bridge.unlockKey(privateKey, passphrase),
      forgetKey: async handle => bridge.forgetKey(handle),
    },
    demoLogin: async () => bridge.demoLogin(),
  };
}
