import type { Availability, SecureStore } from '@shellhaul/workbench/storage/secure-store';
import { NAME_SERIES } from '@shellhaul/workbench/storage/secret-names';

/** Keeps expo-secure-store's rules: its names, and that a locked phone refuses most reads. */
export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, { value: string; availability: Availability }>();
  locked = false;

  async get(name: string): Promise<string | null> {
    const item = this.items.get(checkName(name));
    if (this.locked && item?.availability === 'when-unlocked') {
      throw new Error('User interaction is not allowed.');
    }
    return item?.value ?? null;
  }

  async set(name: string, value: string, availability: Availability): Promise<void> {
    const first = this.items.get(checkName(name));
    this.items.set(name, { value, availability: first?.availability ?? availability });
  }

  async delete(name: string): Promise<void> {
    this.items.delete(checkName(name));
  }

  /** Every secret. The count of their names is none. */
  values(): string[] {
    return [...this.items].filter(([name]) => name !== NAME_SERIES).map(([, item]) => item.value);
  }
}

function checkName(name: string): string {
  if (!/^[\w.-]+$/.test(name)) {
    throw new Error(`Invalid key provided to SecureStore: ${name}`);
  }
  return name;
}
