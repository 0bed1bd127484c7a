import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../app-context';

/** While `enabled`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const { interceptBack } = useServices();
  const handleBack = useEffectEvent(onBack);
  // A screen stays mounted under the next one, and must not take that one's Back.
  const intercepts = useIsFocused() && enabled;
  useEffect(() => {
    return intercepts ? interceptBack(() => handleBack()) : undefined;
  }, [intercepts, interceptBack]);
}
