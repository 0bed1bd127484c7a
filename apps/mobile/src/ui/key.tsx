import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from './classes';
import { feelSelection } from './haptics';
import { Icon } from './icon';
import { Text } from './text';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 60;

interface KeyProps {
  cap?: string;
  icon?: LucideIcon;
  /** Read out in place of the cap. */
  label?: string;
  onPress: () => void;
  /** Makes it a key that stays down. */
  held?: boolean;
  /** Holding it down presses it again and again. */
  repeats?: boolean;
  main?: boolean;
  disabled?: boolean;
}

export function Key(props: KeyProps): ReactNode {
  const { cap, icon, label = cap, onPress, held, repeats, main, disabled } = props;
  const [repeating, setRepeating] = useState(false);
  const repeat = useEffectEvent(onPress);
  const filled = held || main;
  const textSize = cap && cap.length > 4 ? 'text-[12px] tracking-tight' : 'text-[13px]';

  useEffect(() => {
    const timer = repeating ? setInterval(() => repeat(), REPEAT_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [repeating]);

  return (
    <Pressable
      role={held === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={held}
      disabled={disabled}
      delayLongPress={REPEAT_AFTER_MS}
      onPressIn={feelSelection}
      onPress={onPress}
      onLongPress={repeats ? () => setRepeating(true) : undefined}
      onPressOut={() => setRepeating(false)}
      className={classes(
        'h-11 min-w-11 grow px-px py-0.5 active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <View
        className={classes(
          'flex-1 items-center justify-center rounded-lg',
          filled ? 'bg-accent' : 'bg-float',
        )}
      >
        {icon && <Icon icon={icon} tone="ink" size={18} />}
        {cap !== undefined && (
          <Text
            mono={cap.length === 1}
            tone={filled ? 'on-fill' : 'ink'}
            allowFontScaling={false}
            className={classes('font-medium', textSize)}
          >
            {cap}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
