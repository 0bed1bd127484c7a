import type { HostData } from './host';
import type { Host } from './records';
import { DEFAULT_SSH_PORT } from './fields';
import { sortByName } from './name-order';
import { filterByWords } from './search';

export interface HostGroup {
  title: string;
  items: Host[];
}

/** `deploy@example.org`, with the port when it is not the usual one. */
export function addressOf(host: Pick<HostData, 'hostname' | 'port' | 'username'>): string {
  return `${host.username}@${endpointOf(host)}`;
}

function endpointOf({ hostname, port }: Pick<HostData, 'hostname' | 'port'>): string {
  if (port === DEFAULT_SSH_PORT) {
    return hostname;
  }
  return hostname.includes(':') ? `[${hostname}]:${port}` : `${hostname}:${port}`;
}

export function sortHosts(hosts: readonly Host[]): Host[] {
  return sortByName(hosts, host => host.data.label);
}

export function searchHosts(hosts: readonly Host[], query: string): Host[] {
  return filterByWords(hosts, query, ({ data }) => [data.label, addressOf(data), ...data.tags]);
}

/** A host is listed under each of its tags, in the order given. Untagged hosts come last. */
export function groupByTag(hosts: readonly Host[]): HostGroup[] {
  const byTag = new Map<string, HostGroup>();
  for (const host of hosts) {
    for (const tag of host.data.tags) {
      // A phone's keyboard easily turns "web" into "Web", and both mean one group.
      const group = byTag.get(tag.toLowerCase()) ?? { title: tag, items: [] };
      if (group.items.at(-1) !== host) {
        group.items.push(host);
      }
      byTag.set(tag.toLowerCase(), group);
    }
  }

  const groups = sortByName(byTag.values(), group => group.title);
  const untagged = hosts.filter(host => host.data.tags.length === 0);
  if (untagged.length > 0) {
    groups.push({ title: groups.length > 0 ? 'No tag' : 'All hosts', items: untagged });
  }
  return groups;
}
