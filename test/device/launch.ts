import type { Workbench } from '@shellhaul/workbench/workbench';
import { onTestFinished } from 'vitest';
import { TestDevice } from './test-device';

type DeviceSettings = Partial<Pick<
  TestDevice,
  'ssh' | 'deviceName' | 'defaultServerUrl' | 'defaultAiEndpoint' | 'createBilling'
>>;

/** Launches the app on a new phone that lasts until the end of the current test. */
export async function launchOnNewDevice(
  settings: DeviceSettings = {},
): Promise<{ device: TestDevice; workbench: Workbench }> {
  const device = Object.assign(new TestDevice(), settings);
  onTestFinished(() => device.discard());
  return { device, workbench: await device.launch() };
}
