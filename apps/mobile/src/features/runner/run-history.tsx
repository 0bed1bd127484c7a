import type { ReactNode } from 'react';

export function RunHistory(_props: { hostId?: string }): ReactNode {
  return null;
}
