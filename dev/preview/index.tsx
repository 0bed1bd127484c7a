/* eslint-disable perfectionist/sort-imports -- NativeWind's styles must load before its runtime. */
import '@shellhaul/mobile/global.css';
import './phone-frame.css';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { PreviewSettings } from '../app-settings';
import { AppWorkbench } from '@shellhaul/mobile/src/app-workbench';
import { Root } from '@shellhaul/mobile/src/root';
import { registerRootComponent } from 'expo';
import { connectBridge } from '../bridge/client';
import { addSamples } from '../sample-library';
import { createPreviewServices } from './services';

declare global {
  interface Window {
    /** Browser tests share one build, and each hands in its own settings here. */
    previewSettings?: PreviewSettings;
    /** For the browser's console, and for tests that need very many records. */
    workbench?: Workbench;
  }
}

const settings: PreviewSettings
  = window.previewSettings ?? JSON.parse(process.env.EXPO_PUBLIC_DEV_SETTINGS!);
const bridge = connectBridge(new WebSocket(settings.bridgeUrl));
const services = createPreviewServices(bridge.ssh, settings.serverUrl);
const workbench = new AppWorkbench(services);

void Promise.all([workbench.get(), bridge.demoLogin()]).then(async ([opened, demoLogin]) => {
  window.workbench = opened;
  if (demoLogin) {
    await addSamples(opened, demoLogin);
  }
});

registerRootComponent(() => <Root services={services} workbench={workbench} />);
