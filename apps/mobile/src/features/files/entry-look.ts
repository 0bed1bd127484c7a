import type { FileKind } from '@shellhaul/ssh/sftp';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { FileType } from '@shellhaul/workbench/files/file-type';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../ui/theme';
import { fileTypeOf } from '@shellhaul/workbench/files/file-type';
import { nameProblem } from '@shellhaul/workbench/files/remote-name';
import Cable from 'lucide-react-native/icons/cable';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileKey from 'lucide-react-native/icons/file-key';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Plug from 'lucide-react-native/icons/plug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';

const KIND_ICONS: Record<Exclude<FileKind, 'file'>, LucideIcon> = {
  folder: Folder,
  link: Link,
  fifo: Cable,
  socket: Plug,
  device: HardDrive,
};

const TYPE_ICONS: Record<FileType, LucideIcon> = {
  picture: Image,
  archive: FileArchive,
  binary: File,
  code: FileCode,
  config: FileCog,
  log: ScrollText,
  key: FileKey,
  text: FileText,
};

export function lookOf(
  { name, kind, link }: Pick<Entry, 'name' | 'kind' | 'link'>,
): { icon: LucideIcon; tone: Tone } {
  if (nameProblem(name)) {
    return { icon: TriangleAlert, tone: 'warn' };
  }
  if (link?.state === 'sound') {
    return link.attributes.kind === 'folder'
      ? { icon: FolderSymlink, tone: 'accent' }
      : { icon: FileSymlink, tone: 'soft' };
  }
  if (link) {
    return { icon: Unlink, tone: 'warn' };
  }
  if (kind === 'file') {
    return { icon: TYPE_ICONS[fileTypeOf(name)], tone: 'soft' };
  }
  return { icon: KIND_ICONS[kind], tone: kind === 'folder' ? 'accent' : 'soft' };
}
