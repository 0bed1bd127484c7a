import type { Workspace } from '@shellhaul/model/api/sync';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { addressOf } from '@shellhaul/model/host-list';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useSyncedTeams } from './use-teams';

/** The teams that `key` is published to. */
export function useTeamsWithKey(key: KeyRecord): Workspace[] {
  const published = useAtomValue(useWorkbench().library.all('publishedKey'));
  return useSyncedTeams()
    .filter(team => published.some(each => each.id === key.id && each.workspaceId === team.id));
}

/** Shows the user what the team would see, and publishes if they agree. */
export function usePublishToTeam(): (key: KeyRecord, team: Workspace) => Promise<void> {
  const { publishedKeys } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  return async (key, team) => {
    const logins = publishedKeys.provisionsOf(key).map(addressOf);
    const confirmed = await dialogs.confirm({
      title: `Publish ${key.label} to ${team.name}?`,
      message: 'The owner and admins will see its public half, and the username and address of '
        + 'each host that you install it on, also after you leave. The team’s activity keeps the '
        + `hostnames even if you unpublish. So far: ${logins.length > 0 ? '' : 'no hosts.'}`,
      code: logins.length > 0 ? logins.join('\n') : undefined,
      confirmLabel: 'Publish',
    });
    if (confirmed) {
      await publishedKeys.publish(key, team.id);
      toast(`Published to ${team.name}`);
    }
  };
}
