import type { Entry } from '@shellhaul/workbench/files/entry';
import type { ModeChange } from '@shellhaul/workbench/files/mode';
import type { ReactNode } from 'react';
import { nameEntries } from '@shellhaul/workbench/files/file-words';
import { commonBits, exactMode, parseOctal, showMode, showOctal, toggleBit } from '@shellhaul/workbench/files/mode';
import { useState } from 'react';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { Sheet } from '../../ui/dialogs/sheet';
import { feelSelection } from '../../ui/haptics';
import { TextField } from '../../ui/text-field';
import { ModeGrid } from './mode-grid';

interface PermissionsSheetProps {
  host: string;
  entries: Entry[];
  onClose: (change?: ModeChange) => void;
}

export function PermissionsSheet({ host, entries, onClose }: PermissionsSheetProps): ReactNode {
  const [change, setChange] = useState(() => commonBits(entries.map(entry => entry.mode)));
  /** Only while the field holds what the user typed, and not what the grid says. */
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const mode = exactMode(change);
  const scope = entries.some(entry => entry.kind === 'folder')
    ? ' What is inside a folder does not change.'
    : '';

  function toggle(bit: number): void {
    feelSelection();
    setChange(toggleBit(change, bit));
    setTyped(undefined);
    setError(undefined);
  }

  function type(text: string): void {
    const parsed = parseOctal(text);
    if (parsed !== undefined) {
      setChange(commonBits([parsed]));
    }
    setTyped(text);
    setError(undefined);
  }

  function apply(): void {
    if (typed !== undefined && parseOctal(typed) === undefined) {
      setError('Enter three or four digits from 0 to 7, such as 644.');
    } else {
      onClose(change);
    }
  }

  const footer = <AnswerButtons label="Apply" onPress={apply} onCancel={onClose} />;
  return (
    <Sheet
      title="Permissions"
      message={`For ${nameEntries(entries)} on ${host}.${scope}`}
      footer={footer}
    >
      <TextField
        label="Mode in octal"
        kind="number"
        maxLength={4}
        selectTextOnFocus
        placeholder="Mixed"
        value={typed ?? (mode === undefined ? '' : showOctal(mode))}
        hint={mode === undefined ? 'Where a box has a dash, each keeps its own.' : showMode(mode)}
        error={error}
        onChangeText={type}
        onSubmitEditing={apply}
      />
      <ModeGrid change={change} onToggle={toggle} />
    </Sheet>
  );
}
