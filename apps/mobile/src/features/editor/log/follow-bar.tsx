import type { FollowState } from '@shellhaul/workbench/editor/log-follower';
import type { LogViewer } from '@shellhaul/workbench/editor/log-viewer';
import type { ReactNode } from 'react';
import type { Tone } from '../../../ui/theme';
import { useAtomValue } from 'jotai';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import prettyBytes from 'pretty-bytes';
import { View } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { Text } from '../../../ui/text';

const STANDINGS: Record<FollowState, { label: string; tone: Tone }> = {
  'off': { label: 'Read-only', tone: 'soft' },
  'live': { label: 'Following', tone: 'ok' },
  'waiting-for-file': { label: 'Waiting for the file', tone: 'warn' },
  'reconnecting': { label: 'Reconnecting…', tone: 'warn' },
};

export function FollowBar({ viewer }: { viewer: LogViewer }): ReactNode {
  const { follow, size } = useAtomValue(viewer.state);
  const { label, tone } = STANDINGS[follow];
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text
          variant="detail"
          tone={tone}
          accessibilityLiveRegion="polite"
          className="font-semibold"
        >
          {label}
        </Text>
        <Text variant="detail" tone="faint">{prettyBytes(size)}</Text>
      </View>
      <IconButton
        icon={ChevronsDown}
        label="Go to end"
        onPress={() => follow === 'off' ? viewer.goTo(null) : void viewer.follow()}
      />
      {follow === 'off'
        ? <Button icon={Play} label="Follow" onPress={() => void viewer.follow()} />
        : <Button icon={Pause} variant="secondary" label="Pause" onPress={() => viewer.stop()} />}
    </View>
  );
}
