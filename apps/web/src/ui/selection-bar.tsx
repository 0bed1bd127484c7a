import type { ReactNode } from 'react';
import type { Selection } from './selection';
import { formatCount } from '@shellhaul/model/wording';
import { X } from 'lucide-react';
import { IconButton } from './button';

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  children: ReactNode;
}

export function SelectionBar<Item>({ selection, children }: SelectionBarProps<Item>): ReactNode {
  return (
    <div
      role="group"
      aria-label="Selection"
      className="flex flex-wrap items-center gap-2 border-t p-2.5"
    >
      <IconButton icon={X} label="Clear the selection" onPress={selection.clear} />
      <p role="status" className="mr-2 font-medium">
        {formatCount(selection.items.length)} selected
      </p>
      <div className="flex gap-2">{children}</div>
    </div>
  );
}
