import type { DifferenceRow } from '@shellhaul/workbench/editor/difference';
import type { ReactNode } from 'react';
import type { FileNames } from './file-names';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { Button, ButtonRow } from '../../ui/button';
import { Sheet } from '../../ui/dialogs/sheet';
import { DifferenceList } from './difference-list';

export type ConflictAnswer = 'overwrite' | 'reload' | 'save-as';

interface ConflictSheetProps {
  names: FileNames;
  /** `null` when the host's file has grown too large to compare, and so to overwrite. */
  rows: DifferenceRow[] | null;
  onClose: (answer?: ConflictAnswer) => void;
}

export function ConflictSheet({ names, rows, onClose }: ConflictSheetProps): ReactNode {
  const footer = (
    <>
      <ButtonRow>
        <Button grow variant="secondary" label="Reload" onPress={() => onClose('reload')} />
        <Button grow variant="secondary" label="Save as" onPress={() => onClose('save-as')} />
        {rows && (
          <Button grow variant="danger" label="Overwrite" onPress={() => onClose('overwrite')} />
        )}
      </ButtonRow>
      <Button variant="plain" label="Keep editing" onPress={() => onClose()} />
    </>
  );
  const detail = rows ? '' : ', and is now too large to compare';
  return (
    <Sheet
      icon={GitCompareArrows}
      tone="warn"
      title={`“${names.name}” changed on ${names.host}`}
      message={`It changed after you opened it${detail}. Nothing was overwritten.`}
      footer={footer}
    >
      {rows && <DifferenceList rows={rows} />}
    </Sheet>
  );
}
