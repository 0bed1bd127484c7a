import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useWindowDimensions, View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { classes } from '../../ui/classes';
import { Text } from '../../ui/text';

/** A native header does not shrink a title of our own to fit between its buttons. */
const HEADER_BUTTONS_POINTS = 200;

const STATES = {
  disconnected: { word: 'Disconnected', dot: 'bg-faint' },
  connecting: { word: 'Connecting', dot: 'bg-warn' },
  connected: { word: 'Connected', dot: 'bg-ok' },
  lost: { word: 'Connection lost', dot: 'bg-warn' },
  failed: { word: 'Not connected', dot: 'bg-danger' },
};

export function SessionTitle({ host }: { host: Host }): ReactNode {
  const state = useAtomValue(useWorkbench().connections.state(host.id));
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_POINTS;
  const { word, dot } = STATES[state.kind];
  return (
    <View className="shrink items-center" style={{ maxWidth }}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        // Hosts of one fleet differ at the end of their names.
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.1}
        className="max-w-full"
      >
        {host.data.label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <View className={classes('size-2 rounded-full', dot)} />
        <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.1}>{word}</Text>
      </View>
    </View>
  );
}
