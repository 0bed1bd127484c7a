import type { PublicKey } from '@shellhaul/ssh/client';
import type { AddressInfo, Socket } from 'node:net';
import type { AuthContext, Connection, ParsedKey } from 'ssh2';
import type { DemoCredentials } from './credentials';
import { hash, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { describePublicKey } from '@shellhaul/ssh/ssh2/public-key';
import ssh2 from 'ssh2';
import { loadCredentials } from './credentials';
import { furnishHome } from './sample-home';
import { serveSession } from './session';

export interface DemoHostOptions {
  /** Keeps the credentials, the host key and the home folder from one start to the next. */
  folder: string;
  hostname: string;
  /** 0 takes any free port. */
  port: number;
}

export interface DemoHost {
  hostname: string;
  port: number;
  username: string;
  password: string;
  privateKey: string;
  hostKey: PublicKey;
  home: string;
  stop: () => Promise<void>;
}

/** An SSH server for a machine with no sshd. It is no sandbox: commands run as the developer. */
export async function startDemoHost(options: DemoHostOptions): Promise<DemoHost> {
  const { folder, hostname } = options;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const home = join(await realpath(folder), 'home');
  await furnishHome(home);
  const credentials = await loadCredentials(folder);
  const { hostPrivateKey, ...login } = credentials;

  const ssh = new ssh2.Server({ hostKeys: [hostPrivateKey] });
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    ssh.injectSocket(socket);
  });
  await once(listener.listen(options.port, hostname), 'listening');
  const { port } = listener.address() as AddressInfo;

  ssh.on('connection', (client) => {
    // A phone that drops its link is routine.
    client.on('error', () => client.end());
    client.on('authentication', attempt => authenticate(attempt, credentials));
    client.on('session', accept => serveSession(accept(), home));
    forwardOnlyTo(client, hostname, port);
  });

  return {
    ...login,
    hostname,
    port,
    home,
    hostKey: await describePublicKey(parseKey(hostPrivateKey).getPublicSSH()),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(listener.close(), 'close');
    },
  };
}

function parseKey(privateKey: string): ParsedKey {
  return ssh2.utils.parseKey(privateKey) as ParsedKey;
}

function authenticate(attempt: AuthContext, credentials: DemoCredentials): void {
  if (attempt.username === credentials.username && isProven(attempt, credentials)) {
    attempt.accept();
  } else {
    attempt.reject(['publickey', 'password']);
  }
}

function isProven(attempt: AuthContext, { password, privateKey }: DemoCredentials): boolean {
  if (attempt.method === 'password') {
    const digest = (text: string): Uint8Array => hash('sha256', text, 'buffer');
    return timingSafeEqual(digest(attempt.password), digest(password));
  }
  const key = parseKey(privateKey);
  if (attempt.method !== 'publickey' || !attempt.key.data.equals(key.getPublicSSH())) {
    return false;
  }
  // With no signature the client only asks whether the key would do, and accepting says so.
  const { signature, blob = '' } = attempt;
  return !signature || key.verify(blob, signature) === true;
}

/** The demo host can be its own jump host, and leads nowhere else. */
function forwardOnlyTo(client: Connection, host: string, port: number): void {
  client.on('tcpip', (accept, reject, { destIP, destPort }) => {
    if (destIP !== host || destPort !== port) {
      reject();
      return;
    }
    const tunnel = accept();
    const socket = connect({ host, port, noDelay: true });
    socket.on('error', () => tunnel.close());
    tunnel.pipe(socket).pipe(tunnel);
  });
}
