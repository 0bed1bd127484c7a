/* eslint-disable perfectionist/sort-imports -- NativeWind's styles must load before its runtime. */
import '@shellhaul/mobile/global.css';
import './phone-frame.css';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { PreviewSettings } from '../app-settings';
import type { BillingSettings } from '../billing-controls';
import { AppWorkbench } from '@shellhaul/mobile/src/app-workbench';
import { Root } from '@shellhaul/mobile/src/root';
import { registerRootComponent } from 'expo';
import { connectBridge } from '../bridge/client';
import { BILLING_PRESETS, setBilling } from '../billing-controls';
import { addSamples } from '../sample-library';
import { createPreviewServices } from './services';

declare global {
  interface Window {
    /** Browser tests share one build, and each hands in its own settings here. */
    previewSettings?: PreviewSettings;
    /** For the browser's console, and for tests that need very many records. */
    workbench?: Workbench;
    setBilling: (settings: BillingSettings) => Promise<void>;
    billingPresets: typeof BILLING_PRESETS;
  }
}

const settings: PreviewSettings
  = window.previewSettings ?? JSON.parse(process.env.EXPO_PUBLIC_DEV_SETTINGS!);
const bridge = connectBridge(new WebSocket(settings.bridgeUrl));
const services = createPreviewServices(bridge.ssh, settings);
const workbench = new AppWorkbench(services);

window.billingPresets = BILLING_PRESETS;
window.setBilling = async billing => setBilling(await workbench.get(), billing);

if (settings.skipsOnboarding) {
  void workbench.get().then(opened => opened.welcomed.set(true));
}

void Promise.all([workbench.get(), bridge.demoLogin()]).then(async ([opened, demoLogin]) => {
  window.workbench = opened;
  if (demoLogin) {
    await addSamples(opened, demoLogin);
  }
});

registerRootComponent(() => <Root services={services} workbench={workbench} />);
