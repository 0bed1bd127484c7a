import type { Workspace } from '@shellhaul/model/api/sync';
import type { DataOf, HostTemplate, LibraryRecord, SavedCommand } from '@shellhaul/model/records';
import type { Edit } from './replica-store';
import { isManager } from '@shellhaul/model/roles';
import { v4 as randomId } from 'uuid';
import { PERSONAL_WORKSPACE } from './workspace-ids';

/** What a team's library holds. */
export type Shareable
  = | { type: 'savedCommand'; data: DataOf<'savedCommand'> }
    | { type: 'hostTemplate'; data: DataOf<'hostTemplate'> };

/** Whether this is a command or a template in a team's library. */
export function isShared(record: LibraryRecord): record is SavedCommand | HostTemplate {
  return record.workspaceId !== PERSONAL_WORKSPACE
    && record.data !== undefined
    && ['savedCommand', 'hostTemplate'].includes(record.type);
}

/** The team that a record belongs to. `workspaces` are those of the replica's checkpoint. */
export function teamOf(workspaces: Workspace[], workspaceId: string): Workspace | undefined {
  return workspaces.find(({ id, kind }) => kind === 'pro' && id === workspaceId);
}

/** Whether the user may change the commands and templates there, as of the last sync. */
export function mayEditIn(workspaces: Workspace[], workspaceId: string): boolean {
  return workspaceId === PERSONAL_WORKSPACE || isManager(teamOf(workspaces, workspaceId)?.role);
}

/** The teams whose commands and templates the user may change. */
export function managedTeams(workspaces: Workspace[]): Workspace[] {
  return workspaces.filter(({ kind, role }) => kind === 'pro' && isManager(role));
}

/** The edit that gives a record this content. Without an id, it makes a new record. */
export function editAt(
  { workspaceId, id = randomId() }: { workspaceId: string; id?: string },
  { type, data }: Shareable,
): Edit {
  const shared = workspaceId !== PERSONAL_WORKSPACE;
  const content = type === 'savedCommand' ? { ...data, shared } : data;
  return { type, id, workspaceId, data: content };
}

export function copyInto(workspaceId: string, content: Shareable): Edit {
  return editAt({ workspaceId }, content);
}
