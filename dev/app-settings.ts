import type { AiEndpoint } from '@shellhaul/workbench/assistant/setup-form';
import type { DemoLogin } from './sample-library';

// What `npm run dev` tells a dev entry point, as JSON in EXPO_PUBLIC_DEV_SETTINGS.

export interface PreviewSettings {
  bridgeUrl: string;
  serverUrl?: string;
  aiEndpoint?: AiEndpoint;
  /** Browser tests start on Hosts, unless onboarding is what they test. */
  skipsOnboarding?: boolean;
}

export interface PhoneSettings {
  /** Anyone on the network can fetch the bundle, so this holds no password. */
  demoLogin: Omit<DemoLogin, 'password'>;
  serverUrl?: string;
  aiEndpoint: AiEndpoint;
}
