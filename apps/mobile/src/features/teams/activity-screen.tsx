import type { ActivityFilter, AuditEvent } from '@shellhaul/model/api/activity';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Filters } from './activity-filters';
import { actionName } from '@shellhaul/model/api/activity';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { NotLoaded } from '../../ui/not-loaded';
import { Row } from '../../ui/row';
import { Screen, Toolbar } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatDateTime } from '../../ui/time';
import { ActivityFilters } from './activity-filters';
import { TeamGate } from './team-gate';
import { useActivity } from './use-activity';

/** By the part of an action before its dot. */
const SUBJECT_ICONS: Record<string, LucideIcon> = {
  member: UserRound,
  command: SquareTerminal,
  template: LayoutTemplate,
  key: KeyRound,
};

export function ActivityScreen(): ReactNode {
  return <TeamGate title="Activity">{team => <Activity teamId={team.id} />}</TeamGate>;
}

function Activity({ teamId }: { teamId: string }): ReactNode {
  const [filters, setFilters] = useState<Filters>({});
  const [refreshes, setRefreshes] = useState(0);
  const refresh = (): void => setRefreshes(refreshes + 1);
  const { member, host, action } = filters;
  const filter = { actorId: member?.value, host: host?.value, action: action?.value };
  return (
    <Screen
      title="Activity"
      actions={<IconButton icon={RefreshCw} label="Refresh" onPress={refresh} />}
    >
      <Toolbar><ActivityFilters teamId={teamId} filters={filters} onChange={setFilters} /></Toolbar>
      <EventList
        key={JSON.stringify([filter, refreshes])}
        teamId={teamId}
        filter={filter}
        onClearFilters={() => setFilters({})}
      />
    </Screen>
  );
}

interface EventListProps {
  teamId: string;
  filter: ActivityFilter;
  onClearFilters: () => void;
}

function EventList({ teamId, filter, onClearFilters }: EventListProps): ReactNode {
  const { events, state, loadOlder, retry } = useActivity(teamId, filter);
  const isFiltered = Object.values(filter).some(Boolean);
  const empty = (
    <EmptyState
      icon={SearchX}
      tone="soft"
      title={isFiltered ? 'No events match' : 'No events'}
      message="Changes to the members, the shared library and published keys show here."
    >
      {isFiltered && <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />}
    </EmptyState>
  );
  const footer = (
    <>
      <NotLoaded noun="the activity" state={state} onRetry={retry} />
      {state.value?.next === null && (
        <Text variant="detail" tone="faint" className="text-center">
          Keystrokes and runs are never logged.
        </Text>
      )}
    </>
  );
  return (
    <CardList
      items={events}
      keyOf={event => String(event.id)}
      renderRow={event => <EventRow event={event} />}
      onEndReached={loadOlder}
      empty={state.kind === 'loaded' ? empty : undefined}
      footer={footer}
    />
  );
}

function EventRow({ event }: { event: AuditEvent }): ReactNode {
  const { action, target, host, actorEmail, at } = event;
  const subtitle = (
    <>
      {host !== null && <Text mono variant="detail" tone="ink">{host}</Text>}
      <Text variant="detail" numberOfLines={2}>{target}</Text>
      <Text variant="detail" tone="faint">
        {formatDateTime(at)} · by {actorEmail ?? 'a deleted account'}
      </Text>
    </>
  );
  const icon = SUBJECT_ICONS[action.split('.')[0]!] ?? Users;
  return <Row icon={icon} title={actionName(action)} subtitle={subtitle} lines={2} />;
}
