import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { filterByWords } from '@shellhaul/model/search';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '../button';
import { Section } from '../card';
import { NoMatches } from '../empty-state';
import { Icon } from '../icon';
import { useIsCramped } from '../room';
import { Row } from '../row';
import { SearchBox } from '../search-box';
import { Sheet } from './sheet';

const MAX_CHOICES_WITHOUT_SEARCH = 8;
const MAX_CHOICES_SHOWN = 50;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** Ticks it, as `current` does. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  /** The choice to tick. */
  current?: Value;
}

interface ChoiceSheetProps<Value> extends ChoiceRequest<Value> {
  onClose: (value?: Value) => void;
}

export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactNode {
  const { title, message, choices, current, onClose } = props;
  const [query, setQuery] = useState('');
  const matches = filterByWords(choices, query, choice => [choice.label, choice.detail ?? '']);
  const leftOut = matches.length - MAX_CHOICES_SHOWN;
  const hasSearch = choices.length > MAX_CHOICES_WITHOUT_SEARCH;
  const cramped = useIsCramped();
  const tick = <Icon icon={Check} tone="accent" />;

  return (
    <Sheet
      bare={hasSearch && cramped}
      title={title}
      message={message}
      footer={<Button variant="plain" label="Cancel" onPress={() => onClose()} />}
    >
      {hasSearch && <SearchBox label="Search" value={query} onChange={setQuery} />}
      {matches.length === 0 && query !== '' && <NoMatches query={query} />}
      {matches.length > 0 && (
        <Section note={leftOut > 0 ? `Search to reach the other ${leftOut}.` : undefined}>
          {matches.slice(0, MAX_CHOICES_SHOWN).map(choice => (
            <Row
              key={choices.indexOf(choice)}
              title={choice.label}
              subtitle={choice.detail}
              lines={2}
              icon={choice.icon}
              destructive={choice.destructive}
              disabled={choice.disabled}
              trailing={(choice.checked || choice.value === current) && tick}
              onPress={() => onClose(choice.value)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
