import type { AppWorkbench } from '../app-workbench';
import { syncInBackground } from '@shellhaul/workbench/cloud/triggers';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'shellhaul-sync';
/** The system takes this as the least, and runs the task when it suits the battery. */
const INTERVAL_MINUTES = 60;

/** The entry file calls this as it loads: the system drops a task that is not defined by then. */
export function startBackgroundSync(workbench: AppWorkbench): void {
  defineTask(TASK_NAME, () => workbench.get().then(syncInBackground).then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ));
  // Where the system refuses background work, sync still runs whenever the app is open.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
