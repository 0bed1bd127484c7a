import type { ReactNode } from 'react';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import Unplug from 'lucide-react-native/icons/unplug';
import Upload from 'lucide-react-native/icons/upload';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { LoadingState } from '../../ui/spinner';
import { showSession } from '../session/show-session';
import { useUpload } from '../transfers/use-upload';
import { useBrowser } from './use-browser';

/** Says why the list has no rows, and what to do next. */
export function NoRows({ hostId }: { hostId: string }): ReactNode {
  const browser = useBrowser(hostId);
  const listing = useAtomValue(browser.listing.state);
  const filter = useAtomValue(browser.view.filter);
  const connection = useAtomValue(useWorkbench().connections.state(hostId)).kind;

  if (filter.trim() !== '' && listing.entries.length > 0) {
    return <NoMatches query={filter} />;
  }
  if (listing.status === 'ready') {
    return <EmptyFolder hostId={hostId} folder={listing.folder!} />;
  }
  if (connection !== 'connected' && connection !== 'connecting') {
    const message = 'The files will show here once this host is connected.';
    return <EmptyState icon={Unplug} tone="soft" title="Not connected" message={message} />;
  }
  if (listing.status === 'failed' && connection === 'connected') {
    return <ListingFailure hostId={hostId} error={listing.error} />;
  }
  const message = connection === 'connecting' ? 'Waiting for the host…' : 'Reading the folder…';
  return <LoadingState message={message} />;
}

function EmptyFolder({ hostId, folder }: { hostId: string; folder: string }): ReactNode {
  const { library } = useWorkbench();
  const { uploadFiles } = useUpload(hostId);
  const hiddenCount = useAtomValue(useBrowser(hostId).view.hiddenCount);

  if (hiddenCount > 0) {
    const message = `This folder holds ${countOf(hiddenCount, 'hidden item')}, and nothing else.`;
    return (
      <EmptyState icon={EyeOff} tone="soft" title="Only hidden files" message={message}>
        <Button
          variant="secondary"
          label="Show hidden files"
          onPress={() => library.setPreferences({ showHiddenFiles: true })}
        />
      </EmptyState>
    );
  }
  const message = 'Upload something from this phone, or tap Add to make a file or folder.';
  return (
    <EmptyState icon={FolderOpen} title="This folder is empty" message={message}>
      <Button icon={Upload} label="Upload files" onPress={() => uploadFiles(folder)} />
    </EmptyState>
  );
}

function ListingFailure({ hostId, error }: { hostId: string; error: unknown }): ReactNode {
  const browser = useBrowser(hostId);
  const message = describeError(error);
  const retry = <Button variant="secondary" label="Try again" onPress={() => browser.refresh()} />;

  if (isFailure(error, 'permission-denied', 'not-found')) {
    const look = error.kind === 'not-found'
      ? { icon: FolderX, title: 'This folder is gone' }
      : { icon: FolderLock, title: 'This folder is locked' };
    return (
      <EmptyState {...look} tone="warn" message={message}>
        <Button label="Go up one folder" onPress={() => browser.up()} />
        {retry}
      </EmptyState>
    );
  }
  if (isFailure(error, 'no-sftp', 'sftp-garbled')) {
    return (
      <EmptyState icon={FolderX} tone="danger" title="SFTP did not start" message={message}>
        <Button label="Use the terminal" onPress={() => showSession(hostId, 'terminal')} />
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CircleAlert} tone="danger" title="This folder did not open" message={message}>
      {retry}
    </EmptyState>
  );
}
