'use dom';

import type { DOMImperativeFactory } from 'expo/dom';
import type { ReactNode, Ref } from 'react';
import type { EditorViewProps, PageDocument, PageHandle } from './page/bridge';
import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';
import { CodePage } from './page/code-page';

/** The editor's web view. Its handle works from the first `onStatus` on. */
export default function EditorView(props: EditorViewProps): ReactNode {
  const { ref, revision, scheme, fontSize, wrap } = props;
  const rootRef = useRef<HTMLDivElement>(null);
  const pageRef = useRef<CodePage>(null);

  // Expo types a handle's arguments as any JSON, so it takes none with narrower ones.
  useDOMImperativeHandle(ref as Ref<DOMImperativeFactory>, () => {
    const handle: PageHandle = {
      run: command => pageRef.current?.run(command),
      insert: text => pageRef.current?.insert(text),
      find: query => pageRef.current?.find(query),
      goToLine: line => pageRef.current?.goToLine(line),
      hideKeyboard: () => pageRef.current?.hideKeyboard(),
    };
    return handle as unknown as DOMImperativeFactory;
  }, []);

  // Across the bridge, every render brings new functions.
  const load = useEffectEvent(props.load);
  const onEdit = useEffectEvent(props.onEdit);
  const onStatus = useEffectEvent(props.onStatus);
  const show = useEffectEvent((document: PageDocument) => {
    const appearance = { scheme, fontSize, wrap };
    pageRef.current ??= new CodePage(rootRef.current!, document, appearance, { onEdit, onStatus });
    pageRef.current.show(document);
  });

  useEffect(() => {
    let isWanted = true;
    void load().then((document) => {
      if (isWanted) {
        show(document);
      }
    });
    return () => {
      isWanted = false;
    };
  }, [revision]);

  useEffect(() => {
    pageRef.current?.setAppearance({ scheme, fontSize, wrap });
  }, [scheme, fontSize, wrap]);

  useEffect(() => {
    const resizes = new ResizeObserver(() => pageRef.current?.revealCursor());
    resizes.observe(rootRef.current!);
    return () => {
      resizes.disconnect();
      pageRef.current?.destroy();
      pageRef.current = null;
    };
  }, []);

  return <div ref={rootRef} style={{ position: 'absolute', inset: 0 }} />;
}
