import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import type { ReactNode } from 'react';
import Users from 'lucide-react-native/icons/users';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { ToggleRow } from '../../ui/row';
import { usePublishToTeam, useTeamsWithKey } from './use-publishing';
import { useSyncedTeams } from './use-teams';

export function KeyTeamsSection({ record }: { record: KeyRecord }): ReactNode {
  const { publishedKeys } = useWorkbench();
  const teams = useSyncedTeams();
  const publishedTo = useTeamsWithKey(record);
  const publish = usePublishToTeam();
  return teams.length > 0 && (
    <Section title="Publish to a team" note="Its admins see which hosts this key is installed on.">
      {teams.map(team => (
        <ToggleRow
          key={team.id}
          icon={Users}
          title={team.name}
          value={publishedTo.includes(team)}
          onChange={isOn => isOn ? publish(record, team) : publishedKeys.unpublish(record, team.id)}
        />
      ))}
    </Section>
  );
}
