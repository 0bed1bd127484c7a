import { colorPreset } from '@shellhaul/model/tailwind-colors';

export default {
  content: { relative: true, files: ['src/**/*.{ts,tsx}'] },
  presets: [colorPreset],
  theme: { extend: { fontSize: { detail: ['0.8125rem', '1.125rem'] } } },
};
