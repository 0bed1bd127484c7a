import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Route } from './route';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { z } from 'zod';
import { findRoute } from './route';

const credentialRow = z.object({ hostId: z.string(), route: z.string(), secretRef: z.string() });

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
      // The row comes first: the secure store cannot be listed, so a secret without one stays.
      const secretRef = `password.${randomId()}`;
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

  forgetDeletedHosts(): Promise<void> {
    return this.inTurn(async () => {
      for (const hostId of this.core.store.get(this.saved).keys()) {
        if (!this.core.library.get('host', hostId)) {
          await this.remove(hostId);
        }
      }
    });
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
      'SELECT host_id AS hostId, route, secret_ref AS secretRef FROM credentials',
    );
    this.core.store.set(this.credentials, new Map(rows.map(row => [row.hostId, row])));
  }
}
