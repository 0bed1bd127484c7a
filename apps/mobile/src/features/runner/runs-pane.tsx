import type { ReactNode } from 'react';

export function RunsPane(_props: { hostId: string }): ReactNode {
  return null;
}
