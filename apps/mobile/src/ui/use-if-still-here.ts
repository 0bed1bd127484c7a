import { useNavigation } from 'expo-router';

/**
 * For moving on after a wait for the network. The returned function calls `navigate` only if the
 * user is still on this screen, so that a late answer never closes or covers another.
 */
export function useIfStillHere(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
