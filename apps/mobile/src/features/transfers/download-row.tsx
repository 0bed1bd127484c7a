import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { Download } from '@shellhaul/workbench/transfers/downloads';
import type { ReactNode } from 'react';
import { showName } from '@shellhaul/workbench/files/remote-name';
import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import prettyBytes from 'pretty-bytes';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { formatDateTime } from '../../ui/time';
import { useSaveToFolder } from './use-save-to-folder';

interface DownloadRowProps {
  download: Download;
  onOpen: (folder: DevicePath) => void;
  onDeleted: () => Promise<void>;
}

export function DownloadRow({ download, onOpen, onDeleted }: DownloadRowProps): ReactNode {
  const { kind, path, size, modifiedMs } = download;
  const { downloads } = useWorkbench().transfers;
  const dialogs = useDialogs();
  const saveToFolder = useSaveToFolder();
  const name = showName(download.name);

  async function remove(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Delete “${name}” from this phone?`,
      message: kind === 'folder'
        ? 'The folder and all that is in it are deleted from Downloads. The host is not touched.'
        : 'It is deleted from Downloads. The host is not touched.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await downloads.delete(path);
      await onDeleted();
    }
  }

  const share = { label: 'Share', onPress: () => downloads.share(path) };
  const menu = [
    { label: 'Save to a folder', onPress: () => saveToFolder(path) },
    { label: 'Delete', destructive: true, onPress: remove },
  ];
  if (kind === 'folder') {
    return (
      <Row icon={Folder} title={name} subtitle="Folder" onPress={() => onOpen(path)} menu={menu} />
    );
  }
  return (
    <Row
      icon={File}
      iconTone="soft"
      title={name}
      subtitle={`${prettyBytes(size)} · ${formatDateTime(modifiedMs)}`}
      onPress={share.onPress}
      menu={[share, ...menu]}
    />
  );
}
