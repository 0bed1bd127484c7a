import type { RecordType } from '@shellhaul/model/records';
import type { SyncStatus } from '@shellhaul/workbench/cloud/sync-status';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../ui/theme';
import Braces from 'lucide-react-native/icons/braces';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Server from 'lucide-react-native/icons/server';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const RECORD_ICONS: Record<RecordType, LucideIcon> = {
  host: Server,
  hostTemplate: LayoutTemplate,
  savedCommand: SquareTerminal,
  variable: Braces,
  publishedKey: KeyRound,
  preferences: SlidersHorizontal,
};

export const STATUS_LOOKS: Record<SyncStatus['kind'], { icon: LucideIcon; tone: Tone }> = {
  'signed-out': { icon: CloudOff, tone: 'soft' },
  'session-ended': { icon: CloudAlert, tone: 'warn' },
  'no-subscription': { icon: CloudOff, tone: 'warn' },
  'off': { icon: CloudOff, tone: 'soft' },
  'other-account': { icon: CloudAlert, tone: 'warn' },
  'offline': { icon: WifiOff, tone: 'warn' },
  'failed': { icon: CloudAlert, tone: 'danger' },
  'syncing': { icon: CloudSync, tone: 'accent' },
  'incomplete': { icon: CloudAlert, tone: 'warn' },
  'synced': { icon: CloudCheck, tone: 'ok' },
};
