import type { KeepAwake } from '@shellhaul/workbench/services';

export class FakeKeepAwake implements KeepAwake {
  readonly tags = new Set<string>();

  async hold(tag: string): Promise<void> {
    this.tags.add(tag);
  }

  async release(tag: string): Promise<void> {
    this.tags.delete(tag);
  }
}
