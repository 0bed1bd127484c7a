import type { Services } from '@shellhaul/mobile/src/services';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { FakeSshClient } from '../fake-ssh/fake-ssh-client';
import { afterEach } from '@jest/globals';
import { AppProvider } from '@shellhaul/mobile/src/app-context';
import { NativeMenu } from '@shellhaul/mobile/src/platform/native-menu';
import { act, cleanupAsync, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { TestDevice } from '../device/test-device';
import { createFakeSshClient } from '../fake-ssh/fake-ssh-client';

configure({ asyncUtilTimeout: 20_000 });

const devices: ScreenDevice[] = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(devices.splice(0).map(device => device.discard()));
});

/** A phone whose real routes draw on React Native's test renderer, with hosts in memory. */
class ScreenDevice extends TestDevice implements Services {
  override ssh: FakeSshClient = createFakeSshClient();
  Menu = NativeMenu;
  // Web views cannot mount here.
  TerminalView: Services['TerminalView'] = () => null;
  EditorView: Services['EditorView'] = () => null;

  private readonly backHandlers = new Set<() => void>();

  interceptBack: Services['interceptBack'] = (onBack) => {
    this.backHandlers.add(onBack);
    return () => this.backHandlers.delete(onBack);
  };

  async pressBack(): Promise<void> {
    await act(async () => [...this.backHandlers].at(-1)?.());
  }
}

interface App {
  device: ScreenDevice;
  workbench: Workbench;
  /** Draws the app at `route`. Set the workbench up first. */
  show: (route?: string) => Promise<void>;
}

/** A new phone that is past onboarding. */
export async function launchApp(services: Partial<Services> = {}): Promise<App> {
  const device = Object.assign(new ScreenDevice(), services);
  devices.push(device);
  const workbench = await device.launch();
  await workbench.welcomed.set(true);

  async function show(route: string = '/'): Promise<void> {
    // Not renderRouter, which turns fake timers on: the workbench needs real ones.
    await renderAsync(
      <AppProvider services={device} workbench={workbench}>
        <ExpoRoot context={getMockContext('apps/mobile/src/app')} location={route} />
      </AppProvider>,
    );
  }

  return { device, workbench, show };
}

export async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function type(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks `item` from the native menu that the button called `opener` opens. */
export async function pickFromMenu(opener: string | RegExp, item: string): Promise<void> {
  const button = await screen.findByRole('button', { name: opener });
  await act(async () => fireEvent(button, 'pressAction', { nativeEvent: { event: item } }));
}
