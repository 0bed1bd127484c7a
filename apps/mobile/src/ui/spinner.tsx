import type { ReactNode } from 'react';
import type { Tone } from './theme';
import { ActivityIndicator, View } from 'react-native';
import { Text } from './text';
import { usePalette } from './theme';

export function Spinner({ tone = 'accent' }: { tone?: Tone }): ReactNode {
  const palette = usePalette();
  return <ActivityIndicator accessibilityLabel="Working" color={palette[tone]} />;
}

/** Fills a screen while it has nothing else to show. */
export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Spinner />
      <Text variant="detail" className="text-center">{message}</Text>
    </View>
  );
}
