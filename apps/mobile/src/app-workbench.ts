import type { WorkbenchServices } from '@shellhaul/workbench/services';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { describeError, Failure } from '@shellhaul/model/failure';
import { wipeDevice } from '@shellhaul/workbench/cloud/wipe';
import { openWorkbench } from '@shellhaul/workbench/workbench';

/** A process has one workbench, shared by the screens and the background task. */
export class AppWorkbench {
  private opening: Promise<Workbench> | undefined;

  constructor(private readonly services: WorkbenchServices) {}

  async get(): Promise<Workbench> {
    this.opening ??= openWorkbench(this.services);
    try {
      return await this.opening;
    } catch (error) {
      this.opening = undefined;
      throw error;
    }
  }

  /** Erases all that the app keeps. From now on, `get` gives a new and empty workbench. */
  wipe(): void {
    this.opening = this.reopenWiped(this.get());
  }

  private async reopenWiped(current: Promise<Workbench>): Promise<Workbench> {
    try {
      await (await current).close();
      await wipeDevice(this.services);
    } catch (cause) {
      const message = `The wipe did not finish, so repeat it in Settings. ${describeError(cause)}`;
      throw new Failure('wipe-failed', message, { cause });
    }
    return openWorkbench(this.services);
  }
}
