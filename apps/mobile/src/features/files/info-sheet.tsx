import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import { ownerNames, seenThrough } from '@shellhaul/workbench/files/entry';
import { exactSize, exactTime, KIND_LABELS } from '@shellhaul/workbench/files/file-words';
import { showMode, showOctal } from '@shellhaul/workbench/files/mode';
import { linkProblem } from '@shellhaul/workbench/files/opening';
import { nameProblem, showName } from '@shellhaul/workbench/files/remote-name';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/dialogs/sheet';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { lookOf } from './entry-look';
import { useFreeSpace } from './use-free-space';

interface InfoSheetProps {
  browser: Browser;
  entry: Entry;
  onCopyPath: Action;
  onDownload: Action;
  onClose: () => void;
}

export function InfoSheet(props: InfoSheetProps): ReactNode {
  const { browser, entry } = props;
  const problem = nameProblem(entry.name) ?? linkProblem(entry);
  const { owner, group } = ownerNames(entry);
  const { kind, size, mode, modifiedSeconds } = seenThrough(entry);
  const freeSpace = useFreeSpace(browser, entry);

  return (
    <Sheet {...lookOf(entry)} title={showName(entry.name)} footer={<InfoButtons {...props} />}>
      {problem && <Notice tone="warn" message={problem.message} />}
      <Card>
        <Fact label="Kind" value={KIND_LABELS[entry.kind]} />
        {entry.link && <Fact mono label="Target" value={showName(entry.link.target)} />}
        <Fact mono label="In" value={showName(entry.folder)} />
        {kind === 'file' && <Fact label="Size" value={exactSize(size)} />}
        <Fact label="Modified" value={exactTime(modifiedSeconds)} />
        <Fact mono label="Permissions" value={`${showMode(mode)} (${showOctal(mode)})`} />
        <Fact label={entry.link ? 'Link’s owner' : 'Owner'} value={withId(owner, entry.uid)} />
        <Fact label={entry.link ? 'Link’s group' : 'Group'} value={withId(group, entry.gid)} />
        <Fact label="Free space" value={freeSpace} />
      </Card>
    </Sheet>
  );
}

function InfoButtons(props: InfoSheetProps): ReactNode {
  const { browser, entry, onCopyPath, onDownload, onClose } = props;
  const showTarget = (): Promise<void> => browser.revealTarget(entry);
  const closeAnd = (action: Action) => (): unknown => {
    onClose();
    return action();
  };
  return (
    <>
      {!nameProblem(entry.name) && (
        <ButtonRow>
          <Button grow variant="secondary" label="Copy path" onPress={onCopyPath} />
          {(entry.kind === 'file' || entry.kind === 'folder') && (
            <Button grow label="Download" onPress={closeAnd(onDownload)} />
          )}
          {entry.link?.state === 'sound' && (
            <Button grow label="Show target" onPress={closeAnd(showTarget)} />
          )}
        </ButtonRow>
      )}
      <Button variant="plain" label="Close" onPress={onClose} />
    </>
  );
}

function Fact({ label, value, mono }: { label: string; value: string; mono?: boolean }): ReactNode {
  return (
    <View className="flex-row gap-4 border-t border-rule px-4 py-2.5">
      <Text variant="detail">{label}</Text>
      <Text variant="detail" tone="ink" mono={mono} selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

function withId(name: string | undefined, id: number): string {
  return name === undefined || name === String(id) ? String(id) : `${name} (${id})`;
}
