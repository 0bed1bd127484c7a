import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import type { MenuItem } from '../../ui/menu';
import type { Tone } from '../../ui/theme';
import { Pressable, View } from 'react-native';
import { useAttempt } from '../../ui/action';
import { classes } from '../../ui/classes';
import { Icon } from '../../ui/icon';
import { Menu } from '../../ui/menu';
import { Text } from '../../ui/text';

const FACE = 'min-h-12 items-center justify-center gap-0.5 rounded-xl';

interface FaceProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  disabled?: boolean;
}

/** A bar of labelled icons, which share its width. */
export function Tools({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return <View role="toolbar" aria-label={label} className="-mx-2 -mt-1 flex-row">{children}</View>;
}

export function Tool({ onPress, ...face }: FaceProps & { onPress?: Action }): ReactNode {
  const attempt = useAttempt();
  return (
    <Pressable
      role="button"
      aria-label={face.label}
      disabled={face.disabled}
      onPress={() => onPress && attempt(onPress)}
      className={classes(FACE, 'flex-1 active:bg-well', face.disabled && 'opacity-40')}
    >
      <Face {...face} />
    </Pressable>
  );
}

export function MenuTool({ items, ...face }: FaceProps & { items: MenuItem[] }): ReactNode {
  if (items.length === 0) {
    return <Tool {...face} disabled />;
  }
  return (
    <View className="flex-1">
      <Menu items={items} opensOn="tap">
        <View accessible role="button" aria-label={face.label} className={FACE}>
          <Face {...face} />
        </View>
      </Menu>
    </View>
  );
}

function Face({ icon, label, tone = 'accent' }: FaceProps): ReactNode {
  return (
    <>
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="text-[11px] font-medium leading-[14px]"
      >
        {label}
      </Text>
    </>
  );
}
