import type { PublicKey } from '@shellhaul/ssh/client';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Machine } from './route';
import { sortByName } from '@shellhaul/model/name-order';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';

const knownHostRow = z.object({
  address: z.string(),
  via: z.string(),
  algorithm: z.string(),
  publicKey: z.string(),
  fingerprint: z.string(),
  trustedAt: z.int(),
});

export type KnownHost = z.infer<typeof knownHostRow>;

/** The host key that the user accepted for each machine. These never sync. */
export class KnownHosts {
  private readonly rows = atom<KnownHost[]>([]);

  readonly all: Atom<KnownHost[]> = this.rows;

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<KnownHosts> {
    const knownHosts = new KnownHosts(core);
    await knownHosts.reload();
    return knownHosts;
  }

  find({ address, via }: Machine): KnownHost | undefined {
    return this.core.store.get(this.all).find(each => each.address === address && each.via === via);
  }

  /** Accepts `key` for the machine, in place of any other. */
  async trust({ address, via }: Machine, key: PublicKey): Promise<void> {
    await this.core.database.run(
      `INSERT OR REPLACE INTO known_hosts
         (address, via, algorithm, public_key, fingerprint, trusted_at)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [address, via, key.algorithm, key.publicKey, key.fingerprint, Date.now()],
    );
    await this.reload();
  }

  async forget({ address, via }: Machine): Promise<void> {
    await this.core.database.run(
      'DELETE FROM known_hosts WHERE address = ? AND via = ?',
      [address, via],
    );
    await this.reload();
  }

  private async reload(): Promise<void> {
    const rows = await this.core.database.all(
      knownHostRow,
      `SELECT address, via, algorithm, public_key AS publicKey, fingerprint, trusted_at AS trustedAt
       FROM known_hosts`,
    );
    this.core.store.set(this.rows, sortByName(rows, row => row.address));
  }
}
