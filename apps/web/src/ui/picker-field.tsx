import type { ReactNode } from 'react';
import type { Choice, SelectFieldProps } from './fields';
import { filterByWords } from '@shellhaul/model/search';
import { formatCount } from '@shellhaul/model/wording';
import { clsx } from 'clsx';
import { Command } from 'cmdk';
import { Popover } from 'radix-ui';
import { useState } from 'react';
import { Chevron, CONTROL, FieldFrame } from './fields';
import { FLOATING, OPTION } from './menu';

const MAX_SHOWN_CHOICES = 50;

export interface PickerFieldProps extends SelectFieldProps {
  /** Shown when the value is none of the choices. */
  missingLabel: string;
}

/** A choice among thousands, found by typing. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { value, onChange, choices, missingLabel, ...words } = props;
  const [isOpen, setIsOpen] = useState(false);

  function pick(picked: string): void {
    onChange(picked);
    setIsOpen(false);
  }

  return (
    <Popover.Root open={isOpen} onOpenChange={setIsOpen}>
      <FieldFrame {...words}>
        {control => (
          <Popover.Trigger
            {...control}
            role="combobox"
            className={clsx(CONTROL, 'relative truncate pr-8 text-left')}
          >
            {choices.find(choice => choice.value === value)?.label ?? missingLabel}
            <Chevron />
          </Popover.Trigger>
        )}
      </FieldFrame>
      <Popover.Portal>
        <Popover.Content
          aria-label={words.label}
          sideOffset={4}
          className={clsx(FLOATING, 'w-[var(--radix-popover-trigger-width)]')}
        >
          <ChoiceSearch choices={currentFirst(choices, value)} onPick={pick} />
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}

/** Enter takes the first choice, and with nothing typed that should change nothing. */
function currentFirst(choices: Choice[], value: string): Choice[] {
  const others = choices.filter(choice => choice.value !== value);
  return [...choices.filter(choice => choice.value === value), ...others];
}

function ChoiceSearch(props: { choices: Choice[]; onPick: (value: string) => void }): ReactNode {
  const [query, setQuery] = useState('');
  const found = filterByWords(props.choices, query, ({ label, detail = '' }) => [label, detail]);
  const hiddenCount = found.length - MAX_SHOWN_CHOICES;
  return (
    <Command label="Search" shouldFilter={false}>
      <Command.Input
        value={query}
        onValueChange={setQuery}
        placeholder="Search"
        className={clsx(CONTROL, 'mb-1')}
      />
      <Command.List className="max-h-60 overflow-auto">
        {found.slice(0, MAX_SHOWN_CHOICES).map(({ value, label, detail }) => (
          <Command.Item
            key={value}
            value={value || label}
            onSelect={() => props.onPick(value)}
            className={clsx(OPTION, 'flex-wrap aria-selected:bg-tint')}
          >
            <span className="min-w-0 grow break-words">{label}</span>
            <span className="truncate text-xs text-soft">{detail}</span>
          </Command.Item>
        ))}
      </Command.List>
      <p role="status" className="px-2.5 py-1.5 text-xs text-faint empty:hidden">
        {found.length === 0 && 'No matches.'}
        {hiddenCount > 0 && `Type to find ${formatCount(hiddenCount)} more.`}
      </p>
    </Command>
  );
}
