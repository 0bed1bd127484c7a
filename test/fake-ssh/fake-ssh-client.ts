import type { ChannelEnd, ChannelListener, CloseReason, ConnectOptions, PublicKey, SshClient, SshConnection, TerminalSize } from '@shellhaul/ssh/client';
import type { FakeHostOptions } from './fake-host';
import { connectionLost, Lifespan } from '@shellhaul/ssh/ssh2/lifespan';
import { socketFailure } from '@shellhaul/ssh/ssh2/socket';
import { cancelled, FakeHost } from './fake-host';
import { unlockFakeKey } from './fake-keys';
import { FakeProcess } from './fake-process';
import { openFakeSftp } from './fake-sftp';

type Link = Lifespan<CloseReason>;

export interface FakeSshClient extends SshClient {
  addHost: (options?: FakeHostOptions) => FakeHost;
}

/** Hosts in memory. It sets no timer, so it also works under fake timers. */
export function createFakeSshClient(): FakeSshClient {
  const hosts: FakeHost[] = [];
  const keys = new Map<string, PublicKey>();
  let keysUnlocked = 0;

  function findHost(address: ConnectOptions): FakeHost {
    const named = hosts.filter(({ hostname }) => hostname === address.hostname);
    const host = named.find(({ port }) => port === address.port);
    if (!host) {
      throw socketFailure(named.length > 0 ? 'refused' : 'unknown-name', address);
    }
    if (!host.isReachable) {
      throw socketFailure('unreachable', address);
    }
    return host;
  }

  async function connect(options: ConnectOptions, outer?: Link): Promise<SshConnection> {
    const host = findHost(options);
    if (options.signal?.aborted) {
      throw cancelled();
    }
    await new Promise((resolve, reject) => {
      options.signal?.addEventListener('abort', () => reject(cancelled()));
      host.admit(options, keys).then(resolve, reject);
    });
    const link: Link = new Lifespan(options.onClose);
    host.connections.add(link);
    link.onEnd(() => host.connections.delete(link));
    outer?.onEnd(() => link.end('dropped'));
    return openConnection(host, link, next => connect(next, link));
  }

  return {
    addHost(options = {}) {
      const host = new FakeHost(options);
      hosts.push(host);
      return host;
    },
    connect: options => connect(options),
    async unlockKey(privateKey, passphrase) {
      const publicKey = unlockFakeKey(privateKey, passphrase);
      keysUnlocked += 1;
      const handle = `key-${keysUnlocked}`;
      keys.set(handle, publicKey);
      return { ...publicKey, handle, comment: '' };
    },
    async forgetKey(handle) {
      keys.delete(handle);
    },
  };
}

function openConnection(host: FakeHost, link: Link, jump: SshConnection['jump']): SshConnection {
  function requireOpen(): void {
    if (link.ended) {
      throw connectionLost();
    }
  }

  function startProcess(listener: ChannelListener, terminal?: TerminalSize): FakeProcess {
    requireOpen();
    const life = new Lifespan<ChannelEnd>(end => listener.onClose(end));
    link.onEnd(() => life.end({ kind: 'connection-lost' }));
    return new FakeProcess(life, listener, terminal);
  }

  return {
    async shell(size, listener) {
      const shell = startProcess(listener, size);
      void host.runShell(shell);
      return shell.channel;
    },
    async exec(command, listener, terminal) {
      const process = startProcess(listener, terminal);
      void host.runCommand(process, command);
      return process.channel;
    },
    async sftp(onClose) {
      requireOpen();
      const life = new Lifespan(() => onClose());
      link.onEnd(() => life.end());
      return openFakeSftp(host.disk, life);
    },
    async jump(options) {
      requireOpen();
      return jump(options);
    },
    probe: async () => requireOpen(),
    close: () => link.end('closed-by-us'),
  };
}
