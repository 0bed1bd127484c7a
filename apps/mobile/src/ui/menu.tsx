import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './action';
import type { Tone } from './theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { useServices } from '../app-context';
import { useAttempt } from './action';
import { Icon } from './icon';

export interface MenuItem {
  label: string;
  onPress: Action;
  destructive?: boolean;
  disabled?: boolean;
  checked?: boolean;
}

interface MenuProps {
  title?: string;
  items: MenuItem[];
  opensOn: 'tap' | 'long-press';
  children: ReactNode;
}

export interface NativeMenuProps extends MenuProps {
  onSelect: (item: MenuItem) => void;
}

/** The system's own menu, around whatever opens it. */
export function Menu(props: MenuProps): ReactNode {
  const services = useServices();
  const attempt = useAttempt();
  return <services.Menu {...props} onSelect={item => attempt(item.onPress)} />;
}

interface MenuButtonProps {
  /** Read out by screen readers. */
  label: string;
  items: MenuItem[];
  title?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function MenuButton(props: MenuButtonProps): ReactNode {
  const { label, items, title, icon = Ellipsis, tone = 'accent' } = props;
  return (
    <Menu title={title} items={items} opensOn="tap">
      <View
        accessible
        role="button"
        aria-label={label}
        className="size-11 items-center justify-center"
      >
        <Icon icon={icon} tone={tone} size={22} />
      </View>
    </Menu>
  );
}
