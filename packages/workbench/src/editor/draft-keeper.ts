import type { Draft } from './drafts';
import type { EditorParts } from './editor-parts';
import type { FileRef } from './snapshot';
import { Failure } from '@shellhaul/model/failure';
import { showName } from '../files/remote-name';

/** Keeps one document's draft in step with it: the first edit at once, and then at intervals. */
export class DraftKeeper {
  private pause: ReturnType<typeof setTimeout> | undefined;
  private isBehind = false;
  private storing: Promise<unknown> = Promise.resolve();

  /** `draft` is `null` when nothing is unsaved. */
  constructor(
    private readonly parts: EditorParts,
    private readonly current: () => { file: FileRef; draft: Draft | null },
  ) {}

  noteEdit(): void {
    this.isBehind = true;
    if (this.pause !== undefined) {
      return;
    }
    void this.storeNow();
    this.pause = setTimeout(() => {
      this.pause = undefined;
      if (this.isBehind) {
        this.noteEdit();
      }
    }, this.parts.limits.draftIntervalMs);
  }

  async catchUp(): Promise<void> {
    clearTimeout(this.pause);
    this.pause = undefined;
    await (this.isBehind ? this.storeNow() : this.storing);
  }

  /** A failure is shown but not thrown: a full phone must not stand in the way of a save. */
  async storeNow(): Promise<void> {
    const { core, drafts } = this.parts;
    const { file, draft } = this.current();
    this.isBehind = false;
    const work = draft ? drafts.write(file, draft) : drafts.remove(file);
    core.lifetime.background(work.catch((cause: unknown) => {
      this.isBehind = true;
      const message = `This phone could not store your edits to ${showName(file.path)}. `
        + 'Its storage may be full. Save them before you leave the app.';
      throw new Failure('draft-not-stored', message, { cause });
    }));
    this.storing = Promise.allSettled([work]);
    await this.storing;
  }
}
