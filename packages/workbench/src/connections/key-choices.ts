import type { Host } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';

/** `inPlaceOf` is the host's `keyId` at the time, so that choosing anew in its editor wins. */
const choiceSchema = z.object({ keyId: z.string(), inPlaceOf: z.string().optional() });

/** Which of this phone's keys each host uses. A host's `keyId` may name another phone's key. */
export interface KeyChoices {
  /** Holds a function that finds a host's key, if this phone has one for it. */
  keyFor: Atom<(host: Host) => KeyRecord | undefined>;
  /** Changes nothing that syncs. */
  choose: (keyId: string, hostIds: string[]) => Promise<void>;
}

export async function openKeyChoices(core: Core, keys: Keys): Promise<KeyChoices> {
  const choices = await openLocalValue(core, 'key-choices', z.record(z.string(), choiceSchema), {});

  return {
    keyFor: atom((get) => {
      const ownKeys = get(keys.all);
      const chosenByHost = get(choices.atom);
      return (host: Host) => {
        const choice = chosenByHost[host.id];
        const chosen = ownKeys.find(key => key.id === choice?.keyId);
        const hinted = ownKeys.find(key => key.id === host.data.keyId);
        return choice?.inPlaceOf === host.data.keyId ? chosen ?? hinted : hinted ?? chosen;
      };
    }),

    choose: (keyId, hostIds) => {
      const next = { ...choices.get() };
      for (const hostId of hostIds) {
        next[hostId] = { keyId, inPlaceOf: core.library.get('host', hostId)?.data.keyId };
      }
      return choices.set(next);
    },
  };
}
