import type { ReactNode } from 'react';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useAttempt } from '../../ui/action';
import { IconButton } from '../../ui/button';
import { useCopy } from '../../ui/copy';
import { Key } from '../../ui/key';

interface SelectionBarProps {
  text: string;
  onSelect: (extent: 'all' | 'nothing') => void;
  onCompose: () => void;
}

/** Covers the keys while text is selected, so that the terminal does not move under the finger. */
export function SelectionBar({ text, onSelect, onCompose }: SelectionBarProps): ReactNode {
  const copy = useCopy();
  const attempt = useAttempt();
  const clear = (): void => onSelect('nothing');

  async function copySelection(): Promise<void> {
    await copy('Selection', text);
    clear();
  }

  return (
    <View className="absolute inset-0 flex-row items-center gap-1 bg-page px-2">
      <IconButton icon={X} tone="soft" label="Clear selection" onPress={clear} />
      <Key cap="All" onPress={() => onSelect('all')} />
      <Key cap="Compose" onPress={onCompose} />
      <Key main cap="Copy" onPress={() => attempt(copySelection)} />
    </View>
  );
}
