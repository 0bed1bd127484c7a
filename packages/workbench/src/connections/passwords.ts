import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Route } from './route';
import { DAY_MS } from '@shellhaul/model/access';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { z } from 'zod';
import { HISTORY_DAYS } from '../library/history-table';
import { findRoute, findRouteId } from './route';

const credentialRow = z.object({
  hostId: z.string(),
  route: z.string(),
  secretRef: z.string(),
  /** When its host was found deleted, or on another route. */
  strandedAt: z.int().nullable(),
});

export type Credential = z.infer<typeof credentialRow>;

/**
 * The passwords that the user asked to keep. Each is bound to the route that it was typed for, so
 * that an edit, which may come from another device, cannot send it somewhere else.
 */
export class Passwords {
  private readonly credentials = atom(new Map<string, Credential>());
  private readonly inTurn = pLimit(1);

  /** By host id. */
  readonly saved: Atom<ReadonlyMap<string, Credential>> = this.credentials;

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Passwords> {
    const passwords = new Passwords(core);
    await passwords.reload();
    core.lifetime.onClose(() => passwords.inTurn(() => {}));
    return passwords;
  }

  async read(route: Route): Promise<string | null> {
    const credential = this.core.store.get(this.saved).get(route.host.id);
    if (credential?.route !== route.id) {
      return null;
    }
    return this.core.services.secureStore.get(credential.secretRef);
  }

  /** Keeps `password` for the host as it is now. */
  async remember(hostId: string, password: string): Promise<void> {
    await this.rememberFor(findRoute(this.core.library, hostId), password);
  }

  rememberFor(route: Route, password: string): Promise<void> {
    return this.inTurn(async () => {
      await this.remove(route.host.id);
      const secretRef = await this.core.secretNames.next();
      // The row comes first: only a wipe finds a secret without one.
      await this.core.database.run(
        'INSERT OR REPLACE INTO credentials (host_id, route, secret_ref) VALUES (?, ?, ?)',
        [route.host.id, route.id, secretRef],
      );
      await this.core.services.secureStore.set(secretRef, password, 'when-unlocked');
      await this.reload();
    });
  }

  forget(hostId: string): Promise<void> {
    return this.inTurn(() => this.remove(hostId));
  }

  /** A login on `route` has worked, so the edit that gave the host that route was no mistake. */
  forgetUnlessFor(route: Route): Promise<void> {
    return this.inTurn(async () => {
      if (this.core.store.get(this.saved).get(route.host.id)?.route !== route.id) {
        await this.remove(route.host.id);
      }
    });
  }

  /**
   * Deleting a host on this phone takes its password along. After any other change that strands a
   * password, it stays for as long as that change can be undone.
   */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      const stranded = await this.markStranded();
      if (stranded.length === 0) {
        return;
      }
      const deleted = await this.core.library.recentlyDeleted();
      const deletedHere = new Set(deleted.flatMap(({ id, cause }) => cause === 'edit' ? id : []));
      for (const { hostId, strandedAt } of stranded) {
        if (deletedHere.has(hostId) || Date.now() - strandedAt! >= HISTORY_DAYS * DAY_MS) {
          await this.remove(hostId);
        }
      }
    });
  }

  /** Brings each `strandedAt` up to date, and resolves to the credentials that have one. */
  private async markStranded(): Promise<Credential[]> {
    const { database, library, store } = this.core;
    const changed = [...store.get(this.saved).values()].filter((credential) => {
      const isStranded = findRouteId(library, credential.hostId) !== credential.route;
      return isStranded !== (credential.strandedAt !== null);
    });
    for (const { hostId, strandedAt } of changed) {
      await database.run(
        'UPDATE credentials SET stranded_at = ? WHERE host_id = ?',
        [strandedAt === null ? Date.now() : null, hostId],
      );
    }
    if (changed.length > 0) {
      await this.reload();
    }
    return [...store.get(this.saved).values()].filter(({ strandedAt }) => strandedAt !== null);
  }

  private async remove(hostId: string): Promise<void> {
    const credential = this.core.store.get(this.saved).get(hostId);
    if (credential) {
      await this.core.services.secureStore.delete(credential.secretRef);
      await this.core.database.run('DELETE FROM credentials WHERE host_id = ?', [hostId]);
      await this.reload();
    }
  }

  private async reload(): Promise<void> {
    const rows = await this.core.database.all(
      credentialRow,
      `SELECT host_id AS hostId, route, secret_ref AS secretRef, stranded_at AS strandedAt
       FROM credentials`,
    );
    this.core.store.set(this.credentials, new Map(rows.map(row => [row.hostId, row])));
  }
}
