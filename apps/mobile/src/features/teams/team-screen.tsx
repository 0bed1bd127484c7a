import type { Team } from '@shellhaul/model/api/teams';
import type { ReactNode } from 'react';
import type { Loading } from './use-teams';
import { isManager } from '@shellhaul/model/roles';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showPlans } from '../plans/paywall';
import { InvitedRow, MemberRow } from './member-rows';
import { TeamGate } from './team-gate';
import { StaleNotice, SyncOffNotice } from './team-notices';
import { useTeamActions } from './use-team-actions';

export function TeamScreen(): ReactNode {
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <TeamGate title="Team" isLeaving={isLeaving}>
      {(team, loading) => <TeamDetail team={team} loading={loading} onLeaving={setIsLeaving} />}
    </TeamGate>
  );
}

interface TeamDetailProps {
  team: Team;
  loading: Loading;
  onLeaving: (isLeaving: boolean) => void;
}

function TeamDetail({ team, loading, onLeaving }: TeamDetailProps): ReactNode {
  const actions = useTeamActions(team, onLeaving);
  const manages = isManager(team.role);
  const owns = team.role === 'owner';
  return (
    <ScrollScreen
      title={team.name}
      actions={<IconButton icon={RefreshCw} label="Refresh" onPress={loading.refresh} />}
      footer={manages && <Button icon={UserPlus} label="Invite" onPress={actions.invite} />}
    >
      <StaleNotice {...loading} />
      <SyncOffNotice />
      <SeatsCard team={team} />
      <Section>
        <Row
          icon={KeyRound}
          title="Public keys"
          subtitle={manages ? 'Whose key opens which host' : 'Which hosts your keys open'}
          lines={2}
          leadsOn
          onPress={() => router.navigate(`/teams/${team.id}/keys`)}
        />
        {manages && (
          <Row
            icon={ScrollText}
            title="Activity"
            subtitle="Who changed what"
            lines={2}
            leadsOn
            onPress={() => router.navigate(`/teams/${team.id}/activity`)}
          />
        )}
      </Section>
      <Section title="Members">
        {team.members.map(member => <MemberRow key={member.userId} team={team} member={member} />)}
      </Section>
      {team.invitations.length > 0 && (
        <Section title="Invited">
          {team.invitations.map(each => <InvitedRow key={each.id} team={team} invitation={each} />)}
        </Section>
      )}
      <Section note={owns ? 'To leave the team, first make another member its owner.' : undefined}>
        {manages && <Row icon={PenLine} title="Rename team" onPress={actions.rename} />}
        {owns
          ? <Row destructive icon={Trash} title="Delete team" onPress={actions.remove} />
          : <Row destructive icon={LogOut} title="Leave team" onPress={actions.leave} />}
      </Section>
    </ScrollScreen>
  );
}

function SeatsCard({ team: { role, seats, seatsUsed } }: { team: Team }): ReactNode {
  const whoNeeds = role === 'owner' ? 'You need' : 'The owner needs';
  const isShort = seatsUsed > seats;
  return (
    <Section padded>
      <View className="gap-2">
        <Text variant="heading">
          {seats === 0 ? 'No seats' : `${seatsUsed} of ${countOf(seats, 'seat')} used`}
        </Text>
        {seats > 0 && (
          <ProgressBar
            label="Seats used"
            fraction={Math.min(1, seatsUsed / seats)}
            tone={seatsUsed < seats ? 'accent' : 'warn'}
          />
        )}
        <Text variant="detail">
          {isShort
            ? `${whoNeeds} an active plan with ${countOf(seatsUsed, 'seat')} for this team.`
            : 'Each member and each open invitation holds one.'}
        </Text>
      </View>
      {isShort && role === 'owner' && (
        <Button variant="secondary" label="See plans" onPress={showPlans} />
      )}
    </Section>
  );
}
