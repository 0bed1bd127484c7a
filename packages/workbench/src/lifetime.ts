import type { Store } from './core';
import { describeError } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';

type Cleanup = () => void | Promise<void>;

/** Looks after the work that no screen waits for, from the workbench's start to its end. */
export class Lifetime {
  /** The latest failure of such work. The app shows each one. */
  readonly problem = atom<{ message: string } | null>(null);

  private readonly cleanups: Cleanup[] = [];

  constructor(private readonly store: Store) {}

  /** Lets `work` go on by itself, and tells the user if it fails. */
  background(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      this.store.set(this.problem, { message: describeError(error) });
    });
  }

  /** Cleanups run in reverse order, so a part ends before the parts that it uses. */
  onClose(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  async close(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }
}
