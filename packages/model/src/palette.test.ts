import { describe, expect, it } from 'vitest';
import { palettes } from './palette';

const TEXTS = ['ink', 'soft', 'faint', 'accent', 'ok', 'warn', 'danger'];
const GROUNDS = ['page', 'card', 'well', 'float', 'tint', 'ok-tint', 'warn-tint', 'danger-tint'];

/** As WCAG 2 defines it. */
function luminanceOf(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => Number.parseInt(color.slice(start, start + 2), 16) / 255)
    .map(level => level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isTooFaint(text, ground) {
  const levels = [text, ground].map(color => luminanceOf(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels) < 4.5;
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it.each(GROUNDS)('keeps all text readable on %s', (ground) => {
    expect(TEXTS.filter(text => isTooFaint(palette[text], palette[ground]))).toEqual([]);
  });

  it.each(['accent', 'danger'])('keeps a button filled with %s readable', (fill) => {
    expect(isTooFaint(palette['on-fill'], palette[fill])).toBe(false);
  });
});
