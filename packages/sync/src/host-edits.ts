import type { Hop } from '@shellhaul/model/jump-chain';
import type { Host, RecordRef, Variable } from '@shellhaul/model/records';
import type { Replica } from './replica';
import type { Edit } from './replica-store';
import { countOf, listNames } from '@shellhaul/model/wording';
import { PERSONAL_WORKSPACE } from './workspace-ids';

export function deletionOf({ type, id, workspaceId }: RecordRef): Edit {
  return { type, id, workspaceId, data: null };
}

/** A host's own variables go with it. */
export function hostDeletions(replica: Replica, hosts: readonly Host[]): Edit[] {
  return [...hosts, ...variablesOf(replica, hosts)].map(deletionOf);
}

/** What deleting `hosts` does, for the user to confirm. */
export function describeHostDeletion(replica: Replica, hosts: readonly Host[]): string {
  const ids = idsOf(hosts);
  const stranded = replica.atoms.get(replica.all('host'))
    .filter(other => ids.has(other.data.jumpHostId) && !ids.has(other.id))
    .map(other => other.data.label);
  const variables = variablesOf(replica, hosts);
  const [it, its] = hosts.length === 1 ? ['It', 'its'] : ['Among them', 'their'];

  const machines = hosts.length === 1 ? 'machine itself' : 'machines themselves';
  const sentences = [`Nothing on the ${machines} is changed.`];
  if (variables.length > 0) {
    sentences.unshift(`This also deletes ${its} ${countOf(variables.length, 'variable')}.`);
  }
  if (stranded.length > 0) {
    const names = listNames(stranded);
    sentences.unshift(`${it} is the jump host of ${names}, which cannot connect without one.`);
  }
  return sentences.join(' ');
}

export function importOf({ id, data }: Hop): Edit {
  return { type: 'host', id, workspaceId: PERSONAL_WORKSPACE, data };
}

export function tagAdditions(replica: Replica, hosts: readonly Host[], added: string[]): Edit[] {
  return retag(replica, hosts, tags => [...tags, ...without(added, tags)]);
}

export function tagRemovals(replica: Replica, hosts: readonly Host[], removed: string[]): Edit[] {
  return retag(replica, hosts, tags => without(tags, removed));
}

/** The hosts are read again, since another device may have changed them after they were chosen. */
function retag(
  replica: Replica,
  hosts: readonly Host[],
  change: (tags: string[]) => string[],
): Edit[] {
  return hosts
    .flatMap(({ id }) => replica.get('host', id) ?? [])
    .map(host => ({ ...host, data: { ...host.data, tags: change(host.data.tags) } }));
}

/** Tags that differ only in letter case are one, as in the list of hosts. */
function without(tags: string[], unwanted: string[]): string[] {
  return tags.filter(tag => !unwanted.some(each => each.toLowerCase() === tag.toLowerCase()));
}

function idsOf(hosts: readonly Host[]): Set<string | undefined> {
  return new Set(hosts.map(host => host.id));
}

function variablesOf(replica: Replica, hosts: readonly Host[]): Variable[] {
  const ids = idsOf(hosts);
  return replica.atoms.get(replica.all('variable')).filter(({ data }) => ids.has(data.hostId));
}
