import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import Activity from 'lucide-react-native/icons/activity';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { Pressable, View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { classes } from '../../ui/classes';
import { feelSelection } from '../../ui/haptics';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FLOATING } from '../../ui/theme';
import { useLiveJobs } from '../jobs/live-jobs';

const TABS = [
  { name: 'index', label: 'Hosts', icon: Server },
  { name: 'library', label: 'Library', icon: LibraryBig },
  { name: 'jobs', label: 'Jobs', icon: Activity },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactNode {
  const isWelcomed = useAtomValue(useWorkbench().welcomed.atom);
  if (!isWelcomed) {
    return <Redirect href="/welcome" />;
  }
  return (
    <Tabs tabBar={props => <TabCapsule {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => <Tabs.Screen key={name} name={name} />)}
    </Tabs>
  );
}

function TabCapsule({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const live = useLiveJobs();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      aria-label="Sections"
      className="absolute w-[90%] max-w-sm flex-row self-center rounded-full bg-float p-1.5"
      style={[FLOATING, { bottom: Math.max(insets.bottom, 10) }]}
    >
      {TABS.map(({ name, label, icon }) => (
        <TabButton
          key={name}
          label={label}
          icon={icon}
          selected={name === current}
          liveCount={name === 'jobs' ? live.runs + live.transfers : 0}
          onPress={() => {
            feelSelection();
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  selected: boolean;
  liveCount: number;
  onPress: () => void;
}

function TabButton({ label, icon, selected, liveCount, onPress }: TabButtonProps): ReactNode {
  const tone = selected ? 'accent' : 'soft';
  const small = 'text-[11px] font-semibold leading-[16px]';
  return (
    <Pressable
      role="tab"
      aria-label={liveCount > 0 ? `${label}, ${liveCount} under way` : label}
      aria-selected={selected}
      onPress={onPress}
      className={classes(
        'flex-1 items-center rounded-full py-1.5 active:opacity-70',
        selected && 'bg-tint',
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text tone={tone} maxFontSizeMultiplier={1.2} className={small}>{label}</Text>
      {liveCount > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1.5 min-w-4 rounded-full bg-accent px-1">
          <Text tone="on-fill" allowFontScaling={false} className={classes(small, 'text-center')}>
            {liveCount > 99 ? '99+' : liveCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
