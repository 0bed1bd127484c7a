import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { ReactNode, RefObject } from 'react';
import type { PageDocument, PageHandle, PageStatus } from './page/bridge';
import { languageOf } from '@shellhaul/workbench/editor/language';
import { useAtomValue } from 'jotai';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices, useWorkbench } from '../../app-context';
import { useScheme } from '../../ui/theme';

const FONT_POINTS = 14;

const WEB_VIEW = {
  // CodeMirror scrolls its own text, and the screen keeps clear of the keyboard and the insets.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
} as const;

interface EditorPageProps {
  pageRef: RefObject<PageHandle | null>;
  document: TextDocument;
  revision: number;
  /** `null` from when the web view dies until the next one is ready. */
  onStatus: (status: PageStatus | null) => void;
}

/** Holds the web view. Each render sends it every prop, so a keystroke must not cause one. */
export const EditorPage = memo((props: EditorPageProps): ReactNode => {
  const { pageRef, document, revision, onStatus } = props;
  const services = useServices();
  const { editorWrap } = useAtomValue(useWorkbench().library.preferences);
  const { fontScale } = useWindowDimensions();
  const scheme = useScheme();
  const [deaths, setDeaths] = useState(0);

  async function load(): Promise<PageDocument> {
    const { content: { text, format }, file, revision } = document.get();
    return {
      text,
      revision,
      language: languageOf(file.path, text),
      hasMixedLineEnds: format.lineEnds === 'mixed',
      cursor: document.cursor,
    };
  }

  /** Android cannot reload a web view whose process has died, so a new one takes its place. */
  function replaceWebView(): void {
    // Expo fills the ref only while it is empty.
    pageRef.current = null;
    onStatus(null);
    setDeaths(count => count + 1);
  }

  return (
    <View className="flex-1 border-t border-rule bg-card">
      <services.EditorView
        key={deaths}
        ref={pageRef}
        revision={revision}
        scheme={scheme}
        fontSize={Math.round(FONT_POINTS * fontScale)}
        wrap={editorWrap}
        load={load}
        onEdit={(editedRevision, changes) => document.edit(editedRevision, changes)}
        onStatus={(status) => {
          document.noteCursor(status.cursor);
          onStatus(status);
        }}
        dom={{
          ...WEB_VIEW,
          onContentProcessDidTerminate: replaceWebView,
          onRenderProcessGone: replaceWebView,
        }}
      />
    </View>
  );
});
