import type { Workspace } from '@shellhaul/model/api/sync';
import type { Member } from '@shellhaul/model/api/teams';
import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Group } from '../../ui/card-list';
import { sortByName } from '@shellhaul/model/name-order';
import { recordKey } from '@shellhaul/model/records';
import { teamOf } from '@shellhaul/sync/sharing';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScrollScreen } from '../../ui/screen';
import { AccountGate } from '../account/account-gate';
import { PublishedKeyRow } from './published-key-row';
import { TEAM_PURPOSE } from './team-gate';
import { SyncOffNotice } from './team-notices';
import { usePublishToTeam } from './use-publishing';
import { useSyncedTeams } from './use-teams';

export function TeamKeysScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const team = teamOf(useSyncedTeams(), id);
  return (
    <AccountGate title="Public keys" icon={KeyRound} purpose={TEAM_PURPOSE} needs="account">
      {team ? <TeamKeys team={team} /> : <NotSyncedYet />}
    </AccountGate>
  );
}

function NotSyncedYet(): ReactNode {
  return (
    <ScrollScreen title="Public keys">
      <SyncOffNotice />
      <EmptyState
        icon={KeyRound}
        tone="soft"
        title="Not on this phone yet"
        message="The team’s keys arrive with the next sync."
      />
    </ScrollScreen>
  );
}

function TeamKeys({ team }: { team: Workspace }): ReactNode {
  const { keys, library, teams } = useWorkbench();
  const dialogs = useDialogs();
  const publish = usePublishToTeam();
  const members = useAtomValue(teams.list)?.teams.find(each => each.id === team.id)?.members;
  const published = useAtomValue(library.all('publishedKey'))
    .filter(key => key.workspaceId === team.id);
  const unpublished = useAtomValue(keys.all)
    .filter(key => !published.some(each => each.id === key.id));

  async function chooseKey(): Promise<void> {
    const key = await dialogs.choose({
      title: 'Publish a key',
      choices: unpublished.map(each => ({ value: each, icon: KeyRound, label: each.label })),
    });
    if (key) {
      await publish(key, team);
    }
  }

  const footer = unpublished.length > 0
    ? <Button label="Publish a key" onPress={chooseKey} />
    : <Button variant="secondary" label="Open my keys" onPress={() => router.navigate('/keys')} />;
  return (
    <Screen title="Public keys" footer={footer}>
      <GroupedList
        keepsCase
        groups={groupByMember(published, members)}
        keyOf={recordKey}
        header={<SyncOffNotice />}
        renderRow={key => <PublishedKeyRow record={key} />}
        empty={(
          <EmptyState
            icon={KeyRound}
            title="No keys published"
            message="Publish a key’s public half, so that admins can see which hosts it opens."
          />
        )}
      />
    </Screen>
  );
}

/** `members` is unknown until the server has been asked. */
function groupByMember(keys: PublishedKey[], members: Member[] | undefined): Group<PublishedKey>[] {
  const emails = [...new Set(keys.map(key => key.data.publishedBy))].sort();
  return emails.map((email) => {
    const hasLeft = members?.every(member => member.email !== email);
    const theirs = keys.filter(key => key.data.publishedBy === email);
    return {
      title: `${email}${hasLeft ? ' · no longer a member' : ''}`,
      items: sortByName(theirs, key => key.data.label ?? ''),
    };
  });
}
