import type { FileView, OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { ReactNode } from 'react';
import Binary from 'lucide-react-native/icons/binary';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useDownload } from '../transfers/use-download';
import { useSudo } from './use-sudo';

const NOT_TEXT = {
  'not-utf8': 'It has bytes that are not valid UTF-8.',
  'binary': 'It has NUL bytes, as binary files and UTF-16 text do.',
};

interface NotOpenedProps {
  file: OpenFile;
  view: Exclude<FileView, { kind: 'loading' | 'editing' | 'viewing' }>;
}

/** Why a file is not on the screen, and what can be done about it. */
export function NotOpened({ file, view }: NotOpenedProps): ReactNode {
  const { editor } = useWorkbench();
  const { hostId, path } = file.file;
  const download = useDownload(hostId);
  const sudo = useSudo(hostId);

  async function discardAndOpen(): Promise<void> {
    await editor.discardDraft(file.file);
    await file.retry();
  }

  switch (view.kind) {
    case 'not-text':
      return (
        <EmptyState
          icon={Binary}
          tone="warn"
          title="This file is not UTF-8 text"
          message={`${NOT_TEXT[view.reason]} As Latin-1, each byte shows as one character, and `
            + 'those that you leave alone are saved as they are.'}
        >
          <Button label="Download" onPress={() => download([path])} />
          <Button label="Open as Latin-1" variant="secondary" onPress={() => file.openAsLatin1()} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState icon={FileLock} tone="warn" title="This file is locked" message={view.message}>
          <Button label="Open with sudo" onPress={() => file.retry({ sudo })} />
          <Button label="Try again" variant="secondary" onPress={() => file.retry()} />
        </EmptyState>
      );
    case 'unreadable-draft':
      return (
        <EmptyState icon={FileLock} title="Your edits cannot be read here" message={view.message}>
          <Button label="Discard them and open the file" onPress={discardAndOpen} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState icon={FileX} tone="danger" title="The file did not open" message={view.message}>
          <Button label="Try again" onPress={() => file.retry()} />
        </EmptyState>
      );
  }
}
