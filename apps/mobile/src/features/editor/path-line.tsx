import type { ReactNode } from 'react';
import type { FileNames } from './file-names';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Badge } from '../../ui/chip';
import { Text } from '../../ui/text';

/** Says which host's file this is. It gives its room up to the keyboard. */
export function PathLine({ names, usesSudo }: { names: FileNames; usesSudo: boolean }): ReactNode {
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  if (keyboardOpen) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <Text
        variant="detail"
        tone="ink"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="max-w-[40%] font-semibold"
      >
        {names.host}
      </Text>
      <Text mono variant="detail" numberOfLines={1} ellipsizeMode="head" className="flex-1">
        {names.path}
      </Text>
      {usesSudo && <Badge label="sudo" tone="warn" icon={ShieldAlert} />}
    </View>
  );
}
