import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './action';
import type { Tone } from './theme';
import { Pressable, ScrollView, View } from 'react-native';
import { useAttempt } from './action';
import { classes } from './classes';
import { Icon, TONE_GROUNDS } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A state or a mark, in a word. */
export function Badge({ label, tone = 'soft', icon }: BadgeProps): ReactNode {
  const layout = 'shrink flex-row items-center gap-1 rounded-lg px-2 py-0.5';
  return (
    <View className={classes(layout, TONE_GROUNDS[tone])}>
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="detail" tone={tone} numberOfLines={1} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends BadgeProps {
  onPress: Action;
  /** For a filter. A selected chip is filled. */
  selected?: boolean;
  mono?: boolean;
  /** What screen readers say, where the label alone is not enough. */
  spokenLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, icon, onPress, selected, mono, spokenLabel = label } = props;
  const attempt = useAttempt();
  const tone = selected ? 'on-fill' : props.tone ?? 'accent';
  const layout = 'flex-row items-center gap-1.5 rounded-lg px-3 py-2';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-selected={selected}
      onPress={() => attempt(onPress)}
      className="min-h-11 min-w-11 max-w-72 justify-center py-1 active:opacity-70"
    >
      <View className={classes(layout, TONE_GROUNDS[tone])}>
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text
          variant="detail"
          tone={tone}
          mono={mono}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink font-medium"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One line of chips, which scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
