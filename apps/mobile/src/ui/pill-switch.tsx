import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from './classes';
import { feelSelection } from './haptics';
import { Text } from './text';

interface PillSwitchProps<Value extends string> {
  /** Read out by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillSwitch<Value extends string>(props: PillSwitchProps<Value>): ReactNode {
  function choose(value: Value): void {
    feelSelection();
    props.onChange(value);
  }

  return (
    <View role="tablist" aria-label={props.label} className="flex-row rounded-full bg-well">
      {props.options.map(({ value, label }) => (
        <Pill
          key={value}
          label={label}
          selected={value === props.value}
          onPress={() => choose(value)}
        />
      ))}
    </View>
  );
}

function Pill(props: { label: string; selected: boolean; onPress: () => void }): ReactNode {
  const { label, selected, onPress } = props;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      className="min-h-11 shrink grow p-1 active:opacity-70"
    >
      <View className={classes('grow justify-center rounded-full px-2', selected && 'bg-float')}>
        <Text
          variant="detail"
          tone={selected ? 'accent' : 'soft'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="text-center font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
