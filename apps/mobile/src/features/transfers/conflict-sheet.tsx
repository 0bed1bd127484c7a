import type { AskConflict, Conflict, ConflictAnswer, Facts } from '@shellhaul/workbench/transfers/conflicts';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { KIND_NAMES } from '@shellhaul/workbench/remote/regular-file';
import Files from 'lucide-react-native/icons/files';
import prettyBytes from 'pretty-bytes';
import { useState } from 'react';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row, ToggleRow } from '../../ui/row';
import { formatDateTime } from '../../ui/time';

export const THIS_PHONE = 'this phone';

/** `place` is where the name is taken: a host's label, or `THIS_PHONE`. */
export function useAskConflict(place: string): AskConflict {
  const dialogs = useDialogs();
  return async (conflict) => {
    const answer = await dialogs.show<ConflictAnswer>(close => (
      <ConflictSheet conflict={conflict} place={place} onClose={close} />
    ));
    return answer ?? null;
  };
}

interface ConflictSheetProps {
  conflict: Conflict;
  place: string;
  onClose: (answer?: ConflictAnswer) => void;
}

function ConflictSheet({ conflict, place, onClose }: ConflictSheetProps): ReactNode {
  const { name, incoming, existing, canOverwrite, remaining, isAlone } = conflict;
  const [forAll, setForAll] = useState(false);
  const answer = (choice: ConflictAnswer['choice']) => () => onClose({ choice, forAll });

  const footer = (
    <>
      <ButtonRow>
        {canOverwrite && (
          <Button grow variant="caution" label="Overwrite" onPress={answer('overwrite')} />
        )}
        <Button grow label="Keep both" onPress={answer('keep-both')} />
      </ButtonRow>
      <ButtonRow>
        <Button grow variant="plain" label="Cancel" onPress={() => onClose()} />
        {!isAlone && <Button grow variant="plain" label="Skip" onPress={answer('skip')} />}
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      icon={Files}
      tone="warn"
      title={`“${showName(name)}” already exists on ${place}`}
      message={explain(conflict)}
      footer={footer}
    >
      {canOverwrite && existing.kind === 'file' && (
        <Card>
          <Row title="Existing" subtitle={describeFile(existing)} lines={0} />
          <Row title="New" subtitle={describeFile(incoming)} lines={0} />
        </Card>
      )}
      {remaining > 0 && (
        <Card>
          <ToggleRow
            title="Do this for all"
            subtitle={countOf(remaining, 'more name is taken', 'more names are taken')}
            value={forAll}
            onChange={setForAll}
          />
        </Card>
      )}
    </Sheet>
  );
}

function explain({ incoming, existing, canOverwrite }: Conflict): string {
  if (!canOverwrite) {
    return `It is ${KIND_NAMES[existing.kind]}, which ${KIND_NAMES[incoming.kind]} cannot replace.`;
  }
  return existing.kind === 'folder'
    ? 'Overwrite merges the folders: files of the same name are replaced, and the rest stay.'
    : 'With Overwrite, the existing file stays until the new one has arrived whole.';
}

function describeFile({ size, modifiedMs }: Facts): string {
  return `${prettyBytes(size)} · ${formatDateTime(modifiedMs)}`;
}
