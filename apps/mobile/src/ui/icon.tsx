import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from './theme';
import { memo } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { usePalette } from './theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Its drawing is the costliest part of a row. */
export const Icon = memo(({ icon: Glyph, tone = 'soft', size = 20 }: IconProps): ReactNode => {
  const palette = usePalette();
  return <View aria-hidden><Glyph size={size} color={palette[tone]} /></View>;
});

/** The quiet ground that goes behind an icon or a word of each tone. */
export const TONE_GROUNDS: Record<Tone, string> = {
  'ink': 'bg-well',
  'soft': 'bg-well',
  'faint': 'bg-well',
  'accent': 'bg-tint',
  'ok': 'bg-ok-tint',
  'warn': 'bg-warn-tint',
  'danger': 'bg-danger-tint',
  'on-fill': 'bg-accent',
};

/** An icon on a tinted square. `size` is the square's. */
export function Tile({ icon, tone = 'accent', size = 36 }: IconProps): ReactNode {
  return (
    <View
      className={classes('items-center justify-center', TONE_GROUNDS[tone])}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
