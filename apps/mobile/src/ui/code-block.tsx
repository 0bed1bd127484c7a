import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** A command, a path or a key, whole and selectable. */
export function CodeBlock({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-xl bg-well p-3">
      <Text mono selectable variant="detail" tone="ink">{children}</Text>
    </View>
  );
}
