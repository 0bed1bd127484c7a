import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { previewOf, searchCommands } from '@shellhaul/model/command-list';
import { recordKey } from '@shellhaul/model/records';
import Pin from 'lucide-react-native/icons/pin';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useDeferredValue, useMemo, useState } from 'react';
import { GroupedList } from '../../ui/card-list';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { ScrollArea, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { TeamMark } from '../teams/team-mark';
import { useSortedCommands } from './use-commands';

interface CommandListProps {
  onPress: (command: SavedCommand) => unknown;
  menuOf?: (command: SavedCommand) => MenuItem[];
}

/** The saved commands with their search box, for the Library and for the Composer's picker. */
export function CommandList({ onPress, menuOf }: CommandListProps): ReactNode {
  const commands = useSortedCommands();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const groups = useMemo(() => {
    const matches = searchCommands(commands, query);
    return [
      { title: 'Pinned workflows', items: matches.filter(command => command.data.pinned) },
      { title: 'Commands', items: matches.filter(command => !command.data.pinned) },
    ];
  }, [commands, query]);

  if (commands.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={SquareTerminal}
          title="No saved commands yet"
          message="Save what you run often, and use it on any host."
        />
      </ScrollArea>
    );
  }
  return (
    <>
      <Toolbar><SearchBox label="Search commands" value={typed} onChange={setTyped} /></Toolbar>
      <GroupedList
        groups={groups}
        keyOf={recordKey}
        empty={<NoMatches query={query} />}
        renderRow={command => (
          <Row
            icon={command.data.pinned ? Pin : SquareTerminal}
            title={command.data.title}
            subtitle={previewOf(command.data.body)}
            mono="subtitle"
            mark={<TeamMark record={command} />}
            onPress={() => onPress(command)}
            menu={menuOf?.(command)}
          />
        )}
      />
    </>
  );
}
