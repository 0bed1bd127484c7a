import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { ReactNode } from 'react';
import type { PageHandle, PageStatus } from './page/bridge';
import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useRef, useState } from 'react';
import { IconButton } from '../../ui/button';
import { openDialogsAtom } from '../../ui/dialogs/open-dialogs';
import { Screen } from '../../ui/screen';
import { EditBar } from './edit-bar';
import { EditorMenu } from './editor-menu';
import { EditorPage } from './editor-page';
import { useFileNames } from './file-names';
import { FindBar } from './find-bar';
import { MoveNotice } from './move-notice';
import { PathLine } from './path-line';
import { SaveNotice } from './save-notice';
import { useLeavingGuard } from './use-leaving-guard';
import { useSaving } from './use-saving';

interface EditorScreenProps {
  file: OpenFile;
  document: TextDocument;
  draftFrom: number | undefined;
}

export function EditorScreen({ file, document, draftFrom }: EditorScreenProps): ReactNode {
  const { file: place, revision, needsSudo } = useAtomValue(document.state);
  const names = useFileNames(place);
  const saving = useSaving(file, document);
  const [finding, setFinding] = useState(false);
  const [status, setStatus] = useState<PageStatus | null>(null);
  const pageRef = useRef<PageHandle>(null);
  const isReady = status !== null;
  // The handle has no methods until its page has started. A caller from before a web view died
  // still sees `isReady`, but reaches the handle of the new one.
  const page = useCallback(() => {
    return isReady && pageRef.current?.run ? pageRef.current : null;
  }, [isReady]);
  const hasDialog = useAtomValue(openDialogsAtom).length > 0;
  const shared = { document, page, saving };

  useLeavingGuard(document, names, saving);

  // React Native cannot dismiss a keyboard that a web view has raised.
  useEffect(() => {
    if (hasDialog) {
      page()?.hideKeyboard();
    }
  }, [hasDialog, page]);

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Find and replace"
        selected={finding}
        onPress={() => setFinding(!finding)}
      />
      <EditorMenu {...shared} file={file} lineCount={status?.lineCount ?? 1} />
    </>
  );
  const footer = finding
    ? <FindBar page={page} matches={status?.matches ?? null} onClose={() => setFinding(false)} />
    : <EditBar {...shared} draftFrom={draftFrom} status={status} />;

  return (
    <Screen title={names.name} actions={actions} footer={footer}>
      <PathLine names={names} usesSudo={needsSudo} />
      <MoveNotice file={place} />
      <SaveNotice document={document} saving={saving} />
      <EditorPage pageRef={pageRef} document={document} revision={revision} onStatus={setStatus} />
    </Screen>
  );
}
