/** The one set of colours for the phone, its terminal and editor, and the web editor. */
const dark = {
  'page': '#151a1b',
  'card': '#202728',
  'well': '#0e1213',
  'float': '#293233',
  'tint': '#143835',
  'rule': '#333d3e',
  'outline': '#748383',
  'ink': '#e6ecea',
  'soft': '#adb9b7',
  'faint': '#93a19f',
  'accent': '#3fd0bd',
  'ok': '#8fd16a',
  'warn': '#f0b955',
  'danger': '#ff8a80',
  'ok-tint': '#24351f',
  'warn-tint': '#3a301a',
  'danger-tint': '#442927',
  'on-fill': '#06211d',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const light: Palette = {
  'page': '#eef2f1',
  'card': '#ffffff',
  'well': '#e2e8e6',
  'float': '#ffffff',
  'tint': '#d5efea',
  'rule': '#d6dedc',
  'outline': '#74827f',
  'ink': '#14211f',
  'soft': '#44534f',
  'faint': '#586764',
  'accent': '#006d63',
  'ok': '#356b14',
  'warn': '#845400',
  'danger': '#b3261e',
  'ok-tint': '#dfedd5',
  'warn-tint': '#f6e8cb',
  'danger-tint': '#f9e1de',
  'on-fill': '#ffffff',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
