import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { Download } from '@shellhaul/workbench/transfers/downloads';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { DOWNLOADS, folderOf, lastName } from '@shellhaul/workbench/transfers/device-files';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useEffect, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { useBackButton } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { DownloadRow } from './download-row';

type Listing
  = | { kind: 'loading' }
    | { kind: 'listed'; downloads: Download[] }
    | { kind: 'failed'; message: string };

/** What is kept in app storage. */
export function DownloadsScreen(): ReactNode {
  const [folder, setFolder] = useState(DOWNLOADS);
  const { listing, reload } = useListing(folder);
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
        items={listing.kind === 'listed' ? listing.downloads : []}
        keyOf={download => download.name}
        renderRow={each => <DownloadRow download={each} onOpen={setFolder} onDeleted={reload} />}
        header={isInside ? up : undefined}
        empty={<NoRows listing={listing} isInside={isInside} onRetry={reload} />}
      />
    </Screen>
  );
}

interface NoRowsProps {
  listing: Listing;
  isInside: boolean;
  onRetry: () => Promise<void>;
}

function NoRows({ listing, isInside, onRetry }: NoRowsProps): ReactElement {
  if (listing.kind === 'loading') {
    return <LoadingState message="Listing…" />;
  }
  if (listing.kind === 'failed') {
    return (
      <EmptyState icon={CircleAlert} tone="danger" title="Cannot list" message={listing.message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (isInside) {
    return <EmptyState icon={FolderOpen} title="Empty folder" message="Go up to see the rest." />;
  }
  const message = 'Download in a host’s Files tab, and choose Keep in Shellhaul or Share.';
  return <EmptyState icon={FolderOpen} title="No downloads" message={message} />;
}

function titleOf(folder: DevicePath): string {
  return showName(lastName(folder)) || 'Downloads';
}

function useListing(folder: DevicePath): { listing: Listing; reload: () => Promise<void> } {
  const { transfers } = useWorkbench();
  const [listing, setListing] = useState<Listing>({ kind: 'loading' });

  const reload = useCallback(() => transfers.downloads.list(folder).then(
    downloads => setListing({ kind: 'listed', downloads }),
    (error: unknown) => setListing({ kind: 'failed', message: describeError(error) }),
  ), [transfers, folder]);

  useEffect(() => {
    void reload();
    return transfers.onEnded(() => void reload());
  }, [transfers, reload]);

  return { listing, reload };
}
