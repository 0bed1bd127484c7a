import type { Core } from '../core';
import type { FileRef } from './snapshot';
import { z } from 'zod';
import { unlessSealedElsewhere } from '../storage/sealer';

const MAX_FILES_KEPT = 20;

const hostRow = z.object({ host_id: z.string() }).transform(row => row.host_id);
const rowSchema = z.object({ sealed: z.instanceof(Uint8Array) });

/** What each file held before its last save from this phone, sealed, so that it can be undone. */
export class LastSaves {
  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<LastSaves> {
    const { database, library } = core;
    const hostIds = await database.all(hostRow, 'SELECT DISTINCT host_id FROM editor_last_saves');
    for (const hostId of await library.hostsGoneForGood(hostIds)) {
      await database.run('DELETE FROM editor_last_saves WHERE host_id = ?', [hostId]);
    }
    return new LastSaves(core);
  }

  async record(file: FileRef, digest: string, replaced: Uint8Array): Promise<void> {
    const { hostId, path, route = null } = file;
    const { database, sealer } = this.core;
    const sealedDigest = await sealer.seal(new TextEncoder().encode(digest));
    await database.run(
      'INSERT OR REPLACE INTO editor_last_saves VALUES (?, ?, ?, ?, ?, ?)',
      [hostId, path, Date.now(), sealedDigest, await sealer.seal(replaced), route],
    );
    await database.run(`
      DELETE FROM editor_last_saves WHERE rowid NOT IN
        (SELECT rowid FROM editor_last_saves ORDER BY saved_at DESC LIMIT ${MAX_FILES_KEPT})
    `);
  }

  /** Whether `digest` is what the last save left. A later change makes that save final. */
  async left(file: FileRef, digest: string): Promise<boolean> {
    const saved = await this.read(file, 'sealed_digest');
    return saved !== null && new TextDecoder().decode(saved) === digest;
  }

  replaced(file: FileRef): Promise<Uint8Array | null> {
    return this.read(file, 'sealed_replaced');
  }

  private async read(
    { hostId, path, route }: FileRef,
    column: 'sealed_digest' | 'sealed_replaced',
  ): Promise<Uint8Array | null> {
    const [row] = await this.core.database.all(
      rowSchema,
      `SELECT ${column} AS sealed FROM editor_last_saves
       WHERE host_id = ? AND path = ? AND route = ?`,
      [hostId, path, route ?? null],
    );
    return row ? unlessSealedElsewhere(this.core.sealer.unseal(row.sealed)) : null;
  }
}
