import type { DeviceFiles } from '@shellhaul/workbench/transfers/device-files';

export function createBrowserDeviceFiles(): DeviceFiles {
  return {};
}
