import type { DemoLogin } from './sample-library';

// What `npm run dev` tells a dev entry point, as JSON in EXPO_PUBLIC_DEV_SETTINGS.

export interface PreviewSettings {
  bridgeUrl: string;
  serverUrl?: string;
}

export interface PhoneSettings {
  /** Anyone on the network can fetch the bundle, so this holds no password. */
  demoLogin: Omit<DemoLogin, 'password'>;
  serverUrl?: string;
}
