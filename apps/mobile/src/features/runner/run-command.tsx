import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { describeOptions } from '@shellhaul/workbench/runner/run-options';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

/** The start of a run's command. A tap shows all of it, with its options. */
export function RunCommand({ run }: { run: Run }): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const { title } = run.source;
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        className="min-h-11 flex-row gap-2 p-3 active:bg-well"
      >
        <View className="flex-1 justify-center gap-1">
          {title !== undefined && <Text variant="detail" className="font-semibold">{title}</Text>}
          <Text mono variant="detail" tone="ink" numberOfLines={expanded ? undefined : 2}>
            {run.commandText}
          </Text>
          {expanded && <Text variant="detail" tone="faint">{describeOptions(run.options)}</Text>}
        </View>
        <Icon icon={expanded ? ChevronUp : ChevronDown} tone="faint" size={18} />
      </Pressable>
    </Card>
  );
}
