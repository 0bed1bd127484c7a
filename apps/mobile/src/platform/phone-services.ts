import type { Services } from '../services';
import { createSsh2Client } from '@shellhaul/ssh/ssh2/client';
import { createServerBilling } from '@shellhaul/workbench/plans/server-billing';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';
import { createPrivateKey } from 'react-native-quick-crypto';
import EditorView from '../features/editor/editor-view';
import TerminalView from '../features/terminal/terminal-view';
import { createDeviceFiles } from './device-files';
import { watchForeground, watchOnline } from './device-flags';
import { documents } from './documents';
import { NativeMenu } from './native-menu';
import { privateFolder } from './private-folder';
import { secureStore } from './secure-store';
import { openSocket } from './socket';
import { openSqlite } from './sqlite';

export function createPhoneServices(defaultServerUrl: string | undefined): Services {
  return {
    ssh: createSsh2Client(openSocket, createPrivateKey),
    openDatabase: () => openSqlite(privateFolder().uri),
    secureStore,
    deviceFiles: createDeviceFiles(),
    documents,
    online: watchOnline(),
    foreground: watchForeground(),
    keepAwake: { hold: activateKeepAwakeAsync, release: deactivateKeepAwake },
    deviceName: Constants.deviceName ?? 'Phone',
    defaultServerUrl,
    createBilling: createServerBilling,
    Menu: NativeMenu,
    TerminalView,
    EditorView,
    interceptBack,
  };
}

function interceptBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
