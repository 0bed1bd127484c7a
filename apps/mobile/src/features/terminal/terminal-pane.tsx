import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useWorkbench } from '../../app-context';
import { useAttempt } from '../../ui/action';
import { KeyRow } from './key-row';
import { terminalBackground } from './page/terminal-theme';
import { SelectionBar } from './selection-bar';
import { ShellNotice } from './shell-notice';
import { useAppearance } from './use-appearance';
import { useTerminalBridge } from './use-terminal-bridge';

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
  const selection = useAtomValue(terminal.selection);
  const bridge = useTerminalBridge(terminal, host.data.label, visible);
  const appearance = useAppearance();
  const attempt = useAttempt();

  // The shell waits for the page, so that it starts at the right size.
  const wantsShell = visible && connected && bridge.ready && shell === 'idle';
  useEffect(() => {
    if (wantsShell) {
      terminals.openIfConnected(host.id);
    }
  }, [terminals, host.id, wantsShell]);

  function compose(): void {
    router.navigate({ pathname: '/composer', params: { hostId: host.id } });
  }

  return (
    <View className="flex-1">
      <ShellNotice hostId={host.id} />
      <View className="flex-1" style={{ backgroundColor: terminalBackground(appearance.scheme) }}>
        <services.TerminalView
          {...appearance}
          ref={bridge.viewRef}
          onEvent={bridge.onEvent}
          dom={{ ...WEB_VIEW, onRenderProcessGone: onViewDied }}
        />
      </View>
      <AboveKeyboard>
        <View aria-hidden={selection !== ''}>
          <KeyRow
            input={terminal.input}
            enabled={shell === 'open'}
            onPressed={bridge.followInput}
            onPaste={() => attempt(async () => bridge.paste(await Clipboard.getStringAsync()))}
            onCompose={compose}
          />
        </View>
        {selection !== '' && (
          <SelectionBar text={selection} onSelect={bridge.select} onCompose={compose} />
        )}
      </AboveKeyboard>
    </View>
  );
}

function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  const marginBottom = keyboardOpen ? 0 : bottom;
  return <View className="border-t border-rule py-0.5" style={{ marginBottom }}>{children}</View>;
}
