import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { FileRef, Snapshot } from './snapshot';
import type { Content } from './text-format';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { isSameFile } from './snapshot';
import { textFormatSchema } from './text-format';

/** All that it takes to go on editing a file, with no connection. */
export interface Draft {
  content: Content;
  /** What the host held when the editing began. */
  base: Snapshot;
  /** Saves that were sent but never answered. The host may hold any of them. */
  unanswered: { id: string; digest: string }[];
  needsSudo: boolean;
}

export interface DraftEntry extends FileRef {
  editedAt: number;
}

const rowSchema = z.object({
  edited_at: z.int(),
  route: z.string().nullable(),
  sealed_edits: z.instanceof(Uint8Array),
  sealed_base: z.instanceof(Uint8Array),
});
const entrySchema = z.object({ hostId: z.string(), path: z.string(), editedAt: z.int() });
const editsSchema = jsonColumn(z.object({
  content: z.object({ text: z.string(), format: textFormatSchema }),
  base: z.object({ digest: z.string(), mode: z.int(), isGenerated: z.boolean() }),
  unanswered: z.array(z.object({ id: z.string(), digest: z.string() })),
  needsSudo: z.boolean(),
}));

/** Unsaved edits. They are sealed, because a host's files may hold secrets. */
export class Drafts {
  private readonly entries = atom<DraftEntry[]>([]);
  private readonly inTurn = pLimit(1);

  /** Newest first. */
  readonly all: Atom<DraftEntry[]> = this.entries;

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Drafts> {
    const drafts = new Drafts(core);
    await drafts.list();
    return drafts;
  }

  read({ hostId, path }: FileRef): Promise<DraftEntry & { draft: Draft } | null> {
    const { database, sealer } = this.core;
    return this.inTurn(async () => {
      const [row] = await database.all(
        rowSchema,
        'SELECT * FROM editor_drafts WHERE host_id = ? AND path = ?',
        [hostId, path],
      );
      if (!row) {
        return null;
      }
      const json = new TextDecoder().decode(await sealer.unseal(row.sealed_edits));
      const edits = editsSchema.parse(json);
      const base = { ...edits.base, bytes: await sealer.unseal(row.sealed_base) };
      const route = row.route ?? undefined;
      return { hostId, path, route, editedAt: row.edited_at, draft: { ...edits, base } };
    });
  }

  write({ hostId, path, route }: FileRef, draft: Draft): Promise<void> {
    const { database, sealer } = this.core;
    return this.inTurn(async () => {
      const { bytes: baseBytes, ...base } = draft.base;
      const edits = new TextEncoder().encode(JSON.stringify({ ...draft, base }));
      const sealed = [await sealer.seal(edits), await sealer.seal(baseBytes)];
      await database.run(
        'INSERT OR REPLACE INTO editor_drafts VALUES (?, ?, ?, ?, ?, ?)',
        [hostId, path, Date.now(), ...sealed, route ?? null],
      );
      await this.list();
    });
  }

  remove({ hostId, path }: FileRef): Promise<void> {
    return this.inTurn(async () => {
      await this.core.database.run(
        'DELETE FROM editor_drafts WHERE host_id = ? AND path = ?',
        [hostId, path],
      );
      await this.list();
    });
  }

  has(file: FileRef): boolean {
    return this.core.store.get(this.all).some(each => isSameFile(each, file));
  }

  private async list(): Promise<void> {
    this.core.store.set(this.entries, await this.core.database.all(entrySchema, `
      SELECT host_id AS hostId, path, edited_at AS editedAt
      FROM editor_drafts ORDER BY edited_at DESC
    `));
  }
}
