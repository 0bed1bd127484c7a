import type { HostData } from '@shellhaul/model/host';
import type { Replica } from '@shellhaul/sync/replica';
import { randomUUID } from 'node:crypto';
import { sortByName } from '@shellhaul/model/name-order';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { hostData } from '../samples';

interface Holder {
  library: Replica;
}

/** Adds host-1, host-2 and so on in one write, and resolves to their ids. */
export async function addHosts({ library }: Holder, count: number): Promise<string[]> {
  const edits = Array.from({ length: count }, (_, index) => ({
    type: 'host' as const,
    id: randomUUID(),
    workspaceId: PERSONAL_WORKSPACE,
    data: hostData({ label: `host-${index + 1}` }),
  }));
  await library.write(edits);
  return edits.map(edit => edit.id);
}

export function editHost({ library }: Holder, id: string, to: Partial<HostData>): Promise<string> {
  return library.save('host', { ...library.get('host', id)!.data, ...to }, { id });
}

export function deleteHost({ library }: Holder, id: string): Promise<void> {
  return library.delete({ type: 'host', id, workspaceId: PERSONAL_WORKSPACE });
}

export function hostLabels({ library }: Holder): string[] {
  return sortByName(library.atoms.get(library.all('host')).map(host => host.data.label), String);
}

/** The losing value of each announced conflict. A delete's is `null`. */
export function losingValues({ library }: Holder): unknown[] {
  return library.atoms.get(library.conflicts).map(conflict => conflict.data);
}
