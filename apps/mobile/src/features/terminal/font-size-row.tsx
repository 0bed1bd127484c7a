import type { ReactNode } from 'react';
import { FONT_POINTS } from '@shellhaul/workbench/terminal/terminals';
import { useAtomValue } from 'jotai';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';

export function FontSizeRow(): ReactNode {
  const { terminals } = useWorkbench();
  const points = useAtomValue(terminals.fontSize);
  const control = (
    <View className="flex-row pr-1">
      <IconButton
        icon={Minus}
        label="Smaller text"
        disabled={points <= FONT_POINTS.smallest}
        onPress={() => terminals.setFontSize(points - 1)}
      />
      <IconButton
        icon={Plus}
        label="Larger text"
        disabled={points >= FONT_POINTS.largest}
        onPress={() => terminals.setFontSize(points + 1)}
      />
    </View>
  );
  const size = `${points} points`;
  return <Row icon={ALargeSmall} title="Font size" subtitle={size} control={control} />;
}
