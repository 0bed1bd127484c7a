import type { ReactNode } from 'react';
import type { Tone } from './theme';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from './theme';

interface ProgressBarProps {
  /** Read out by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={4}
        borderWidth={0}
        color={palette[tone]}
        unfilledColor={palette.rule}
      />
    </View>
  );
}
