import type { Run, RunState, RunWait } from '@shellhaul/workbench/runner/run';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plug from 'lucide-react-native/icons/plug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

interface RunLook {
  icon: LucideIcon;
  tone: 'soft' | 'accent' | 'ok' | 'warn' | 'danger';
}

export const STATE_LOOKS: Record<RunState, RunLook> = {
  queued: { icon: Clock, tone: 'soft' },
  connecting: { icon: Plug, tone: 'accent' },
  running: { icon: Play, tone: 'accent' },
  succeeded: { icon: Check, tone: 'ok' },
  failed: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'soft' },
};

const WAIT_ICONS: Record<RunWait['kind'], LucideIcon> = {
  tap: Pause,
  channel: Hourglass,
  contact: WifiOff,
  answer: Keyboard,
};

export function lookOf({ state, wait, ending }: Run): RunLook {
  if (wait) {
    return { icon: WAIT_ICONS[wait.kind], tone: 'warn' };
  }
  if (ending?.kind === 'cancelled' && !ending.confirmed) {
    return { icon: Ban, tone: 'warn' };
  }
  return STATE_LOOKS[state];
}
