import type { ReactNode } from 'react';
import type { Loaded } from './use-loaded';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { LoadingState } from './spinner';

interface NotLoadedProps {
  /** Such as "your backups". */
  noun: string;
  state: Loaded<unknown>;
  onRetry: () => Promise<void>;
}

/** Stands in for a list that is on its way, or that failed to arrive. */
export function NotLoaded({ noun, state, onRetry }: NotLoadedProps): ReactNode {
  if (state.kind === 'loading') {
    return <LoadingState message={`Loading ${noun}…`} />;
  }
  return state.kind === 'failed' && (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={`Could not load ${noun}`}
      message={state.message}
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
