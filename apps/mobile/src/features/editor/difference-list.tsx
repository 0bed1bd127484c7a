import type { DifferenceRow } from '@shellhaul/workbench/editor/difference';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { View } from 'react-native';
import { Badge } from '../../ui/chip';
import { classes } from '../../ui/classes';
import { Text } from '../../ui/text';

const MAX_ROWS_SHOWN = 300;
const MAX_LINE_CHARACTERS = 500;

const SIDES = {
  both: { sign: ' ', spoken: 'Unchanged', tone: 'faint', ground: '' },
  host: { sign: '−', spoken: 'On the host', tone: 'danger', ground: 'bg-danger-tint' },
  mine: { sign: '+', spoken: 'Yours', tone: 'ok', ground: 'bg-ok-tint' },
} as const;

export function DifferenceList({ rows }: { rows: DifferenceRow[] }): ReactNode {
  const leftOut = rows.length - MAX_ROWS_SHOWN;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Badge label="− On the host" tone="danger" />
        <Badge label="+ Yours" tone="ok" />
      </View>
      <View className="overflow-hidden rounded-xl border border-rule bg-card py-1">
        {rows.slice(0, MAX_ROWS_SHOWN).map(row => <Line key={rows.indexOf(row)} row={row} />)}
        {rows.length === 0 && <Line row={{ kind: 'note', text: 'No line differs.' }} />}
      </View>
      {leftOut > 0 && <Text variant="detail">And {countOf(leftOut, 'more line')}.</Text>}
    </View>
  );
}

function Line({ row }: { row: DifferenceRow }): ReactNode {
  if (row.kind === 'gap') {
    return <View className="my-1 h-px bg-rule" />;
  }
  if (row.kind === 'note') {
    return <Text variant="detail" className="px-3 py-1 italic">{row.text}</Text>;
  }
  const { sign, spoken, tone, ground } = SIDES[row.kind];
  const ellipsis = row.text.length > MAX_LINE_CHARACTERS ? '…' : '';
  const text = row.text.slice(0, MAX_LINE_CHARACTERS).replaceAll('\r', '^M') + ellipsis;
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}, line ${row.line}: ${text}`}
      className={classes('flex-row gap-2 px-2 py-px', ground)}
    >
      <Text mono variant="detail" tone={tone} className="min-w-10 shrink-0 text-right">
        {row.line} {sign}
      </Text>
      <Text mono variant="detail" tone="ink" className="min-w-0 flex-1">{text}</Text>
    </View>
  );
}
