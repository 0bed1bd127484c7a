import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/leaving';
import { SessionTitle } from './session-title';

interface LandscapeHeaderProps {
  host: Host;
  pills: ReactNode;
  actions: ReactNode;
}

/** The header and the pills on one line. On its side, an iPhone's header is too low for them. */
export function LandscapeHeader({ host, pills, actions }: LandscapeHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-1 py-0.5" style={{ marginTop: top }}>
      <IconButton icon={ChevronLeft} label="Leave this host" onPress={goBack} />
      <View className="flex-1 flex-row"><SessionTitle host={host} /></View>
      <View className="w-64">{pills}</View>
      {actions}
    </View>
  );
}
