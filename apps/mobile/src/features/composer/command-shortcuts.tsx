import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { teamOf } from '@shellhaul/sync/sharing';
import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Pin from 'lucide-react-native/icons/pin';
import { Keyboard } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Chip, ChipRow } from '../../ui/chip';
import { useSortedCommands } from '../commands/use-commands';
import { useSyncedTeams } from '../teams/use-teams';

/** The picker lists every pinned command first, so the rest are one tap further. */
const MAX_PINNED_CHIPS = 20;

/** The way to the saved commands, and the pinned workflows, which go straight to review. */
export function CommandShortcuts(): ReactNode {
  const { composer } = useWorkbench();
  const commands = useSortedCommands();
  const pinned = commands.slice(0, MAX_PINNED_CHIPS).filter(command => command.data.pinned);
  const teams = useSyncedTeams();

  function labelOf({ workspaceId, data }: SavedCommand): string {
    const team = teamOf(teams, workspaceId);
    return team ? `${team.name}: ${data.title}` : data.title;
  }

  async function review(command: SavedCommand): Promise<void> {
    Keyboard.dismiss();
    await composer.pick(command);
    router.navigate('/composer/review');
  }

  return (
    <ChipRow>
      <Chip
        icon={BookMarked}
        label="Saved"
        spokenLabel="Saved commands"
        onPress={() => router.navigate('/composer/commands')}
      />
      {pinned.map(command => (
        <Chip
          key={recordKey(command)}
          icon={Pin}
          tone="ink"
          label={labelOf(command)}
          spokenLabel={`Review ${labelOf(command)}`}
          onPress={() => review(command)}
        />
      ))}
    </ChipRow>
  );
}
