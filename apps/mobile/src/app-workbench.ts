import type { WorkbenchServices } from '@shellhaul/workbench/services';
import type { Workbench } from '@shellhaul/workbench/workbench';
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
      this.forget();
      throw error;
    }
  }

  /** Makes the next `get` open a new one. */
  forget(): void {
    this.opening = undefined;
  }
}
