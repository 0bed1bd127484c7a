import type { HostTerminal } from '@shellhaul/workbench/terminal/host-terminal';
import type { RefObject } from 'react';
import type { PageEvent } from './page/terminal-page';
import type { TerminalHandle } from './terminal-view';
import { toByteArray } from 'base64-js';
import { useIsFocused } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { useAttempt } from '../../ui/action';
import { openDialogsAtom } from '../../ui/dialogs/open-dialogs';
import { useOpenLink } from './use-open-link';
import { usePaste } from './use-paste';

interface TerminalBridge {
  viewRef: RefObject<TerminalHandle | null>;
  onEvent: (event: PageEvent) => void;
  /** Whether the page has loaded and told its size. */
  ready: boolean;
  followInput: (wantsKeyboard: boolean) => void;
  paste: (text: string) => Promise<void>;
  select: (extent: 'all' | 'nothing') => void;
}

/** Joins a host's terminal to the web view that draws it. */
export function useTerminalBridge(
  terminal: HostTerminal,
  hostLabel: string,
  visible: boolean,
): TerminalBridge {
  const viewRef = useRef<TerminalHandle>(null);
  const [pageLoads, setPageLoads] = useState(0);
  const setSelection = useSetAtom(terminal.selection);
  const commandsEntered = useAtomValue(terminal.input.commandsEntered);
  const hasDialog = useAtomValue(openDialogsAtom).length > 0;
  const mayHoldKeyboard = useIsFocused() && visible && !hasDialog;
  const attempt = useAttempt();
  const pasteAfterAsking = usePaste(terminal.input, hostLabel);
  const openLink = useOpenLink();

  useEffect(() => {
    return pageLoads > 0 ? terminal.attach(write => viewRef.current?.write?.(write)) : undefined;
  }, [terminal, pageLoads]);

  useEffect(() => {
    viewRef.current?.followInput?.();
  }, [commandsEntered]);

  useEffect(() => {
    if (!mayHoldKeyboard) {
      viewRef.current?.setFocus?.(false);
    }
  }, [mayHoldKeyboard]);

  function followInput(wantsKeyboard: boolean): void {
    viewRef.current?.followInput?.();
    if (wantsKeyboard) {
      viewRef.current?.setFocus?.(true);
    }
  }

  async function paste(text: string): Promise<void> {
    await pasteAfterAsking(text);
    followInput(true);
  }

  function onEvent(event: PageEvent): void {
    switch (event.kind) {
      case 'ready':
        terminal.resize(event.size);
        return setPageLoads(count => count + 1);
      case 'resized':
        return terminal.resize(event.size);
      case 'drawn':
        return terminal.acknowledge(event.writeId);
      case 'typed':
        return terminal.input.type(event.text);
      case 'mouse-bytes':
        return terminal.sendBytes(toByteArray(event.base64));
      case 'pasted':
        return attempt(() => paste(event.text));
      case 'selected':
        return setSelection(event.text);
      case 'link-tapped':
        return attempt(() => openLink(event.url));
    }
  }

  return {
    viewRef,
    onEvent,
    ready: pageLoads > 0,
    followInput,
    paste,
    select: extent => viewRef.current?.select?.(extent),
  };
}
