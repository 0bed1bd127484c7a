import type { ModeChange } from '@shellhaul/workbench/files/mode';
import type { ReactNode } from 'react';
import { bitState } from '@shellhaul/workbench/files/mode';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Pressable, View } from 'react-native';
import { Card } from '../../ui/card';
import { classes } from '../../ui/classes';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

/** Above this, a word no longer fits its quarter of a small phone. */
const MAX_TEXT_SCALE = 1.2;

const WHO = [
  { who: 'Owner', shift: 6 },
  { who: 'Group', shift: 3 },
  { who: 'Others', shift: 0 },
];

const RIGHTS = [
  { right: 'Read', bit: 4 },
  { right: 'Write', bit: 2 },
  { right: 'Execute', bit: 1 },
];

const SPECIAL_BITS = [
  { name: 'Setuid', bit: 0o4000 },
  { name: 'Setgid', bit: 0o2000 },
  { name: 'Sticky', bit: 0o1000 },
];

interface ModeGridProps {
  change: ModeChange;
  onToggle: (bit: number) => void;
}

export function ModeGrid(props: ModeGridProps): ReactNode {
  return (
    <Card>
      <Headings names={RIGHTS.map(({ right }) => right)} />
      {WHO.map(({ who, shift }) => (
        <Line key={who} name={who}>
          {RIGHTS.map(({ right, bit }) => (
            <BitBox key={right} {...props} label={`${who}: ${right}`} bit={bit << shift} />
          ))}
        </Line>
      ))}
      <Headings names={SPECIAL_BITS.map(({ name }) => name)} />
      <Line name="Special">
        {SPECIAL_BITS.map(({ name, bit }) => (
          <BitBox key={name} {...props} label={name} bit={bit} />
        ))}
      </Line>
    </Card>
  );
}

function Headings({ names }: { names: string[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row border-t border-rule pl-4 pr-1 pt-2.5">
      <View className="flex-1" />
      {names.map(name => (
        <Text
          key={name}
          variant="detail"
          tone="faint"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="flex-1 text-center"
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

function Line({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text aria-hidden maxFontSizeMultiplier={MAX_TEXT_SCALE} className="flex-1">{name}</Text>
      {children}
    </View>
  );
}

function BitBox(props: ModeGridProps & { label: string; bit: number }): ReactNode {
  const { change, onToggle, label, bit } = props;
  const state = bitState(change, bit);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      onPress={() => onToggle(bit)}
      className="min-h-11 flex-1 items-center justify-center rounded-xl active:bg-well"
    >
      <View
        className={classes(
          'size-6 items-center justify-center rounded-md border-[1.5px] border-outline',
          state !== false && 'border-accent',
          state === true && 'bg-accent',
        )}
      >
        {state === true && <Icon icon={Check} tone="on-fill" size={16} />}
        {state === 'mixed' && <Icon icon={Minus} tone="accent" size={16} />}
      </View>
    </Pressable>
  );
}
