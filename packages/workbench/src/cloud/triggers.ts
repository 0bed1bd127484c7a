import type { Core } from '../core';
import type { Cloud } from './cloud';
import { leaveTeams } from '@shellhaul/sync/start-over';

/** Runs sync and the daily backup whenever the app is on the screen and online. */
export function watchTriggers(core: Core, cloud: Cloud): void {
  const { store, lifetime, library, services: { foreground, online } } = core;
  const { account, sync, dailyBackup } = cloud;
  const closing = new AbortController();
  const isActive = (): boolean => foreground.get() && online.get();

  function steerEngine(): void {
    if (isActive() && store.get(sync.isAllowed)) {
      sync.engine.start();
    } else {
      lifetime.background(sync.engine.stop());
    }
  }

  function onDeviceChange(): void {
    steerEngine();
    // Sync's status and the Backups screen tell of these failures, so they raise no alert.
    if (isActive() && store.get(account.state).kind === 'signed-in') {
      void Promise.allSettled([account.refresh(closing.signal), dailyBackup.runIfDue()]);
    }
  }

  function onForegroundChange(isForeground: boolean): void {
    onDeviceChange();
    const canSend = online.get() && store.get(sync.isAllowed);
    if (!isForeground && canSend && store.get(library.waiting).length > 0) {
      // The system allows a few more seconds, enough for an edit made just before leaving.
      void Promise.allSettled([sync.now()]);
    }
  }

  function onAccountChange(): void {
    if (store.get(account.state).kind === 'signed-out') {
      const steps = [sync.turnOff(), dailyBackup.turnOff(), library.update(leaveTeams)];
      lifetime.background(Promise.all(steps));
    } else if (isActive()) {
      // A refusal stops the engine, also if this phone never got to read that the plan had ended.
      steerEngine();
    }
  }

  lifetime.onClose(() => closing.abort());
  lifetime.onClose(foreground.subscribe(onForegroundChange));
  lifetime.onClose(online.subscribe(onDeviceChange));
  lifetime.onClose(store.sub(sync.isAllowed, steerEngine));
  lifetime.onClose(store.sub(account.state, onAccountChange));
  onDeviceChange();
}

/** What the system's background task does. It needs no screen, and works on a locked phone. */
export async function syncInBackground(workbench: Cloud & Pick<Core, 'store'>): Promise<void> {
  const { store, account, sync, dailyBackup } = workbench;
  if (store.get(account.state).kind !== 'signed-in') {
    return;
  }
  if (store.get(sync.isOn) && !store.get(account.hasServices)) {
    await account.refresh();
  }
  if (store.get(sync.isAllowed)) {
    await sync.now();
  }
  await dailyBackup.runIfDue();
}
