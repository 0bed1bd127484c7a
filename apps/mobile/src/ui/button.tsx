import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './action';
import type { Tone } from './theme';
import { Pressable, View } from 'react-native';
import { useSingleAttempt } from './action';
import { classes } from './classes';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const VARIANTS = {
  /** The one main action of a screen. */
  primary: { ground: 'bg-accent', tone: 'on-fill' },
  secondary: { ground: 'bg-tint', tone: 'accent' },
  danger: { ground: 'bg-danger', tone: 'on-fill' },
  /** Leads to a destructive confirmation. */
  caution: { ground: 'bg-danger-tint', tone: 'danger' },
  plain: { ground: '', tone: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows the spinner for work that something else started. */
  busy?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, disabled, grow } = props;
  const { attempt, busy: pending } = useSingleAttempt();
  const busy = pending || props.busy;
  const { ground, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      className={classes(
        'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full px-4 py-2',
        'active:opacity-70',
        ground,
        grow && 'grow',
        disabled && 'opacity-40',
      )}
    >
      {busy && <Spinner tone={tone} />}
      {!busy && icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text tone={tone} maxFontSizeMultiplier={2} className="shrink text-center font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, which stack when they no longer fit. Give each `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress: Action;
  tone?: Tone;
  disabled?: boolean;
  /** For a button that switches something on and off. */
  selected?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, tone = 'accent', disabled, selected } = props;
  const { attempt, busy } = useSingleAttempt();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      className={classes(
        'size-11 items-center justify-center rounded-full active:bg-well',
        selected && 'bg-tint',
        disabled && 'opacity-40',
      )}
    >
      {busy ? <Spinner tone={tone} /> : <Icon icon={icon} tone={tone} size={22} />}
    </Pressable>
  );
}
