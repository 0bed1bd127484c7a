import type { ReceivedInvitation, Team } from '@shellhaul/model/api/teams';
import type { ReactNode } from 'react';
import { ROLE_NAMES } from '@shellhaul/model/roles';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { NotLoaded } from '../../ui/not-loaded';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatDate } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { AccountGate } from '../account/account-gate';
import { useOwnProfile } from '../account/use-own-profile';
import { TEAM_PURPOSE } from './team-gate';
import { StaleNotice } from './team-notices';
import { useTeamList } from './use-teams';

export function TeamsScreen(): ReactNode {
  return (
    <AccountGate title="Teams" icon={Users} purpose={TEAM_PURPOSE} needs="account">
      <Teams />
    </AccountGate>
  );
}

function Teams(): ReactNode {
  const email = useOwnProfile()?.email;
  const [list, loading] = useTeamList();
  const mayCreate = useAtomValue(useWorkbench().teams.mayCreate);
  const nextStep = mayCreate
    ? 'Your plan has seats, so you can create one.'
    : `An invitation to ${email} shows here. Creating a team takes a plan with seats.`;

  return (
    <ScrollScreen
      title="Teams"
      actions={<IconButton icon={RefreshCw} label="Refresh" onPress={loading.refresh} />}
      footer={mayCreate && <CreateButton />}
    >
      {list
        ? <StaleNotice {...loading} />
        : <NotLoaded noun="your teams" state={loading.state} onRetry={loading.reload} />}
      {list?.invitations.map(each => <InvitationCard key={each.id} invitation={each} />)}
      {list && list.teams.length > 0 && (
        <Section title="Your teams">
          {list.teams.map(team => <TeamRow key={team.id} team={team} />)}
        </Section>
      )}
      {list?.teams.length === 0 && list.invitations.length === 0 && (
        <EmptyState icon={Users} title="No team yet" message={`${TEAM_PURPOSE} ${nextStep}`} />
      )}
    </ScrollScreen>
  );
}

function showTeam(teamId: string): void {
  router.navigate(`/teams/${teamId}`);
}

function TeamRow({ team }: { team: Team }): ReactNode {
  return (
    <Row
      icon={Users}
      title={team.name}
      subtitle={`${ROLE_NAMES[team.role]} · ${countOf(team.members.length, 'member')}`}
      lines={3}
      leadsOn
      onPress={() => showTeam(team.id)}
    />
  );
}

function CreateButton(): ReactNode {
  const { teams } = useWorkbench();
  const dialogs = useDialogs();
  const ifStillHere = useIfStillHere();

  async function create(): Promise<void> {
    await dialogs.askText({
      title: 'Create a team',
      message: 'You are its owner, and take the first of your plan’s seats.',
      label: 'Name',
      confirmLabel: 'Create',
      submit: async (name) => {
        const teamId = await teams.create(name);
        ifStillHere(() => showTeam(teamId));
      },
    });
  }

  return <Button icon={Plus} label="Create a team" onPress={create} />;
}

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { teams } = useWorkbench();
  const dialogs = useDialogs();
  const ifStillHere = useIfStillHere();
  const toast = useToast();
  const { id, teamId, teamName, ownerEmail, expiresAt } = invitation;

  async function accept(): Promise<void> {
    await teams.answer(id, 'accept');
    toast(`You joined ${teamName}`);
    ifStillHere(() => showTeam(teamId));
  }

  async function decline(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Decline to join ${teamName}?`,
      message: 'To join later, you would need a new invitation.',
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (confirmed) {
      await teams.answer(id, 'decline');
      toast('Invitation declined');
    }
  }

  return (
    <Section
      padded
      title="Invitation"
      note="A seat includes the subscription. The team sees your email and the keys you publish."
    >
      <View>
        <Text variant="heading">{teamName}</Text>
        <Text variant="detail">Owned by {ownerEmail}</Text>
        <Text variant="detail">Expires {formatDate(expiresAt)}</Text>
      </View>
      <ButtonRow>
        <Button grow variant="secondary" label="Decline" onPress={decline} />
        <Button grow label="Accept" onPress={accept} />
      </ButtonRow>
    </Section>
  );
}
