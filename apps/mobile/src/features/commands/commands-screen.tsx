import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { SearchableScreen } from '../../ui/searchable-screen';
import { useToast } from '../../ui/toast';
import { useSharing } from '../teams/use-sharing';
import { CommandList } from './command-list';
import { NewCommandButton } from './new-command-button';

export function CommandsScreen(): ReactNode {
  const { composer, library } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const sharing = useSharing();

  async function compose(command: SavedCommand): Promise<void> {
    await composer.pick(command);
    router.navigate('/composer');
  }

  async function setPinned({ id, workspaceId }: SavedCommand, pinned: boolean): Promise<void> {
    // A sync may have changed or deleted it while the menu was open.
    const latest = library.get('savedCommand', id, workspaceId);
    if (latest) {
      await library.save('savedCommand', { ...latest.data, pinned }, latest);
      toast(pinned ? 'Pinned to the Composer' : 'Unpinned');
    }
  }

  async function confirmDelete(command: SavedCommand): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Delete the command ${command.data.title}?`,
      message: sharing.deletionMessage(command, 'Its runs stay in the history.'),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await library.delete(command);
      toast('Command deleted');
    }
  }

  function menuOf(command: SavedCommand): MenuItem[] {
    const { pinned } = command.data;
    return [
      { label: 'Use in Composer', onPress: () => compose(command) },
      ...sharing.menuOf(command, [
        { label: 'Edit', onPress: () => edit(command) },
        { label: pinned ? 'Unpin' : 'Pin', onPress: () => setPinned(command, !pinned) },
        { label: 'Delete', destructive: true, onPress: () => confirmDelete(command) },
      ]),
    ];
  }

  return (
    <SearchableScreen title="Commands" footer={<NewCommandButton />}>
      <CommandList onPress={compose} menuOf={menuOf} />
    </SearchableScreen>
  );
}

function edit({ id, workspaceId }: SavedCommand): void {
  router.navigate({ pathname: '/commands/[id]', params: { id, workspaceId } });
}
