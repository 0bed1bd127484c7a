import type { HostData } from '@shellhaul/model/host';
import type { HostConnection } from '@shellhaul/workbench/connections/host-connection';
import type { Prompt, PromptKind } from '@shellhaul/workbench/connections/prompts';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { findRoute } from '@shellhaul/workbench/connections/route';

/** How to log in to a test server. With both a key and a password, the key is used. */
export interface ServerLogin {
  hostname: string;
  port: number;
  username: string;
  privateKey?: string;
  password?: string;
}

/** Key ids by private key, since a phone refuses the same key twice. */
const importedKeys = new WeakMap<Workbench['services'], Map<string, Promise<string>>>();

function importOnce(workbench: Workbench, privateKey: string): Promise<string> {
  const ids = importedKeys.get(workbench.services) ?? new Map<string, Promise<string>>();
  const id = ids.get(privateKey) ?? workbench.keys.import({ privateKey }).then(key => key.id);
  importedKeys.set(workbench.services, ids.set(privateKey, id));
  return id;
}

/** Saves `server` as a host, with its key. Its host key is unknown and no password is kept. */
export async function saveHost(
  workbench: Workbench,
  server: ServerLogin,
  fields: Partial<HostData> = {},
): Promise<string> {
  const { hostname, port, username, privateKey } = server;
  const usesKey = privateKey !== undefined && fields.authMethod !== 'password';
  const login: Pick<HostData, 'authMethod' | 'keyId'> = usesKey
    ? { authMethod: 'key', keyId: await importOnce(workbench, privateKey) }
    : { authMethod: 'password' };
  const data = { label: 'web-1', hostname, port, username, tags: [], ...login, ...fields };
  return workbench.library.save('host', data);
}

/**
 * Saves `server` as a host that connects with no help from the test: its password is kept, and its
 * host key is accepted when this workbench first meets it. Resolves to the host's id.
 */
export async function addHost(
  workbench: Workbench,
  server: ServerLogin,
  fields: Partial<HostData> = {},
): Promise<string> {
  const { connections, store } = workbench;
  const hostId = await saveHost(workbench, server, fields);
  const { authMethod } = workbench.library.get('host', hostId)!.data;
  if (authMethod === 'password' && server.password !== undefined) {
    await connections.passwords.remember(hostId, server.password);
  }
  store.sub(connections.prompt, () => {
    const prompt = store.get(connections.prompt);
    if (prompt?.kind === 'host-key' && prompt.host.id === hostId) {
      void prompt.answer(true);
    }
  });
  return hostId;
}

/** `addHost`, and then connects to it. */
export async function connectTo(
  workbench: Workbench,
  server: ServerLogin,
  fields: Partial<HostData> = {},
): Promise<{ hostId: string; connection: HostConnection }> {
  const hostId = await addHost(workbench, server, fields);
  return { hostId, connection: await workbench.connections.connect(hostId) };
}

/** Resolves when the user is being asked a question of this kind. */
export function nextPrompt<Kind extends PromptKind>(
  { connections, store }: Pick<Workbench, 'connections' | 'store'>,
  kind: Kind,
): Promise<Prompt<Kind>> {
  return new Promise((resolve) => {
    const stop = store.sub(connections.prompt, check);
    function check(): void {
      const prompt = store.get(connections.prompt);
      if (prompt?.kind === kind) {
        stop();
        resolve(prompt as unknown as Prompt<Kind>);
      }
    }
    check();
  });
}

/** Gives a host another port, which may be another machine's. Resolves to its new route. */
export async function moveHost(
  { library }: Pick<Workbench, 'library'>,
  hostId: string,
  port: number,
): Promise<string> {
  await library.save('host', { ...library.get('host', hostId)!.data, port }, { id: hostId });
  return findRoute(library, hostId).id;
}
