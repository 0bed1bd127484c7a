import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { useWorkbench } from '../../app-context';
import { goBack } from '../../ui/leaving';
import { SearchableScreen } from '../../ui/searchable-screen';
import { CommandList } from '../commands/command-list';
import { NewCommandButton } from '../commands/new-command-button';

export function CommandPickerScreen(): ReactNode {
  const { composer } = useWorkbench();

  async function pick(command: SavedCommand): Promise<void> {
    await composer.pick(command);
    goBack();
  }

  return (
    <SearchableScreen title="Saved commands" footer={<NewCommandButton />}>
      <CommandList onPress={pick} />
    </SearchableScreen>
  );
}
