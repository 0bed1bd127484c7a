import type { ReactNode } from 'react';

export default function TerminalView(): ReactNode {
  return null;
}
