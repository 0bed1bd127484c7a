import type { ConnectOptions, SshConnection } from '@shellhaul/ssh/client';
import type { DemoLogin } from '../sample-library';
import type { BridgeApi, BridgedConnection, BridgedConnectOptions } from './protocol';
import { createNodeSshClient } from '../node-ssh';
import { mapMethods } from './protocol';

/** capnweb drops a callback when the call that brought it returns, unless it is duplicated. */
function keep<Callback>(callback: Callback): Callback {
  const stub = (callback as { dup: () => (...args: unknown[]) => unknown }).dup();
  // A stub takes even `.bind` for a remote call, so the client gets a true function.
  return ((...args: unknown[]) => stub(...args)) as Callback;
}

/** The real SSH client for one page. Its connections end with it, as they do with an app. */
export function createSession(pageClosed: AbortSignal, demoLogin?: DemoLogin): BridgeApi {
  const ssh = createNodeSshClient();

  async function open(
    connect: (options: ConnectOptions) => Promise<SshConnection>,
    bridged: BridgedConnectOptions,
  ): Promise<BridgedConnection> {
    const { untilAborted, ...options } = mapMethods(bridged, keep);
    const login = new AbortController();
    void Promise.allSettled([untilAborted()]).then(() => login.abort());

    const connection = await connect({ ...options, signal: login.signal });
    pageClosed.addEventListener('abort', () => connection.close());
    return {
      shell: (size, listener) => connection.shell(size, mapMethods(listener, keep)),
      exec: (command, listener, terminal) =>
        connection.exec(command, mapMethods(listener, keep), terminal),
      sftp: onClose => connection.sftp(keep(onClose)),
      jump: next => open(each => connection.jump(each), next),
      probe: timeoutMs => connection.probe(timeoutMs),
      close: () => connection.close(),
    };
  }

  return {
    connect: options => open(each => ssh.connect(each), options),
    unlockKey: (privateKey, passphrase) => ssh.unlockKey(privateKey, passphrase),
    forgetKey: handle => ssh.forgetKey(handle),
    demoLogin: async () => demoLogin,
  };
}
