import type { ColorScheme, Palette } from '@shellhaul/model/palette';
import type { TextStyle, ViewStyle } from 'react-native';
import { palettes } from '@shellhaul/model/palette';
import { createContext, use } from 'react';
import { Platform } from 'react-native';

export type Tone = 'ink' | 'soft' | 'faint' | 'accent' | 'ok' | 'warn' | 'danger' | 'on-fill';

export const GUTTER_POINTS = 16;

export const MONOSPACE: TextStyle = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const FLOATING: ViewStyle = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)' };

/** The system's setting. The root reads it once, so that all parts change together. */
export const SchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** For props that take a colour. Where there is a `className`, use that. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
