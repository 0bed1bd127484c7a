import type { CSSProperties, ReactNode } from 'react';
import { useEffect } from 'react';
import { toast, Toaster } from 'sonner';

const ABOVE_FOOTER = { bottom: '5rem' };
const COLORS = {
  '--normal-bg': 'rgb(var(--float))',
  '--normal-border': 'rgb(var(--rule))',
  '--normal-text': 'rgb(var(--ink))',
} as CSSProperties;

export function Toasts(): ReactNode {
  // sonner would show them again to whoever pairs next.
  useEffect(() => () => void toast.dismiss(), []);
  return (
    <Toaster
      position="bottom-center"
      offset={ABOVE_FOOTER}
      mobileOffset={ABOVE_FOOTER}
      style={COLORS}
    />
  );
}
