import type { DeviceFlag } from '@shellhaul/workbench/services';
import NetInfo from '@react-native-community/netinfo';
import { SettableFlag } from '@shellhaul/workbench/settable-flag';
import { AppState } from 'react-native';

export function watchOnline(): DeviceFlag {
  // Otherwise NetInfo requests a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = new SettableFlag(true);
  NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
  return online;
}

export function watchForeground(): DeviceFlag {
  const foreground = new SettableFlag(AppState.currentState === 'active');
  AppState.addEventListener('change', state => foreground.set(state === 'active'));
  return foreground;
}
