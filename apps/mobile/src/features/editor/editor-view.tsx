import type { ReactNode } from 'react';

export default function EditorView(): ReactNode {
  return null;
}
