import type { SavedCommand } from '@shellhaul/model/records';
import { sortCommands } from '@shellhaul/model/command-list';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useWorkbench } from '../../app-context';

/** The saved commands of every workspace, the pinned ones first. */
export function useSortedCommands(): SavedCommand[] {
  const commands = useAtomValue(useWorkbench().library.all('savedCommand'));
  return useMemo(() => sortCommands(commands), [commands]);
}
