import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Account, AccountAddress } from './account';
import { Failure } from '@shellhaul/model/failure';
import { startEmpty, startMerged } from '@shellhaul/sync/start-over';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { readLastRestore } from '../library/history-table';
import { openLocalValue } from '../storage/local-value';

const ownerSchema = z.object({ serverUrl: z.string(), email: z.string() }).nullable();

/** Which account this phone's library belongs to. It goes to no other until the user says so. */
export class Ownership {
  /** The library's account, while the phone is signed in to a different one. */
  readonly otherOwner: Atom<AccountAddress | null> = atom((get) => {
    const owner = get(this.owner.atom);
    const state = get(this.account.state);
    if (!owner || state.kind !== 'signed-in') {
      return null;
    }
    const isSame = owner.serverUrl === state.serverUrl && owner.email === state.profile.email;
    return isSame ? null : owner;
  });

  private constructor(
    private readonly core: Core,
    private readonly account: Account,
    private readonly owner: LocalValue<AccountAddress | null>,
  ) {}

  static async open(core: Core, account: Account): Promise<Ownership> {
    const owner = await openLocalValue(core, 'library-owner', ownerSchema, null);
    return new Ownership(core, account, owner);
  }

  /** Comes before every upload. A library that has no account yet joins the signed-in one. */
  async claim(): Promise<void> {
    const other = this.core.store.get(this.otherOwner);
    if (other) {
      const message = `This phone’s library belongs to ${other.email}. Choose what to do with it `
        + 'on the Sync screen.';
      throw new Failure('other-account', message);
    }
    if (!this.owner.get()) {
      await this.handOver('merge');
    }
  }

  /** Gives the library to the signed-in account, or moves it to Recently deleted first. */
  async handOver(choice: 'merge' | 'start-empty'): Promise<void> {
    const { serverUrl, profile } = this.account.session();
    const { database, library } = this.core;
    // What an earlier restore added may be the account's too, and an undo would delete it for all.
    await library.settle(await readLastRestore(database), 'current');
    await library.update(choice === 'merge' ? startMerged : startEmpty);
    await this.owner.set({ serverUrl, email: profile.email });
  }
}
