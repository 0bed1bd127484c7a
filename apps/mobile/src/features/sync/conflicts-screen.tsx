import type { HistoryEntry } from '@shellhaul/sync/replica-store';
import type { ReactNode } from 'react';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/leaving';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatDateTime } from '../../ui/time';
import { RECORD_ICONS } from './looks';
import { TwoValues } from './values';

const MAX_SHOWN = 20;

export function ConflictsScreen(): ReactNode {
  const { library } = useWorkbench();
  const conflicts = useAtomValue(library.conflicts);
  const keepAll = (): Promise<void> => library.settle(conflicts, 'current');
  const footer = <Button variant="secondary" label="Keep all as they are" onPress={keepAll} />;

  if (conflicts.length === 0) {
    return (
      <ScrollScreen title="Conflicts">
        <EmptyState
          icon={CircleCheck}
          tone="ok"
          title="No conflicts"
          message="When two devices change the same thing, both values show here."
        >
          <Button variant="secondary" label="Done" onPress={goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title="Conflicts" footer={conflicts.length > 1 && footer}>
      <Text variant="detail" className="px-4">
        Two devices changed the same thing, and the later change is in use. Whichever you pick, the
        other value stays in the history.
      </Text>
      {conflicts.slice(0, MAX_SHOWN).map(each => <Conflict key={each.entryId} losing={each} />)}
      {conflicts.length > MAX_SHOWN && (
        <Text variant="detail" tone="faint" className="text-center">
          {conflicts.length - MAX_SHOWN} more follow as you settle these.
        </Text>
      )}
    </ScrollScreen>
  );
}

function Conflict({ losing }: { losing: HistoryEntry }): ReactNode {
  const { library } = useWorkbench();
  useAtomValue(library.revision);
  const current = library.get(losing.type, losing.id, losing.workspaceId);

  function buttonFor(side: 'current' | 'losing'): ReactNode {
    const choose = (): Promise<void> => library.settle([losing], side);
    return <Button variant="secondary" label="Use this one" onPress={choose} />;
  }

  return (
    <Card>
      <Row
        icon={RECORD_ICONS[losing.type]}
        title={recordName(current ?? losing)}
        subtitle={`${TYPE_NAMES[losing.type]} · ${formatDateTime(losing.replacedAt)}`}
      />
      <View className="px-4 pb-4">
        <TwoValues
          first={{ title: 'In use now', data: current?.data ?? null, button: buttonFor('current') }}
          second={{ title: 'The other change', data: losing.data, button: buttonFor('losing') }}
        />
      </View>
    </Card>
  );
}
