import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { ReactNode } from 'react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { Screen, ScrollScreen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { EditorScreen } from './editor-screen';
import { useFileNames } from './file-names';
import { LogScreen } from './log/log-screen';
import { NotOpened } from './not-opened';

export function FileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useWorkbench().editor.find(id);
  // An id lasts only as long as the app runs. What was unsaved in its file is among the drafts.
  return file ? <OpenedFile key={id} file={file} /> : <Redirect href="/editor" />;
}

function OpenedFile({ file }: { file: OpenFile }): ReactNode {
  const view = useAtomValue(file.view);
  const { name, host } = useFileNames(file.file);

  useEffect(() => {
    file.enter();
    return () => void file.leave();
  }, [file]);

  switch (view.kind) {
    case 'loading':
      return <Screen title={name}><LoadingState message={`Reading from ${host}…`} /></Screen>;
    case 'editing':
      return <EditorScreen file={file} document={view.document} draftFrom={view.draftFrom} />;
    case 'viewing':
      return <LogScreen file={file} viewer={view.viewer} />;
    default:
      return <ScrollScreen title={name}><NotOpened file={file} view={view} /></ScrollScreen>;
  }
}
