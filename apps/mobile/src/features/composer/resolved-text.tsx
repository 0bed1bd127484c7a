import type { ReviewedPiece } from '@shellhaul/workbench/composer/review';
import type { ReactNode } from 'react';
import { spellOutUnseen } from '@shellhaul/model/odd-characters';
import { View } from 'react-native';
import { Text } from '../../ui/text';

const MASK = '••••••';

interface ResolvedTextProps {
  pieces: ReviewedPiece[];
  showsSecrets: boolean;
}

/** A command with its values highlighted. It cannot be selected: a copy would hold the marks. */
export function ResolvedText({ pieces, showsSecrets }: ResolvedTextProps): ReactNode {
  function show({ text, name, isSecret }: ReviewedPiece, place: number): ReactNode {
    if (name === undefined) {
      return withMarks(text);
    }
    return (
      <Text key={place} mono variant="detail" tone="accent" className="font-semibold">
        {isSecret && !showsSecrets ? MASK : withMarks(text)}
      </Text>
    );
  }

  return (
    <View className="rounded-xl bg-well p-3">
      <Text mono variant="detail" tone="ink">{pieces.map(show)}</Text>
    </View>
  );
}

/** On a narrow screen, a line that ends would otherwise look like one that wraps. */
function withMarks(text: string): string {
  return spellOutUnseen(text).replaceAll('\n', '↵\n');
}
