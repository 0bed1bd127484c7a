import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { SessionTab } from './show-session';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { GoneScreen } from '../../ui/gone-screen';
import { PillSwitch } from '../../ui/pill-switch';
import { useIsCramped, useIsLandscapePhone } from '../../ui/room';
import { Screen, Toolbar } from '../../ui/screen';
import { FilesPane } from '../files/files-pane';
import { useHost } from '../hosts/use-hosts';
import { RunsPane } from '../runner/runs-pane';
import { TerminalPane } from '../terminal/terminal-pane';
import { ConnectionBanner } from './connection-banner';
import { KeptPane } from './kept-pane';
import { LandscapeHeader } from './landscape-header';
import { SessionMenu } from './session-menu';
import { SessionTitle } from './session-title';

const TABS: { value: SessionTab; label: string }[] = [
  { value: 'terminal', label: 'Terminal' },
  { value: 'files', label: 'Files' },
  { value: 'runner', label: 'Runner' },
];

export function SessionScreen(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const host = useHost(id);
  const shown = TABS.find(each => each.value === tab)?.value ?? 'terminal';
  return host ? <SessionHub key={host.id} host={host} tab={shown} /> : <DeletedHost />;
}

function SessionHub({ host, tab }: { host: Host; tab: SessionTab }): ReactNode {
  const { connections, terminals } = useWorkbench();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  const landscape = useIsLandscapePhone();
  const cramped = useIsCramped();

  useLayoutEffect(() => {
    connections.startConnecting(host.id);
    const terminal = terminals.of(host.id);
    return () => terminal.forgetEndedShell();
  }, [connections, terminals, host.id]);

  function switchTo(next: SessionTab): void {
    Keyboard.dismiss();
    router.setParams({ tab: next });
  }

  // React Native's own Keyboard.dismiss does not reach a field inside a web view.
  const hideKeyboard = (): Promise<void> => KeyboardController.dismiss();
  const actions = (
    <>
      {keyboardOpen && (
        <IconButton icon={KeyboardOff} label="Hide keyboard" onPress={hideKeyboard} />
      )}
      <SessionMenu host={host} />
    </>
  );
  const pills = <PillSwitch label="Session" options={TABS} value={tab} onChange={switchTo} />;

  return (
    <Screen title={host.data.label} actions={actions}>
      <Stack.Screen
        options={{
          headerShown: !landscape,
          headerTitle: () => <SessionTitle host={host} />,
          // iOS 26 takes any drag to the right for Back, and that is also how text is selected.
          fullScreenGestureEnabled: false,
        }}
      />
      {landscape && <LandscapeHeader host={host} pills={pills} actions={actions} />}
      {!landscape && !cramped && <Toolbar>{pills}</Toolbar>}
      <ConnectionBanner host={host} />
      <View className="flex-1">
        <KeptPane shown={tab === 'terminal'}>
          <TerminalPane host={host} visible={tab === 'terminal'} />
        </KeptPane>
        <KeptPane shown={tab === 'files'}>
          <FilesPane hostId={host.id} visible={tab === 'files'} />
        </KeptPane>
        <KeptPane shown={tab === 'runner'}>
          <RunsPane hostId={host.id} />
        </KeptPane>
      </View>
    </Screen>
  );
}

function DeletedHost(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ headerShown: true, headerTitle: undefined }} />
      <GoneScreen noun="host" />
    </>
  );
}
