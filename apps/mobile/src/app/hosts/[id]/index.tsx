import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { SessionScreen } from '../../../features/session/session-screen';

export default function SessionRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <SessionScreen hostId={id} tab={tab} />;
}
