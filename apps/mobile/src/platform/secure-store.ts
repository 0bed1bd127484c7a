import type { SecureStore } from '@shellhaul/workbench/storage/secure-store';
import * as Keychain from 'expo-secure-store';

// The default would let an item move to a new phone with a backup.
const ACCESSIBILITY = {
  'when-unlocked': Keychain.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  'after-first-unlock': Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStore: SecureStore = {
  get: name => Keychain.getItemAsync(name),
  set: (name, value, availability) =>
    Keychain.setItemAsync(name, value, { keychainAccessible: ACCESSIBILITY[availability] }),
  delete: name => Keychain.deleteItemAsync(name),
};
