/* eslint-disable perfectionist/sort-imports -- Cryptography is installed before anything loads. */
import './src/platform/install-crypto';
import { registerRootComponent } from 'expo';
import { AppWorkbench } from './src/app-workbench';
import { createPhoneServices } from './src/platform/phone-services';
import { Root } from './src/root';

const services = createPhoneServices(process.env.EXPO_PUBLIC_SERVER_URL);
const workbench = new AppWorkbench(services);

registerRootComponent(() => <Root services={services} workbench={workbench} />);
