import type { ReactNode } from 'react';
import { previewOf } from '@shellhaul/model/command-list';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';

/** Offers the draft that a saved command, "Run again" or an AI suggestion pushed aside. */
export function DisplacedNotice({ onRestored }: { onRestored?: () => void }): ReactNode {
  const { drafts } = useWorkbench().composer;
  const displaced = useAtomValue(drafts.displaced);
  if (!displaced) {
    return null;
  }

  const restore = (): void => {
    drafts.bringBack(displaced);
    onRestored?.();
  };
  return (
    <Card>
      <Row
        title="Your draft was set aside"
        subtitle={previewOf(displaced.body) || '(empty)'}
        mono="subtitle"
        control={<Button variant="plain" label="Undo" onPress={restore} />}
      />
    </Card>
  );
}
