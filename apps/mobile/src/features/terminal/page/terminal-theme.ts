import type { ColorScheme } from '@shellhaul/model/palette';
import type { ITheme } from '@xterm/xterm';
import { palettes } from '@shellhaul/model/palette';

/** The ANSI colours that the app's palette has no token for. */
const ANSI_COLORS: Record<ColorScheme, ITheme> = {
  dark: {
    black: '#202728',
    blue: '#74aef5',
    magenta: '#d69cf0',
    white: '#cbd5d3',
    brightBlack: '#748383',
    brightRed: '#ffaba3',
    brightGreen: '#b0e690',
    brightYellow: '#ffd584',
    brightBlue: '#a0c9ff',
    brightMagenta: '#e8bdfb',
    brightCyan: '#7fe8da',
    brightWhite: '#ffffff',
  },
  light: {
    black: '#14211f',
    blue: '#1a56b0',
    magenta: '#86329e',
    white: '#c3cecb',
    brightBlack: '#586764',
    brightRed: '#cf3a30',
    brightGreen: '#3f7f18',
    brightYellow: '#996400',
    brightBlue: '#2a6bd0',
    brightMagenta: '#9f44ba',
    brightCyan: '#007f73',
    brightWhite: '#ffffff',
  },
};

export function terminalBackground(scheme: ColorScheme): string {
  return scheme === 'dark' ? palettes.dark.well : palettes.light.card;
}

export function terminalTheme(scheme: ColorScheme): ITheme {
  const palette = palettes[scheme];
  const background = terminalBackground(scheme);
  const selection = `${palette.accent}55`;
  return {
    ...ANSI_COLORS[scheme],
    background,
    foreground: palette.ink,
    cursor: palette.accent,
    cursorAccent: background,
    selectionBackground: selection,
    selectionInactiveBackground: selection,
    overviewRulerBorder: background,
    red: palette.danger,
    green: palette.ok,
    yellow: palette.warn,
    cyan: palette.accent,
  };
}
