import type { ReactNode } from 'react';

export function FilesPane(_props: { hostId: string; visible: boolean }): ReactNode {
  return null;
}
