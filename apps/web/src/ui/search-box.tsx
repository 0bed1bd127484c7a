import type { KeyboardEvent, ReactNode } from 'react';
import type { Bound } from './fields';
import { clsx } from 'clsx';
import { Search } from 'lucide-react';
import { useRef } from 'react';
import { CONTROL } from './fields';
import { useShortcut } from './shortcut';

interface SearchBoxProps extends Bound<string> {
  label: string;
  /** Enter or the down arrow was pressed, to go on to what was found. */
  onLeave: () => void;
}

export function SearchBox({ label, value, onChange, onLeave }: SearchBoxProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  // The browser's own search would see only the rows that are drawn.
  useShortcut('mod+f', () => inputRef.current?.select(), { inFields: true });

  function onKeyDown(event: KeyboardEvent): void {
    if (['ArrowDown', 'Enter'].includes(event.key) && !event.nativeEvent.isComposing) {
      event.preventDefault();
      onLeave();
    }
  }

  return (
    <div className="relative max-w-72 grow basis-40 sm:basis-32">
      <Search size={16} className="pointer-events-none absolute left-2.5 top-2.5 text-faint" />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        spellCheck={false}
        value={value}
        onChange={event => onChange(event.target.value)}
        onKeyDown={onKeyDown}
        className={clsx(CONTROL, 'pl-8')}
      />
    </div>
  );
}
