import type { Host, Variable } from '@shellhaul/model/records';
import type { Core } from '../core';
import { countOf, listNames } from '@shellhaul/model/wording';

type HostsCore = Pick<Core, 'library' | 'store'>;

/** What deleting `host` does, for the user to confirm. */
export function describeHostDeletion(core: HostsCore, host: Host): string {
  const behindIt = core.store.get(core.library.all('host'))
    .filter(other => other.data.jumpHostId === host.id)
    .map(other => other.data.label);
  const variables = variablesOf(core, host);

  const sentences = ['Nothing on the server itself is changed.'];
  if (variables.length > 0) {
    sentences.unshift(`This also deletes its ${countOf(variables.length, 'variable')}.`);
  }
  if (behindIt.length > 0) {
    const names = listNames(behindIt);
    sentences.unshift(`It is the jump host of ${names}, which cannot connect without one.`);
  }
  return sentences.join(' ');
}

export function deleteHost(core: HostsCore, host: Host): Promise<void> {
  const records = [host, ...variablesOf(core, host)];
  return core.library.write(
    records.map(({ type, id, workspaceId }) => ({ type, id, workspaceId, data: null })),
  );
}

function variablesOf({ library, store }: HostsCore, host: Host): Variable[] {
  return store.get(library.all('variable')).filter(variable => variable.data.hostId === host.id);
}
