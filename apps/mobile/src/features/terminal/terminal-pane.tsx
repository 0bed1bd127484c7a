import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { PageEvent } from './page/terminal-page';
import type { TerminalHandle } from './terminal-view';
import * as Clipboard from 'expo-clipboard';
import { router, useIsFocused } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useWorkbench } from '../../app-context';
import { useAttempt } from '../../ui/action';
import { openDialogsAtom } from '../../ui/dialogs/open-dialogs';
import { KeyRow } from './key-row';
import { terminalBackground } from './page/terminal-theme';
import { SelectionBar } from './selection-bar';
import { ShellNotice } from './shell-notice';
import { useAppearance } from './use-appearance';
import { useOpenLink } from './use-open-link';
import { usePaste } from './use-paste';

/** The page scrolls by itself, and the key row takes the place of iOS's bar above the keyboard. */
const WEB_VIEW = {
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
  scrollEnabled: false,
} as const;

interface TerminalPaneProps {
  host: Host;
  visible: boolean;
}

export function TerminalPane(props: TerminalPaneProps): ReactNode {
  // Android cannot reload a web view whose process has died, so a new one takes its place.
  const [views, setViews] = useState(0);
  return <TerminalWithKeys key={views} {...props} onViewDied={() => setViews(views + 1)} />;
}

function TerminalWithKeys(props: TerminalPaneProps & { onViewDied: () => void }): ReactNode {
  const { host, visible, onViewDied } = props;
  const services = useServices();
  const { connections, terminals } = useWorkbench();
  const terminal = terminals.of(host.id);
  const shell = useAtomValue(terminal.state).kind;
  const connected = useAtomValue(connections.state(host.id)).kind === 'connected';
  const [selection, setSelection] = useAtom(terminal.selection);
  const [pageLoads, setPageLoads] = useState(0);
  const viewRef = useRef<TerminalHandle>(null);
  const appearance = useAppearance();
  const inFront = useIsInFront() && visible;
  const attempt = useAttempt();
  const paste = usePaste(terminal.input, host.data.label);
  const openLink = useOpenLink();

  useEffect(() => {
    return pageLoads > 0 ? terminal.attach(write => viewRef.current?.write?.(write)) : undefined;
  }, [terminal, pageLoads]);

  // The shell waits for the page, so that it starts at the right size.
  const wantsShell = visible && connected && pageLoads > 0 && shell === 'idle';
  useEffect(() => {
    if (wantsShell) {
      terminal.openForView();
    }
  }, [terminal, wantsShell]);

  useEffect(() => {
    if (!inFront) {
      viewRef.current?.setFocus?.(false);
    }
  }, [inFront]);

  function followInput(wantsKeyboard: boolean): void {
    viewRef.current?.followInput?.();
    if (wantsKeyboard) {
      viewRef.current?.setFocus?.(true);
    }
  }

  async function pasteAndFollow(text: string): Promise<void> {
    await paste(text);
    followInput(true);
  }

  function compose(): void {
    router.push({ pathname: '/composer', params: { hostId: host.id } });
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
      case 'pasted':
        return attempt(() => pasteAndFollow(event.text));
      case 'selected':
        return setSelection(event.text);
      case 'link-tapped':
        return attempt(() => openLink(event.url));
    }
  }

  return (
    <View className="flex-1">
      {connected && <ShellNotice terminal={terminal} />}
      <View className="flex-1" style={{ backgroundColor: terminalBackground(appearance.scheme) }}>
        <services.TerminalView
          {...appearance}
          ref={viewRef}
          onEvent={onEvent}
          dom={{ ...WEB_VIEW, onRenderProcessGone: onViewDied }}
        />
      </View>
      <AboveKeyboard>
        <View aria-hidden={selection !== ''}>
          <KeyRow
            input={terminal.input}
            enabled={shell === 'open'}
            onPressed={followInput}
            onPaste={() => attempt(async () => pasteAndFollow(await Clipboard.getStringAsync()))}
            onCompose={compose}
          />
        </View>
        {selection !== '' && (
          <SelectionBar
            text={selection}
            onSelect={extent => viewRef.current?.select?.(extent)}
            onCompose={compose}
          />
        )}
      </AboveKeyboard>
    </View>
  );
}

/** Behind another screen or a dialog, the terminal must not keep the keyboard. */
function useIsInFront(): boolean {
  const hasDialog = useAtomValue(openDialogsAtom).length > 0;
  return useIsFocused() && !hasDialog;
}

function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  const marginBottom = keyboardOpen ? 0 : bottom;
  return <View className="border-t border-rule py-0.5" style={{ marginBottom }}>{children}</View>;
}
