import type { Entry } from '@shellhaul/workbench/files/entry';
import type { MenuItem } from '../../ui/menu';
import type { EntryCommands } from './use-entry-commands';
import { opensAs } from '@shellhaul/workbench/files/entry';

export function entryMenu(entry: Entry, commands: EntryCommands): MenuItem[] {
  const size = { label: 'Folder size', onPress: () => commands.showSize(entry) };
  return [
    ...waysToOpen(entry, commands),
    { label: 'Info', onPress: () => commands.showInfo(entry) },
    ...entry.kind === 'folder' ? [size] : [],
    ...selectionMenu([entry], commands),
    { label: 'Rename', onPress: () => commands.rename(entry) },
    { label: 'Move', onPress: () => commands.move([entry]) },
    { label: 'Select', onPress: () => commands.toggle(entry) },
    { label: 'Delete', destructive: true, onPress: () => commands.delete([entry]) },
  ];
}

export function selectionMenu(entries: Entry[], commands: EntryCommands): MenuItem[] {
  const copyLabel = entries.length === 1 ? 'Copy path' : 'Copy paths';
  const items = [
    { label: copyLabel, onPress: () => commands.copyPaths(entries) },
    { label: 'Use in Composer', onPress: () => commands.compose(entries) },
  ];
  // A link has no permissions of its own.
  const withMode = entries.filter(entry => entry.kind !== 'link');
  return withMode.length === 0
    ? items
    : [...items, { label: 'Permissions', onPress: () => commands.changeMode(withMode) }];
}

function waysToOpen(entry: Entry, commands: EntryCommands): MenuItem[] {
  const download = { label: 'Download', onPress: () => commands.download([entry]) };
  switch (opensAs(entry)) {
    case 'folder':
      return [
        { label: 'Open terminal here', onPress: () => commands.openTerminal(entry) },
        download,
      ];
    case 'file':
      return [
        { label: 'Open in Editor', onPress: () => commands.edit(entry) },
        { label: 'Follow as a log', onPress: () => commands.follow(entry) },
        download,
      ];
    default:
      return [];
  }
}
