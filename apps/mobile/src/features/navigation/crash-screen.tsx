import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import Bug from 'lucide-react-native/icons/bug';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** Shown when a screen throws while it draws. The workbench goes on behind it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={Bug}
        tone="danger"
        title="This screen could not be drawn"
        message={`Your connections, runs and transfers go on. ${describeError(error)}`}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
