/* eslint-disable perfectionist/sort-imports -- Cryptography is installed before anything loads. */
import './src/platform/install-crypto';
import { registerRootComponent } from 'expo';
import { AppWorkbench } from './src/app-workbench';
import { startBackgroundSync } from './src/platform/background-sync';
import { createPhoneServices } from './src/platform/phone-services';
import { Root } from './src/root';

const services = createPhoneServices(process.env.EXPO_PUBLIC_SERVER_URL);
const workbench = new AppWorkbench(services);

startBackgroundSync(workbench);
registerRootComponent(() => <Root services={services} workbench={workbench} />);
