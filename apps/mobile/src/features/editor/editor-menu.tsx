import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { ReactNode } from 'react';
import type { PageHandle } from './page/bridge';
import type { Saving } from './use-saving';
import { Failure } from '@shellhaul/model/failure';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { MenuButton } from '../../ui/menu';
import { DifferenceList } from './difference-list';
import { useFileMenu } from './use-file-menu';
import { useSudo } from './use-sudo';

interface EditorMenuProps {
  file: OpenFile;
  document: TextDocument;
  page: () => PageHandle | null;
  lineCount: number;
  saving: Saving;
}

export function EditorMenu(props: EditorMenuProps): ReactNode {
  const { file, document, page, lineCount, saving } = props;
  const { library } = useWorkbench();
  const { editorWrap } = useAtomValue(library.preferences);
  const { file: place, base, canUndoSave, needsSudo } = useAtomValue(document.state);
  const isDirty = useAtomValue(document.isDirty);
  const dialogs = useDialogs();
  const copy = useCopy();
  const sudo = useSudo(place.hostId);
  const fileItems = useFileMenu(place);

  async function goToLine(): Promise<void> {
    const line = await dialogs.askText({
      title: 'Go to line',
      label: 'Line number',
      hint: `From 1 to ${lineCount}`,
      kind: 'number',
      confirmLabel: 'Go',
      submit: text => readLineNumber(text, lineCount),
    });
    if (line !== undefined) {
      page()?.goToLine(line);
    }
  }

  function reviewEdits(): Promise<void> {
    return dialogs.show(close => (
      <Sheet title="Your unsaved edits" footer={<Button label="Done" onPress={close} />}>
        <DifferenceList rows={document.difference()} />
      </Sheet>
    ));
  }

  return (
    <MenuButton
      label="More for this file"
      items={[
        { label: 'Go to line', onPress: goToLine },
        {
          label: 'Wrap lines',
          checked: editorWrap,
          onPress: () => library.setPreferences({ editorWrap: !editorWrap }),
        },
        { label: 'Review edits', disabled: !isDirty, onPress: reviewEdits },
        { label: 'Save as', onPress: saving.saveAs },
        { label: 'Undo last save', disabled: !canUndoSave, onPress: saving.undoSave },
        { label: 'Reload', onPress: saving.reload },
        {
          label: 'Follow as a log',
          disabled: isDirty || base.isGenerated,
          onPress: () => file.load({ follow: true, sudo: needsSudo ? sudo : undefined }),
        },
        { label: 'Copy all text', onPress: () => copy('Text', document.get().content.text) },
        ...fileItems,
      ]}
    />
  );
}

function readLineNumber(text: string, lineCount: number): number {
  const line = Number(text);
  if (!Number.isInteger(line) || line < 1 || line > lineCount) {
    throw new Failure('no-such-line', `Enter a number from 1 to ${lineCount}.`);
  }
  return line;
}
