import type { ReactNode } from 'react';
import { Section } from '../ui/page';

const [MOD, ALT] = navigator.userAgent.includes('Mac') ? ['⌘', '⌥'] : ['Ctrl', 'Alt'];

const SHORTCUTS = {
  'Search the list': `${MOD} F`,
  'Add to the list': `${ALT} N`,
  'Move between rows': '↑ ↓',
  'Open the row': 'Enter',
  'Select the row': 'Space',
  'Select a range': 'Shift ↑ ↓',
  'Select all': `${MOD} A`,
  'Delete the row or selection': 'Delete',
  'Save': `${MOD} Enter`,
  'Close the panel': 'Esc',
  'Undo': `${MOD} Z`,
};

export function ShortcutList(): ReactNode {
  return (
    <Section title="Keyboard">
      <dl className="divide-y rounded-xl border px-3">
        {Object.entries(SHORTCUTS).map(([action, keys]) => (
          <div key={action} className="flex items-center justify-between py-2">
            <dt className="text-soft">{action}</dt>
            <dd><kbd className="rounded-md bg-page px-2 py-1 font-sans text-xs">{keys}</kbd></dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}
