import type { DraftVariable } from '@shellhaul/workbench/composer/draft-variables';
import type { ReactNode } from 'react';
import { previewOf } from '@shellhaul/model/command-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Text } from '../../ui/text';
import { ValueSheet } from './value-sheet';

export function VariableChips({ variables }: { variables: DraftVariable[] }): ReactNode {
  const dialogs = useDialogs();
  if (variables.length === 0) {
    return null;
  }

  const fill = (variable: DraftVariable): Promise<void> => dialogs.show(
    close => <ValueSheet variable={variable} onClose={close} />,
    { closesOnBackdrop: false },
  );
  return (
    <View>
      <Text variant="detail" className="font-medium">Variables</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {variables.map(variable => (
          <View key={variable.name} className="max-w-full">
            <Chip
              mono
              label={describe(variable)}
              onPress={() => fill(variable)}
              {...variable.state === 'missing' && { tone: 'warn', icon: CircleAlert }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function describe(variable: DraftVariable): string {
  const { name } = variable;
  if (variable.state === 'missing') {
    return `${name} needs a value`;
  }
  if (variable.state === 'differs') {
    return `${name} differs by host`;
  }
  const { from, text } = variable.value;
  return from === 'secret' ? `${name} is secret` : `${name} = ${previewOf(text) || '(empty)'}`;
}
