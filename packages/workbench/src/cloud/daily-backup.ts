import type { LiveRecord } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Backups } from './backups';
import { DAY_MS } from '@shellhaul/model/access';
import { describeError } from '@shellhaul/model/failure';
import { fromByteArray } from 'base64-js';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';

const settingSchema = z.object({
  isOn: z.boolean(),
  last: z.object({ madeAt: z.number(), digest: z.string() }).optional(),
});

type Setting = z.infer<typeof settingSchema>;

/** Backs up once a day, if the library has changed since the last time. */
export class DailyBackup {
  private readonly inTurn = pLimit(1);
  private readonly lastProblem = atom<string | null>(null);

  readonly isOn: Atom<boolean> = atom(get => get(this.setting.atom).isOn);
  /** Why the latest try failed. It is tried again at each chance. */
  readonly problem: Atom<string | null> = this.lastProblem;

  private constructor(
    private readonly core: Core,
    private readonly backups: Backups,
    private readonly setting: LocalValue<Setting>,
  ) {}

  static async open(core: Core, backups: Backups): Promise<DailyBackup> {
    const setting = await openLocalValue(core, 'daily-backup', settingSchema, { isOn: false });
    const daily = new DailyBackup(core, backups, setting);
    core.lifetime.onClose(() => daily.inTurn(() => {}));
    return daily;
  }

  async turnOn(): Promise<void> {
    await this.setting.set({ isOn: true });
    await this.runIfDue();
  }

  async turnOff(): Promise<void> {
    this.core.store.set(this.lastProblem, null);
    await this.setting.set({ isOn: false });
  }

  runIfDue(): Promise<void> {
    return this.inTurn(async () => {
      const problem = await this.backUpIfDue().then(() => null, describeError);
      this.core.store.set(this.lastProblem, problem);
    });
  }

  private async backUpIfDue(): Promise<void> {
    const { isOn, last } = this.setting.get();
    const nowMs = this.core.library.now();
    // A clock that was set back must not hold off backups until it has caught up.
    if (!isOn || (last && Math.abs(nowMs - last.madeAt) < DAY_MS)) {
      return;
    }
    const records = this.core.library.personalRecords();
    const digest = await digestOf(records);
    if (records.length > 0 && digest !== last?.digest) {
      await this.backups.create('daily');
      await this.setting.set({ ...this.setting.get(), last: { madeAt: nowMs, digest } });
    }
  }
}

async function digestOf(records: LiveRecord[]): Promise<string> {
  const versions = records.map(({ id, updatedAt }) => id + updatedAt).sort().join();
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(versions));
  return fromByteArray(new Uint8Array(digest));
}
