import type { DraftEntry } from '@shellhaul/workbench/editor/drafts';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/leaving';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { timeAgo, useNow } from '../../ui/time';
import { useFileNames } from './file-names';
import { useOpenInEditor } from './use-open-in-editor';

export function DraftsScreen(): ReactNode {
  const drafts = useAtomValue(useWorkbench().editor.drafts);
  const empty = (
    <EmptyState
      icon={FileCheck}
      title="Nothing is unsaved"
      message="Edits to a host's file wait here until you save or discard them."
    >
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </EmptyState>
  );
  return (
    <Screen title="Unsaved edits">
      <CardList
        items={drafts}
        keyOf={draft => `${draft.hostId}:${draft.path}`}
        renderRow={draft => <DraftRow draft={draft} />}
        empty={empty}
      />
    </Screen>
  );
}

function DraftRow({ draft }: { draft: DraftEntry }): ReactNode {
  const { editor } = useWorkbench();
  const { name, path, host } = useFileNames(draft);
  const dialogs = useDialogs();
  const open = useOpenInEditor();
  const now = useNow();

  async function discard(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Discard your edits to “${name}”?`,
      message: `They cannot be brought back. The file on ${host} stays as it is.`,
      confirmLabel: 'Discard edits',
      destructive: true,
    });
    if (confirmed) {
      await editor.discardDraft(draft);
    }
  }

  return (
    <Row
      icon={FilePen}
      iconTone="warn"
      title={name}
      subtitle={(
        <>
          <Text mono variant="detail" numberOfLines={1} ellipsizeMode="head">{path}</Text>
          <Text variant="detail">{timeAgo(draft.editedAt, now)} · {host}</Text>
        </>
      )}
      onPress={() => open(draft.hostId, draft.path)}
      menu={[{ label: 'Discard edits', destructive: true, onPress: discard }]}
    />
  );
}
