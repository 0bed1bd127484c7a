import type { Host } from '@shellhaul/model/records';
import type { Workbench } from '../workbench';

type Parts = Pick<Workbench, 'connections' | 'keys' | 'library' | 'store'>;

export function hostsUsingKey({ connections, library, store }: Parts, keyId: string): Host[] {
  const keyFor = store.get(connections.keyChoices.keyFor);
  return store.get(library.all('host'))
    .filter(host => host.data.authMethod === 'key' && keyFor(host)?.id === keyId);
}

export async function logInWithKey(parts: Parts, host: Host, keyId: string): Promise<void> {
  const { data } = parts.library.get('host', host.id) ?? host;
  // The host syncs, and the phone that holds the key which it names must go on finding it there.
  const namesOtherPhonesKey = data.keyId !== undefined && !parts.keys.get(data.keyId);
  const hint = namesOtherPhonesKey ? data.keyId : keyId;
  await parts.library.save('host', { ...data, authMethod: 'key', keyId: hint }, host);
  await parts.connections.keyChoices.choose(keyId, [host.id]);
}
