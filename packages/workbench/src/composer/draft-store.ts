import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import pLimit from 'p-limit';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { unlessSealedElsewhere } from '../storage/sealer';
import { draftSchema, EMPTY_DRAFT, withoutSecrets } from './draft';

const storedSchema = z.object({
  current: draftSchema.default(EMPTY_DRAFT),
  earlier: z.array(draftSchema).default([]),
});

type Stored = z.infer<typeof storedSchema>;

/** Keeps drafts sealed, since people paste tokens into commands, and without secret values. */
export class DraftStore {
  private readonly inTurn = pLimit(1);
  private latest: Stored | undefined;
  private written: Stored | undefined;

  private constructor(
    private readonly core: Core,
    /** Two rows, so that a keystroke rewrites only the current draft. */
    private readonly rows: Record<keyof Stored, LocalValue<string>>,
  ) {}

  static async open(core: Core): Promise<DraftStore> {
    const storage = new DraftStore(core, {
      current: await openLocalValue(core, 'composer-draft', z.string(), ''),
      earlier: await openLocalValue(core, 'composer-earlier-drafts', z.string(), ''),
    });
    core.lifetime.onClose(() => storage.inTurn(() => {}));
    return storage;
  }

  async read(): Promise<Stored> {
    return storedSchema.parse({
      current: await this.unseal(this.rows.current.get()),
      earlier: await this.unseal(this.rows.earlier.get()),
    });
  }

  /** Of the writes that wait their turn, only the last is made. */
  write(drafts: Stored): Promise<void> {
    this.latest = drafts;
    return this.inTurn(async () => {
      if (drafts !== this.latest) {
        return;
      }
      // A replaced draft is safe among the earlier ones before its own row is overwritten.
      if (drafts.earlier !== this.written?.earlier) {
        await this.rows.earlier.set(await this.seal(drafts.earlier.map(withoutSecrets)));
      }
      await this.rows.current.set(await this.seal(withoutSecrets(drafts.current)));
      this.written = drafts;
    });
  }

  private seal(value: unknown): Promise<string> {
    return this.core.sealer.sealText(JSON.stringify(value));
  }

  private async unseal(sealed: string): Promise<unknown> {
    if (sealed === '') {
      return undefined;
    }
    const { lifetime, sealer, store } = this.core;
    const json = await unlessSealedElsewhere(sealer.unsealText(sealed));
    if (json === null) {
      const message = 'Drafts that were written on your other phone can only be read there.';
      store.set(lifetime.problem, { message });
      return undefined;
    }
    return JSON.parse(json);
  }
}
