import type { NativeMenuProps } from '@shellhaul/mobile/src/ui/menu';
import type { ReactNode } from 'react';
import { useDialogs } from '@shellhaul/mobile/src/ui/dialogs/dialogs';
import { useRef } from 'react';

const LONG_PRESS_MS = 500;

/** A browser has no native menu, so the same items open as a sheet. */
export function BrowserMenu(props: NativeMenuProps): ReactNode {
  const { title = 'Menu', items, opensOn, onSelect, children } = props;
  const dialogs = useDialogs();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function open(): Promise<void> {
    const choices = items.map(item => ({ ...item, value: item }));
    const item = await dialogs.choose({ title, choices });
    if (item) {
      onSelect(item);
    }
  }

  function press(): void {
    timerRef.current = setTimeout(open, LONG_PRESS_MS);
  }

  function release(): void {
    clearTimeout(timerRef.current);
  }

  if (opensOn === 'tap') {
    return <div style={{ display: 'contents' }} onClick={open}>{children}</div>;
  }
  return (
    <div
      style={{ display: 'contents' }}
      onPointerDown={press}
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
    >
      {children}
    </div>
  );
}
