import type { Team } from '@shellhaul/model/api/teams';
import type { ReactNode } from 'react';
import type { Loading } from './use-teams';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/leaving';
import { NotLoaded } from '../../ui/not-loaded';
import { ScrollScreen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { AccountGate } from '../account/account-gate';
import { useTeamList } from './use-teams';

export const TEAM_PURPOSE = 'A team shares commands and host templates, while everyone keeps their '
  + 'own keys.';

interface TeamGateProps {
  title: string;
  /** The user is leaving or deleting the team, so its absence is no news. */
  isLeaving?: boolean;
  children: (team: Team, loading: Loading) => ReactNode;
}

/** Finds the team that the route names, and stands in for the screen until it has. */
export function TeamGate(props: TeamGateProps): ReactNode {
  return (
    <AccountGate title={props.title} icon={Users} purpose={TEAM_PURPOSE} needs="account">
      <FoundTeam {...props} />
    </AccountGate>
  );
}

function FoundTeam({ title, isLeaving, children }: TeamGateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [list, loading] = useTeamList();
  const team = list?.teams.find(each => each.id === id);
  if (team) {
    return children(team, loading);
  }
  if (isLeaving) {
    return <ScrollScreen title={title}><LoadingState message="Leaving the team…" /></ScrollScreen>;
  }
  return (
    <ScrollScreen title={title}>
      <NotLoaded noun="the team" state={loading.state} onRetry={loading.reload} />
      {loading.state.kind === 'loaded' && (
        <EmptyState
          icon={Users}
          tone="soft"
          title="You are not in this team"
          message="You left or were removed, or the team was deleted."
        >
          <Button variant="secondary" label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
