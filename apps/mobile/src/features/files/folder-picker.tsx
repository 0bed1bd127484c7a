import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { ReactNode } from 'react';
import type { SideListing } from './use-side-listing';
import { describeError } from '@shellhaul/model/failure';
import { moveTargets } from '@shellhaul/workbench/files/arrange';
import { pathOf } from '@shellhaul/workbench/files/entry';
import { nameEntries } from '@shellhaul/workbench/files/file-words';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { BottomEdgeContext } from '../../ui/bottom-clearance';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { LoadingState } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { askNewName } from './ask-new-name';
import { Breadcrumbs } from './breadcrumbs';
import { lookOf } from './entry-look';
import { useSideListing } from './use-side-listing';

interface FolderPickerProps {
  browser: Browser;
  /** What is being moved. */
  entries: Entry[];
  onClose: (folder?: string) => void;
}

export function FolderPicker({ browser, entries, onClose }: FolderPickerProps): ReactNode {
  const dialogs = useDialogs();
  const home = useAtomValue(browser.home);
  const source = entries[0]!.folder;
  const [folder, setFolder] = useState(source);
  const listing = useSideListing(browser, folder);
  const targets = useMemo(() => moveTargets(listing.entries, entries), [listing.entries, entries]);
  const title = `Move ${nameEntries(entries)}`;

  function addFolder(): Promise<void> {
    return askNewName(dialogs, 'New folder', folder, async (name) => {
      setFolder(await browser.actions.createFolder(folder, name));
    });
  }

  return (
    <View role="dialog" aria-label={title} className="h-[600px] shrink pt-5">
      <Text role="heading" variant="heading" numberOfLines={2} className="px-4">{title}</Text>
      <View className="flex-row items-center px-3 py-1">
        <Breadcrumbs folder={folder} home={home} onOpen={setFolder} />
        <IconButton icon={FolderPlus} label="New folder" onPress={addFolder} />
      </View>
      <BottomEdgeContext value="footer">
        <CardList
          key={folder}
          items={targets}
          keyOf={entry => entry.id}
          renderRow={entry => (
            <Row
              leadsOn
              title={showName(entry.name)}
              icon={lookOf(entry).icon}
              onPress={() => setFolder(pathOf(entry))}
            />
          )}
          empty={<NoTargets listing={listing} isSource={folder === source} />}
        />
      </BottomEdgeContext>
      <View className="px-4 pt-2">
        <AnswerButtons
          label="Move here"
          disabled={folder === source}
          onPress={() => onClose(folder)}
          onCancel={onClose}
        />
      </View>
    </View>
  );
}

function NoTargets({ listing, isSource }: { listing: SideListing; isSource: boolean }): ReactNode {
  if (listing.status === 'failed') {
    const title = 'This folder did not open';
    const message = describeError(listing.error);
    return (
      <EmptyState icon={CircleAlert} tone="danger" title={title} message={message}>
        <Button variant="secondary" label="Try again" onPress={listing.retry} />
      </EmptyState>
    );
  }
  if (listing.status === 'loading') {
    return <LoadingState message="Reading the folder…" />;
  }
  const message = isSource
    ? 'Pick another folder from the path above, or make a new one.'
    : 'Tap Move here to use this one.';
  return <EmptyState icon={FolderOpen} tone="soft" title="No folders inside" message={message} />;
}
