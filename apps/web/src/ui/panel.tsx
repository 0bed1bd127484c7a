import type { KeyboardEvent, ReactNode } from 'react';
import type { Action } from './action';
import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { attempt } from './action';
import { IconButton } from './button';

interface PanelProps {
  title: string;
  actions?: ReactNode;
  onClose: Action;
  children: ReactNode;
}

/** The card at the right of a table. It takes the focus when it opens, and Escape closes it. */
export function Panel({ title, actions, onClose, children }: PanelProps): ReactNode {
  const panelRef = useRef<HTMLElement>(null);
  useEffect(() => {
    const panel = panelRef.current!;
    (panel.querySelector('input') ?? panel).focus();
  }, []);

  function closeOnEscape(event: KeyboardEvent): void {
    // A menu or picker that has just closed on this Escape has prevented its default.
    if (event.key === 'Escape' && !event.defaultPrevented) {
      attempt(onClose);
    }
  }

  return (
    <section
      ref={panelRef}
      aria-label={title}
      tabIndex={-1}
      onKeyDown={closeOnEscape}
      className={clsx(
        'flex w-[26rem] max-w-full shrink-0 flex-col rounded-2xl border bg-card outline-none',
        'inset-y-0 right-0 z-20 max-lg:absolute max-lg:shadow-2xl',
      )}
    >
      <header className="flex h-14 shrink-0 items-center border-b pl-4 pr-2">
        <h2 className="flex-1 truncate text-base font-semibold">{title}</h2>
        {actions}
        <IconButton icon={X} label="Close" onPress={onClose} />
      </header>
      {children}
    </section>
  );
}
