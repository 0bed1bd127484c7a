import type { PublicKey } from '@shellhaul/ssh/client';
import type { AccountOptions } from './account';
import type { Home, Owner } from './home';
import type { KeyFile, KeyType } from './key-files';
import type { Argv, Daemon } from './processes';
import { chmod, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { currentAccount, issueCode, prepareTestAccount, wantsTestAccount } from './account';
import { openHome } from './home';
import { makeKeyFile } from './key-files';
import { run, startDaemon } from './processes';

const HOSTNAME = '127.0.0.1';

export interface ServerOptions extends AccountOptions {
  hostKeyTypes?: KeyType[];
  /** Makes the home folder a filesystem of this size. Needs `accounts`. */
  diskBytes?: number;
}

export interface TestServer extends Home, Owner {
  hostname: string;
  port: number;
  username: string;
  /** Absent where the login takes no key. */
  privateKey?: string;
  /** The test account's, for login and sudo. */
  password: string;
  hostKeys: () => PublicKey[];
  /** A one-time code for a login that asks for one. */
  issueCode: () => Promise<string>;
  /** These two restart the server on the same port. Open connections stay. */
  changeHostKey: () => Promise<void>;
  addHostKey: (type: KeyType) => Promise<void>;
  /** OpenSSH's own client with its options, ending in the destination. `port` may be a relay's. */
  argv: (program: 'ssh' | 'sftp', options?: { port?: number; flags?: string[] }) => Argv;
  log: () => string;
  stop: () => Promise<void>;
}

/** What a kind of server needs to write its configuration. */
export interface Site {
  folder: string;
  home: Home;
  address: string;
  pidFile: string;
  hostKeyPaths: string[];
  authorizedKey: string;
}

export async function startTestServer(
  options: ServerOptions,
  configure: (site: Site) => Promise<Argv>,
): Promise<TestServer> {
  const { hostKeyTypes = ['ed25519'], login = 'key', diskBytes } = options;
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'shellhaul-server-')));
  await chmod(folder, 0o755);
  const homePath = join(folder, 'home');
  const knownHostsPath = join(folder, 'known_hosts');
  const { enter, ...account } = wantsTestAccount(options)
    ? await prepareTestAccount(folder, homePath, options)
    : currentAccount();
  const home = openHome(homePath, account);
  await home.mkdir('.', { mode: 0o755 });
  if (diskBytes) {
    const settings = `size=${diskBytes},mode=755,uid=${account.uid},gid=${account.gid}`;
    await run('mount', '-t', 'tmpfs', '-o', settings, 'tmpfs', homePath);
  }

  const userKey = await makeKeyFile(join(folder, 'user-key'), 'ed25519');
  const hostKeys = new Map<KeyType, KeyFile>();

  async function makeHostKeys(types: KeyType[]): Promise<void> {
    for (const type of types) {
      hostKeys.set(type, await makeKeyFile(join(folder, `host-key-${type}`), type));
    }
    const lines = [...hostKeys.values()].map(key => `* ${key.description.publicKey}\n`);
    await writeFile(knownHostsPath, lines.join(''));
  }

  async function launch(port: number): Promise<Daemon> {
    const site = {
      folder,
      home,
      address: `${HOSTNAME}:${port}`,
      pidFile: join(folder, 'pid'),
      hostKeyPaths: [...hostKeys.values()].map(key => key.path),
      authorizedKey: `${userKey.description.publicKey}\n`,
    };
    return startDaemon(enter(await configure(site)), site.pidFile);
  }

  await makeHostKeys(hostKeyTypes);
  const port = await getPort({ host: HOSTNAME });
  let daemon = await launch(port);

  async function restartWithNewKeys(types: KeyType[]): Promise<void> {
    await makeHostKeys(types);
    await daemon.stop();
    daemon = await launch(port);
  }

  return {
    ...home,
    ...account,
    hostname: HOSTNAME,
    port,
    privateKey: login.startsWith('key') ? userKey.privateKey : undefined,
    hostKeys: () => [...hostKeys.values()].map(key => key.description),
    issueCode: () => issueCode(folder),
    changeHostKey: () => restartWithNewKeys([...hostKeys.keys()]),
    addHostKey: type => restartWithNewKeys([type]),
    argv: (program, client = {}) => [
      program,
      ...['-F', 'none', '-i', userKey.path, `-oPort=${client.port ?? port}`],
      ...['-oBatchMode=yes', '-oIdentityAgent=none', `-oUserKnownHostsFile=${knownHostsPath}`],
      ...client.flags ?? [],
      `${account.username}@${HOSTNAME}`,
    ],
    log: () => daemon.log(),
    async stop() {
      await daemon.stop();
      if (diskBytes) {
        await run('umount', '--lazy', homePath);
      }
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
