import { mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { commandOfDraft, saveDraftAs, updateFromDraft } from '@shellhaul/workbench/composer/save-draft';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useSyncedTeams } from '../teams/use-teams';

export function useSaveDraft(): () => Promise<void> {
  const workbench = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const teams = useSyncedTeams();

  async function saveAsNew(): Promise<void> {
    await dialogs.askText({
      title: 'Save to the Library',
      label: 'Title',
      hint: 'Saved commands can sync, so write a variable in place of a secret.',
      confirmLabel: 'Save command',
      submit: async (title) => {
        await saveDraftAs(workbench, title);
        toast('Command saved');
      },
    });
  }

  return async () => {
    const command = commandOfDraft(workbench);
    if (!command || !mayEditIn(teams, command.workspaceId)) {
      return saveAsNew();
    }
    const team = teamOf(teams, command.workspaceId);
    const detail = team && `For everyone in ${team.name}`;
    const choice = await dialogs.choose({
      title: 'Save to the Library',
      choices: [
        { value: 'update', label: `Update ${command.data.title}`, detail },
        { value: 'new', label: 'Save as a new command' },
      ],
    });
    if (choice === 'new') {
      await saveAsNew();
    } else if (choice === 'update') {
      await updateFromDraft(workbench, command);
      toast('Command updated');
    }
  };
}
