import type { FieldDifference } from '@shellhaul/sync/record-words';
import type { Edit } from '@shellhaul/sync/replica-store';
import type { ReactNode } from 'react';
import { listDifferences } from '@shellhaul/sync/record-words';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Text } from '../../ui/text';

interface Side {
  title: string;
  data: Edit['data'];
  /** Shown below the value. */
  button?: ReactNode;
}

/** Two values of one record, each with the fields in which it differs from the other. */
export function TwoValues({ first, second }: { first: Side; second: Side }): ReactNode {
  return (
    <View className="gap-2">
      <Value {...first} against={second.data} />
      <Value {...second} against={first.data} />
    </View>
  );
}

/** A record's value. With nothing to hold it against, it shows every field. */
export function Value(props: Side & { against?: Edit['data'] }): ReactNode {
  const { title, data, against = null, button } = props;
  const differences = useDifferences(data, against);
  return (
    <View
      role="group"
      aria-label={title}
      className="gap-2 rounded-xl border border-outline/40 p-3"
    >
      <Text variant="label">{title}</Text>
      {!data && <Text tone="danger">Deleted</Text>}
      {data && differences.length === 0 && <Text tone="soft">The same as the other</Text>}
      {data && differences.map(({ name, left }) => (
        <View key={name}>
          <Text variant="detail" tone="faint">{name}</Text>
          <Text mono selectable variant="detail" tone="ink">{left}</Text>
        </View>
      ))}
      {button}
    </View>
  );
}

function useDifferences(left: Edit['data'], right: Edit['data']): FieldDifference[] {
  const { keys, library } = useWorkbench();
  return listDifferences(left, right, id =>
    library.get('host', id)?.data.label
    ?? library.get('hostTemplate', id)?.data.name
    ?? keys.get(id)?.label
    ?? 'One that is not on this phone');
}
