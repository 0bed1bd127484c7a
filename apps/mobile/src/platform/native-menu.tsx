import type { MenuAction } from '@react-native-menu/menu';
import type { ReactNode } from 'react';
import type { NativeMenuProps } from '../ui/menu';
import { MenuView } from '@react-native-menu/menu';

export function NativeMenu(props: NativeMenuProps): ReactNode {
  const { title, items, opensOn, onSelect, children } = props;
  const actions = items.map(({ label, destructive = false, disabled = false, checked }) => {
    // By label and not by place, since the items may change while the menu is open.
    const action: MenuAction = { id: label, title: label, attributes: { destructive, disabled } };
    if (checked !== undefined) {
      action.state = checked ? 'on' : 'off';
    }
    return action;
  });

  function select(label: string): void {
    const item = items.find(each => each.label === label);
    if (item) {
      onSelect(item);
    }
  }

  return (
    <MenuView
      title={title}
      actions={actions}
      shouldOpenOnLongPress={opensOn === 'long-press'}
      onPressAction={({ nativeEvent }) => select(nativeEvent.event)}
    >
      {children}
    </MenuView>
  );
}
