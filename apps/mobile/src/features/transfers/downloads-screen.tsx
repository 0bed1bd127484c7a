import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { Download } from '@shellhaul/workbench/transfers/downloads';
import type { ReactNode } from 'react';
import type { Loaded } from '../../ui/use-loaded';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { DOWNLOADS, folderOf, lastName } from '@shellhaul/workbench/transfers/device-files';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useEffect, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { useBackButton } from '../../ui/back-button';
import { Card } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { NotLoaded } from '../../ui/not-loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useLoaded } from '../../ui/use-loaded';
import { DownloadRow } from './download-row';

/** What is kept in app storage. */
export function DownloadsScreen(): ReactNode {
  const [folder, setFolder] = useState(DOWNLOADS);
  const [listing, reload] = useListing(folder);
  const isInside = folder.names.length > 0;
  const goUp = (): void => setFolder(folderOf(folder));
  useBackButton(isInside, goUp);

  const up = (
    <Card>
      <Row icon={CornerLeftUp} title={`Up to ${titleOf(folderOf(folder))}`} onPress={goUp} />
    </Card>
  );
  return (
    <Screen title={titleOf(folder)}>
      <CardList
        items={listing.value ?? []}
        keyOf={download => download.name}
        renderRow={each => <DownloadRow download={each} onOpen={setFolder} onDeleted={reload} />}
        header={isInside ? up : undefined}
        empty={listing.kind === 'loaded'
          ? <NoDownloads isInside={isInside} />
          : <NotLoaded noun="your downloads" state={listing} onRetry={reload} />}
      />
    </Screen>
  );
}

function NoDownloads({ isInside }: { isInside: boolean }): ReactNode {
  if (isInside) {
    return <EmptyState icon={FolderOpen} title="Empty folder" message="Go up to see the rest." />;
  }
  const message = 'Download in a host’s Files tab, and choose Keep in Shellhaul or Share.';
  return <EmptyState icon={FolderOpen} title="No downloads" message={message} />;
}

function titleOf(folder: DevicePath): string {
  return showName(lastName(folder)) || 'Downloads';
}

/** Lists `folder`, and again whenever a transfer ends. */
function useListing(folder: DevicePath): [Loaded<Download[]>, () => Promise<void>] {
  const { transfers } = useWorkbench();
  const load = useCallback(() => transfers.downloads.list(folder), [transfers, folder]);
  const [listing, reload] = useLoaded(load);
  useEffect(() => transfers.onEnded(() => void reload()), [transfers, reload]);
  return [listing, reload];
}
