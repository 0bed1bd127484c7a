import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { selectionMenu } from './entry-menus';
import { MenuTool, Tool, Tools } from './tool';
import { useBrowser } from './use-browser';
import { useEntryCommands } from './use-entry-commands';

export function SelectionHeader({ browser: { view } }: { browser: Browser }): ReactNode {
  const rows = useAtomValue(view.rows);
  const { length } = useAtomValue(view.selection);
  const allSelected = useAtomValue(view.allSelected);
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end pl-5 pr-1">
      <Text accessibilityLiveRegion="polite" variant="heading" className="grow">
        {countOf(length, 'selected', 'selected')}
      </Text>
      <Button
        variant="plain"
        label={allSelected ? 'Select none' : 'Select all'}
        onPress={() => view.select(allSelected ? [] : rows)}
      />
      <Button variant="plain" label="Done" onPress={() => view.endSelection()} />
    </View>
  );
}

export function SelectionTools({ hostId }: { hostId: string }): ReactNode {
  const entries = useAtomValue(useBrowser(hostId).view.selection);
  const commands = useEntryCommands(hostId);
  const none = entries.length === 0;
  return (
    <Tools label="Selection actions">
      <Tool
        icon={Download}
        label="Download"
        disabled={none}
        onPress={() => commands.download(entries)}
      />
      <Tool
        icon={FolderInput}
        label="Move"
        disabled={none}
        onPress={() => commands.move(entries)}
      />
      <Tool
        icon={Trash2}
        label="Delete"
        tone="danger"
        disabled={none}
        onPress={() => commands.delete(entries)}
      />
      <MenuTool icon={Ellipsis} label="More" items={none ? [] : selectionMenu(entries, commands)} />
    </Tools>
  );
}
