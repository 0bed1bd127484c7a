import type { FileRef } from '@shellhaul/workbench/editor/snapshot';
import type { MenuItem } from '../../ui/menu';
import { useCopy } from '../../ui/copy';
import { useDownload } from '../transfers/use-download';

/** The items that the editor's menu and the viewer's share. */
export function useFileMenu({ hostId, path }: FileRef): MenuItem[] {
  const copy = useCopy();
  const download = useDownload(hostId);
  return [
    { label: 'Copy path', onPress: () => copy('Path', path) },
    { label: 'Download', onPress: () => download([path]) },
  ];
}
