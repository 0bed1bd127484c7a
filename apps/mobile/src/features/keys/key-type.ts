import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';

export const KEY_TYPE_NAMES: Record<KeyRecord['type'], string> = {
  ed25519: 'Ed25519',
  rsa: 'RSA',
  ecdsa: 'ECDSA',
};
