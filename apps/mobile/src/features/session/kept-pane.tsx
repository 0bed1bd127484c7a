import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

const SHOWN = { opacity: 1, zIndex: 1 } as const;
const HIDDEN = { opacity: 0, zIndex: 0, pointerEvents: 'none' } as const;

/**
 * Mounts its children when they are first shown, and then keeps them as they are. `display: none`
 * would drop their native views, and with them a list's place and the terminal's page.
 */
export function KeptPane({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) {
    setVisited(true);
  }
  return (
    <View aria-hidden={!shown} className="absolute inset-0 bg-page" style={shown ? SHOWN : HIDDEN}>
      {visited && children}
    </View>
  );
}
