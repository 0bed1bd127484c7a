import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Action } from './action';
import { clsx } from 'clsx';
import { Ellipsis } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import { useRef } from 'react';
import { attempt } from './action';
import { IconButton } from './button';

export const FLOATING = 'z-30 rounded-xl border bg-float p-1 shadow-xl outline-none';
export const OPTION
  = 'flex min-h-9 cursor-default items-center gap-x-2 rounded-lg px-2.5 py-1 outline-none';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: Action;
}

interface MenuButtonProps {
  label: string;
  items: MenuItem[];
  tabIndex?: number;
}

export function MenuButton({ label, items, tabIndex }: MenuButtonProps): ReactNode {
  const chosenRef = useRef<Action>(undefined);

  // The action waits until the menu has handed the focus back, so that it can move it on.
  function runChosen(): void {
    const action = chosenRef.current;
    chosenRef.current = undefined;
    if (action) {
      queueMicrotask(() => attempt(action));
    }
  }

  return (
    // A modal menu adds a <style>, which the content security policy forbids.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        <IconButton icon={Ellipsis} label={label} tabIndex={tabIndex} />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content align="end" className={FLOATING} onCloseAutoFocus={runChosen}>
          {items.map(item => (
            <DropdownMenu.Item
              key={item.label}
              className={clsx(OPTION, 'pr-8 focus:bg-tint', item.isDestructive && 'text-danger')}
              onSelect={() => {
                chosenRef.current = item.onPress;
              }}
            >
              <item.icon size={16} />
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
