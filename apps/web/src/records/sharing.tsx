import type { RecordRef } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Choice } from '../ui/fields';
import type { Column } from '../ui/table-row';
import { managedTeams, mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { Lock, Users } from 'lucide-react';
import { useWorkspaces } from '../session/context';
import { Badge } from '../ui/badge';

/** The column that marks a team's records. Someone who is in no team gets none. */
export function useWorkspaceColumns(): Column<RecordRef>[] {
  const workspaces = useWorkspaces();

  function cell({ workspaceId }: RecordRef): ReactNode {
    const team = teamOf(workspaces, workspaceId);
    const icon = mayEditIn(workspaces, workspaceId) ? Users : Lock;
    return team ? <Badge icon={icon} label={team.name} /> : 'Personal';
  }

  const isInTeam = workspaces.some(({ kind }) => kind === 'pro');
  return isInTeam ? [{ title: 'Workspace', share: 2, cell }] : [];
}

/** Where the user may put a new command or template. */
export function useWorkspaceChoices(): Choice[] {
  const teams = managedTeams(useWorkspaces())
    .map(({ id, name }) => ({ value: id, label: `${name} (shared)` }));
  return [{ value: PERSONAL_WORKSPACE, label: 'Personal' }, ...teams];
}
