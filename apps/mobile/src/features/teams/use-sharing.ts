import type { Workspace } from '@shellhaul/model/api/sync';
import type { HostTemplate, SavedCommand } from '@shellhaul/model/records';
import type { Shareable } from '@shellhaul/sync/sharing';
import type { MenuItem } from '../../ui/menu';
import { recordName } from '@shellhaul/sync/record-words';
import { copyInto, editAt, managedTeams, mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useSyncedTeams } from './use-teams';

type SharedRecord = SavedCommand | HostTemplate;

interface Sharing {
  /** The ways into or out of a team, then `edits` if the user's role allows them. */
  menuOf: (record: SharedRecord, edits: MenuItem[]) => MenuItem[];
  /** Starts a confirmation's message with whom else a deletion reaches. */
  deletionMessage: (record: SharedRecord, message: string) => string;
  /** Resolves to whether it was saved. A new record's `target` has no id. */
  save: (content: Shareable, target: { workspaceId: string; id?: string }) => Promise<boolean>;
}

export function useSharing(): Sharing {
  const { library } = useWorkbench();
  const teams = useSyncedTeams();
  const dialogs = useDialogs();
  const toast = useToast();

  async function copyToOwn(content: Shareable): Promise<void> {
    await library.write([copyInto(PERSONAL_WORKSPACE, content)]);
    toast('Copied to your library');
  }

  async function move(record: SharedRecord, team: Workspace): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Share ${recordName(record)} with ${team.name}?`,
      message: 'It moves from your library to the team’s, where every member can use it and '
        + 'every admin can change it.',
      confirmLabel: 'Share',
    });
    // A sync may have changed or deleted it while the question was open.
    const latest = library.get(record.type, record.id);
    if (confirmed && latest) {
      await library.write([copyInto(team.id, latest), { ...latest, data: null }]);
      toast(`Shared with ${team.name}`);
    }
  }

  function waysAcross(record: SharedRecord): MenuItem[] {
    if (record.workspaceId !== PERSONAL_WORKSPACE) {
      return [{ label: 'Copy to my library', onPress: () => copyToOwn(record) }];
    }
    return managedTeams(teams)
      .map(team => ({ label: `Share with ${team.name}`, onPress: () => move(record, team) }));
  }

  /** The role can go while a form is open, and what was typed must not go with it. */
  async function offerToKeep(content: Shareable): Promise<boolean> {
    const confirmed = await dialogs.confirm({
      title: 'Save it as your own?',
      message: 'Only a team’s owner and admins may change its library, and you are not one now.',
      confirmLabel: 'Save as my own',
    });
    if (confirmed) {
      await library.write([copyInto(PERSONAL_WORKSPACE, content)]);
    }
    return confirmed;
  }

  return {
    menuOf(record, edits) {
      return [...waysAcross(record), ...mayEditIn(teams, record.workspaceId) ? edits : []];
    },
    deletionMessage(record, message) {
      const team = teamOf(teams, record.workspaceId);
      return team ? `It goes for everyone in ${team.name}. ${message}` : message;
    },
    async save(content, target) {
      if (!mayEditIn(teams, target.workspaceId)) {
        return offerToKeep(content);
      }
      await library.write([editAt(target, content)]);
      return true;
    },
  };
}
