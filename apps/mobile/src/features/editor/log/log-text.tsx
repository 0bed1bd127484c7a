import type { ReactNode } from 'react';
import { placesOf } from '@shellhaul/workbench/editor/log-search';
import { Text } from '../../../ui/text';

interface LogTextProps {
  text: string;
  /** What was searched for. */
  marked: string;
  selectable?: boolean;
}

export function LogText({ text, marked, selectable }: LogTextProps): ReactNode {
  const pieces: ReactNode[] = [];
  let end = 0;
  for (const place of placesOf(marked, text)) {
    pieces.push(text.slice(end, place));
    end = place + marked.length;
    pieces.push(
      <Text key={place} mono variant="detail" tone="on-fill" className="bg-warn">
        {text.slice(place, end)}
      </Text>,
    );
  }
  return (
    <Text mono variant="detail" tone="ink" selectable={selectable}>
      {pieces}{text === '' ? ' ' : text.slice(end)}
    </Text>
  );
}
