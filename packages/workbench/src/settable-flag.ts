import type { DeviceFlag } from './services';

/** A `DeviceFlag` that its source keeps up to date. Listeners hear only of real changes. */
export class SettableFlag implements DeviceFlag {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(private value: boolean) {}

  get(): boolean {
    return this.value;
  }

  set(value: boolean): void {
    if (value === this.value) {
      return;
    }
    this.value = value;
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }

  subscribe(listener: (value: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
