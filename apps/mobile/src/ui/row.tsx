import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './action';
import type { MenuItem } from './menu';
import type { Tone } from './theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, Switch, View } from 'react-native';
import { useAttempt, useSingleAttempt } from './action';
import { classes } from './classes';
import { feelSelection } from './haptics';
import { Icon, Tile } from './icon';
import { Menu, MenuButton } from './menu';
import { useIsTextLarge } from './room';
import { Spinner } from './spinner';
import { Text } from './text';
import { usePalette } from './theme';

/** Long names often differ only at their end, so a title wraps. */
const TITLE_LINES = 3;

export interface RowProps {
  title: string;
  /** A second line. A string is set in the detail style. */
  subtitle?: ReactNode;
  /** Shown below the subtitle, where it takes no room from the title. */
  mark?: ReactNode;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Which text is a path, a command or a fingerprint. */
  mono?: 'title' | 'subtitle';
  /** How many lines the subtitle may take. With 0, neither it nor the title is ever cut. */
  lines?: number;
  /** Short text at the right. */
  value?: string;
  /** Shown at the right, inside the part that is pressed. */
  trailing?: ReactNode;
  /** A button or switch of its own at the right. */
  control?: ReactNode;
  onPress?: Action;
  /** Shows a chevron: the row leads to another screen or a choice. */
  leadsOn?: boolean;
  /** Offered on a long press, and behind a "more" button. */
  menu?: MenuItem[];
  /** Makes the row a checkbox. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const { title, menu, control, checked } = props;
  // A tile with a tone tells a kind or a state. Any other gives its room to large text.
  const icon = useIsTextLarge() && props.iconTone === undefined ? undefined : props.icon;
  const body = <RowBody {...props} icon={icon} />;
  return (
    <View className={classes('flex-row items-center', checked && 'bg-tint/50')}>
      <View className="flex-1">
        {menu ? <Menu title={title} items={menu} opensOn="long-press">{body}</Menu> : body}
      </View>
      {control}
      {menu && <MenuButton label={`More for ${title}`} title={title} items={menu} tone="faint" />}
      <View
        className={classes('absolute right-0 top-0 h-px bg-rule', icon ? 'left-16' : 'left-4')}
      />
    </View>
  );
}

function RowBody(props: RowProps): ReactNode {
  const { subtitle, menu, control, onPress, checked, disabled } = props;
  const { attempt, busy } = useSingleAttempt();
  const layout = classes(
    'flex-row items-center gap-3 py-2 pl-4',
    subtitle === undefined ? 'min-h-12' : 'min-h-[62px]',
    menu || control ? 'pr-1' : 'pr-4',
  );

  if (!onPress) {
    return <View className={layout}><RowContent {...props} busy={false} /></View>;
  }
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      // With this set, letting go after the menu has opened does not count as a tap.
      onLongPress={menu && feelSelection}
      delayLongPress={350}
      className={classes(layout, 'active:bg-well')}
    >
      <RowContent {...props} busy={busy} />
    </Pressable>
  );
}

function RowContent(props: RowProps & { busy: boolean }): ReactNode {
  const { title, subtitle, icon, mono, value, checked, destructive, busy } = props;
  const isTextLarge = useIsTextLarge();
  const stretch = isTextLarge ? 2 : 1;
  const lines = (props.lines ?? 1) * stretch;
  const titleLines = lines === 0 ? 0 : TITLE_LINES * stretch;
  const enabledTone = destructive ? 'danger' : undefined;
  // A disabled row is greyed and not dimmed, since its subtitle may say why it is disabled.
  const tone = props.disabled ? 'faint' : enabledTone;
  return (
    <>
      {icon && <Tile icon={icon} tone={tone ?? props.iconTone} />}
      <View className="flex-1">
        <Text tone={tone ?? 'ink'} mono={mono === 'title'} numberOfLines={titleLines}>
          {title}
        </Text>
        {typeof subtitle === 'string' && (
          <Text variant="detail" mono={mono === 'subtitle'} numberOfLines={lines}>{subtitle}</Text>
        )}
        {typeof subtitle !== 'string' && subtitle}
        {isTextLarge && value !== undefined && <Text variant="detail" tone="faint">{value}</Text>}
        {props.mark}
      </View>
      {!isTextLarge && value !== undefined && (
        <Text variant="detail" tone="faint" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {props.trailing}
      {checked === true && <Icon icon={CircleCheck} tone="accent" size={22} />}
      {checked === false && <Icon icon={Circle} tone="faint" size={22} />}
      {busy && <Spinner />}
      {!busy && props.leadsOn && <Icon icon={ChevronRight} tone="faint" size={18} />}
    </>
  );
}

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const palette = usePalette();
  const attempt = useAttempt();
  const control = (
    <View className="pl-2 pr-4">
      <Switch
        accessibilityLabel={row.title}
        value={value}
        disabled={row.disabled}
        onValueChange={next => attempt(() => onChange(next))}
        trackColor={{ false: palette.outline, true: palette.accent }}
        thumbColor="#ffffff"
      />
    </View>
  );
  return <Row {...row} lines={0} control={control} />;
}
