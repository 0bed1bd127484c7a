import type { ReactNode } from 'react';

export function TransferList(): ReactNode {
  return null;
}
