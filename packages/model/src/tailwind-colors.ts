import type { Palette } from './palette';
import { palettes } from './palette';

function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => {
    const channels = [1, 3, 5].map(start => Number.parseInt(hex.slice(start, start + 2), 16));
    return [`--${name}`, channels.join(' ')];
  }));
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

const baseStyles = {
  ':root': variablesOf(palettes.light),
  '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palettes.dark) },
};

/** A Tailwind preset that gives `bg-page`, `text-ink` and the rest, following the system. */
export const colorPreset = {
  theme: { extend: { colors } },
  plugins: [
    ({ addBase }: { addBase: (styles: typeof baseStyles) => void }): void => addBase(baseStyles),
  ],
};
