import type { ReactNode } from 'react';
import { managedTeams, mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { ChoiceField } from '../../ui/choice-field';
import { Notice } from '../../ui/notice';
import { useSyncedTeams } from './use-teams';

interface WorkspaceFieldProps {
  value: string;
  /** Absent for a record that exists, which stays where it is. */
  onChange?: (workspaceId: string) => void;
}

/** Where a command or template is saved. Someone who manages no team sees nothing of it. */
export function WorkspaceField({ value, onChange }: WorkspaceFieldProps): ReactNode {
  const teams = useSyncedTeams();
  if (!mayEditIn(teams, value)) {
    const message = 'You can no longer change this team’s library. Save keeps this as your own.';
    return <Notice tone="warn" message={message} />;
  }
  const team = teamOf(teams, value);
  const reach = team && `Everyone in ${team.name} gets what you save.`;
  if (!onChange) {
    return reach !== undefined && <Notice icon={Users} message={reach} />;
  }
  const choices = [
    { value: PERSONAL_WORKSPACE, icon: UserRound, label: 'My library' },
    ...managedTeams(teams).map(({ id, name }) => ({ value: id, icon: Users, label: name })),
  ];
  return choices.length > 1 && (
    <ChoiceField label="Save in" hint={reach} choices={choices} value={value} onChange={onChange} />
  );
}
