import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { ReactNode } from 'react';
import type { PageHandle, PageStatus } from './page/bridge';
import type { Saving } from './use-saving';
import { describeFormat } from '@shellhaul/workbench/editor/text-format';
import { useAtomValue } from 'jotai';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { timeAgo, useNow } from '../../ui/time';
import { EditorKeys } from './editor-keys';

interface EditBarProps {
  document: TextDocument;
  draftFrom: number | undefined;
  status: PageStatus | null;
  page: () => PageHandle | null;
  saving: Saving;
}

export function EditBar({ document, draftFrom, status, page, saving }: EditBarProps): ReactNode {
  const { content, save } = useAtomValue(document.state);
  const isDirty = useAtomValue(document.isDirty);
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  const now = useNow();

  function standing(): string {
    if (save.kind === 'saving') {
      return 'Saving…';
    }
    if (!isDirty) {
      return save.kind === 'saved' ? 'Saved' : 'No edits';
    }
    const isAsRestored = draftFrom !== undefined && !status?.canUndo;
    return isAsRestored ? `Edited ${timeAgo(draftFrom, now)}` : 'Unsaved';
  }

  return (
    <View className="-mx-2 -my-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="shrink grow basis-96 flex-row items-center pl-2">
        <View className="flex-1">
          <Text
            variant="detail"
            tone={isDirty ? 'warn' : 'soft'}
            numberOfLines={1}
            className="font-semibold"
          >
            {standing()}
          </Text>
          <Text variant="detail" tone="faint" numberOfLines={1} className="text-[12px]">
            {status && `${status.line}:${status.column} · `}{describeFormat(content.format)}
          </Text>
        </View>
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={!status?.canUndo}
          onPress={() => page()?.run('undo')}
        />
        <IconButton
          icon={Redo2}
          label="Redo"
          disabled={!status?.canRedo}
          onPress={() => page()?.run('redo')}
        />
        <Button
          label={saving.saveLabel}
          disabled={!isDirty}
          busy={save.kind === 'saving'}
          onPress={saving.save}
        />
      </View>
      <View className="shrink grow basis-72 flex-row">
        <EditorKeys page={page} />
        {keyboardOpen && (
          <IconButton
            icon={KeyboardOff}
            tone="soft"
            label="Hide keyboard"
            onPress={() => page()?.hideKeyboard()}
          />
        )}
      </View>
    </View>
  );
}
