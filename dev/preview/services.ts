import type { Services } from '@shellhaul/mobile/src/services';
import type { SshClient } from '@shellhaul/ssh/client';
import type { SecureStore } from '@shellhaul/workbench/storage/secure-store';
import type { PreviewSettings } from '../app-settings';
import EditorView from '@shellhaul/mobile/src/features/editor/editor-view';
import TerminalView from '@shellhaul/mobile/src/features/terminal/terminal-view';
import { watchForeground } from '@shellhaul/mobile/src/platform/device-flags';
import { openSqlite } from '@shellhaul/mobile/src/platform/sqlite';
import { SettableFlag } from '@shellhaul/workbench/settable-flag';
import { createFakeBilling } from '../billing.fake';
import { BrowserMenu } from './browser-menu';
import { createBrowserDeviceFiles } from './device-files';
import { browserDocuments } from './documents';

/** A browser has no keychain: this is plain local storage, so keep real secrets out of it. */
const secureStore: SecureStore = {
  get: async name => localStorage.getItem(`secret.${name}`),
  set: async (name, value) => localStorage.setItem(`secret.${name}`, value),
  delete: async name => localStorage.removeItem(`secret.${name}`),
};

function watchOnline(): SettableFlag {
  const online = new SettableFlag(navigator.onLine);
  addEventListener('online', () => online.set(true));
  addEventListener('offline', () => online.set(false));
  return online;
}

/** Escape stands for Android's back button. */
function createBackKey(): Services['interceptBack'] {
  const handlers = new Set<() => void>();
  addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      [...handlers].at(-1)?.();
    }
  }, { capture: true });
  return (onBack) => {
    handlers.add(onBack);
    return () => handlers.delete(onBack);
  };
}

export function createPreviewServices(ssh: SshClient, settings: PreviewSettings): Services {
  return {
    ssh,
    openDatabase: () => openSqlite(),
    secureStore,
    deviceFiles: createBrowserDeviceFiles(),
    documents: browserDocuments,
    online: watchOnline(),
    foreground: watchForeground(),
    keepAwake: { hold: async () => {}, release: async () => {} },
    deviceName: 'Preview phone',
    defaultServerUrl: settings.serverUrl,
    defaultAiEndpoint: settings.aiEndpoint,
    createBilling: createFakeBilling,
    Menu: BrowserMenu,
    TerminalView,
    EditorView,
    interceptBack: createBackKey(),
  };
}
