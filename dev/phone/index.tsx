/* eslint-disable perfectionist/sort-imports -- Cryptography is installed before anything loads. */
import '@shellhaul/mobile/src/platform/install-crypto';
import type { PhoneSettings } from '../app-settings';
import { AppWorkbench } from '@shellhaul/mobile/src/app-workbench';
import { startBackgroundSync } from '@shellhaul/mobile/src/platform/background-sync';
import { createPhoneServices } from '@shellhaul/mobile/src/platform/phone-services';
import { Root } from '@shellhaul/mobile/src/root';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { BILLING_PRESETS, setBilling } from '../billing-controls';
import { createFakeBilling } from '../billing.fake';
import { addSamples } from '../sample-library';

const settings: PhoneSettings = JSON.parse(process.env.EXPO_PUBLIC_DEV_SETTINGS!);
const services = {
  ...createPhoneServices(settings.serverUrl),
  createBilling: createFakeBilling,
  defaultAiEndpoint: settings.aiEndpoint,
};
const workbench = new AppWorkbench(services);

void workbench.get().then(opened => addSamples(opened, settings.demoLogin));
void registerDevMenuItems(Object.entries(BILLING_PRESETS).map(([name, preset]) => ({
  name: `Billing: ${name}`,
  callback: () => void workbench.get().then(opened => setBilling(opened, preset)),
  shouldCollapse: true,
})));

startBackgroundSync(workbench);
registerRootComponent(() => <Root services={services} workbench={workbench} />);
