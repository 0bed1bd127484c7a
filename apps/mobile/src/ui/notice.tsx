import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { ButtonRow } from './button';
import { classes } from './classes';
import { Icon, TONE_GROUNDS } from './icon';
import { Text } from './text';

const ICONS = { accent: Info, ok: CircleCheck, warn: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A message that stays on the page for as long as it holds. */
export function Notice(props: NoticeProps): ReactNode {
  const { tone = 'accent', icon = ICONS[tone], title, message, children } = props;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={classes('gap-3 rounded-2xl p-3', TONE_GROUNDS[tone])}
    >
      <View className="flex-row gap-2.5">
        <Icon icon={icon} tone={tone} size={18} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="detail" tone={tone} className="font-semibold">{title}</Text>
          )}
          <Text variant="detail" tone="ink" selectable>{message}</Text>
        </View>
      </View>
      {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}
