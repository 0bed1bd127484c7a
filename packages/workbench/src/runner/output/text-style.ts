import Anser from 'anser';

/** Each colour that a program asks for becomes the nearest of these, which both themes can show. */
export type Hue = 'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'grey';

export interface TextStyle {
  hue?: Hue;
  emphasis?: 'bold' | 'italic' | 'underline';
}

/** Indexed by which of red (1), green (2) and blue (4) are strong. */
const HUES = [undefined, 'red', 'green', 'yellow', 'blue', 'magenta', 'cyan'] as const;
const LEAST_COLOURFUL = 40;
const DARKEST_GREY = 40;
const LIGHTEST_GREY = 170;

/** Makes a function that takes the numbers of each `ESC [ … m` in turn, and gives the style. */
export function createStyleReader(): (parameters: string) => TextStyle {
  const anser = new Anser();
  return (parameters) => {
    const { fg, bg, decoration } = anser.processChunkJson(`${parameters}m`, {}, true);
    const hue = hueOf(fg) ?? hueOf(bg) ?? (decoration === 'dim' ? 'grey' : undefined);
    const shows = decoration === 'bold' || decoration === 'italic' || decoration === 'underline';
    return { hue, emphasis: shows ? decoration : undefined };
  };
}

/** Black and white have no hue: each is the plain text of some terminal. */
function hueOf(rgb: string | null): Hue | undefined {
  if (rgb === null) {
    return undefined;
  }
  const channels = rgb.split(',').map(Number);
  const [weakest, strongest] = [Math.min(...channels), Math.max(...channels)];
  if (strongest - weakest < LEAST_COLOURFUL) {
    return strongest >= DARKEST_GREY && strongest <= LIGHTEST_GREY ? 'grey' : undefined;
  }
  const [red, green, blue] = channels.map(channel => Number(channel > (weakest + strongest) / 2));
  return HUES[red! + 2 * green! + 4 * blue!];
}
