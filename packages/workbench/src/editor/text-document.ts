import type { Atom, PrimitiveAtom } from 'jotai/vanilla';
import type { Account } from './account';
import type { DifferenceRow } from './difference';
import type { Draft } from './drafts';
import type { EditorParts } from './editor-parts';
import type { SaveRequest, SaveResult } from './save-request';
import type { FileRef, Snapshot } from './snapshot';
import type { AskPassword } from './sudo-shell';
import type { TextChange } from './text-change';
import type { Content, Encoding } from './text-format';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { v4 as randomId } from 'uuid';
import { requireUnmoved } from '../connections/destination';
import { showName } from '../files/remote-name';
import { differenceOf } from './difference';
import { DraftKeeper } from './draft-keeper';
import { withAccount } from './root-account';
import { createFile, replaceFile } from './save-file';
import { digestOf } from './snapshot';
import { applyChanges } from './text-change';
import { decodeContent, encodeContent, isSameContent } from './text-format';

export type SaveState
  = | { kind: 'idle' }
    | { kind: 'saving' }
    | SaveResult
    | { kind: 'denied'; message: string }
    /** The link was lost during the save, which may or may not have arrived. */
    | { kind: 'unanswered' }
    | { kind: 'failed'; message: string };

export interface SaveOptions {
  /** Given, the save runs under sudo. */
  sudo?: AskPassword;
  /** Lets an SFTP-only account replace a file whose owner or group it cannot keep. */
  mayChangeOwner?: boolean;
  /** Makes a new file, which the document then stands for. */
  newPath?: string;
}

export interface DocumentState extends Draft {
  file: FileRef;
  baseContent: Content;
  /** Rises when the text is replaced from outside the page that shows it. */
  revision: number;
  save: SaveState;
  canUndoSave: boolean;
}

/** A host's file while it is edited. It holds the text, so a screen or web view may come and go. */
export class TextDocument {
  readonly state: Atom<DocumentState>;
  readonly isDirty: Atom<boolean>;
  /** Where the page last had it, so that a new page can start there. */
  cursor = 0;

  private readonly current: PrimitiveAtom<DocumentState>;
  private readonly keeper: DraftKeeper;
  private lastOptions: SaveOptions = {};

  constructor(
    private readonly parts: EditorParts,
    start: Draft & Pick<DocumentState, 'file' | 'baseContent' | 'canUndoSave'>,
  ) {
    this.current = atom<DocumentState>({ ...start, revision: 0, save: { kind: 'idle' } });
    this.state = this.current;
    this.isDirty = atom((get) => {
      const { content, baseContent, unanswered } = get(this.current);
      return unanswered.length > 0 || !isSameContent(content, baseContent);
    });
    this.keeper = new DraftKeeper(parts, () => {
      const { file, content, base, unanswered, needsSudo } = this.get();
      const isDirty = parts.core.store.get(this.isDirty);
      return { file, draft: isDirty ? { content, base, unanswered, needsSudo } : null };
    });
  }

  get(): DocumentState {
    return this.parts.core.store.get(this.current);
  }

  /** An edit to an earlier revision crossed with a reload, and its text is gone. */
  edit(revision: number, changes: TextChange[]): void {
    const { content, revision: currentRevision } = this.get();
    if (revision === currentRevision) {
      this.update({ content: { ...content, text: applyChanges(content.text, changes) } });
      this.keeper.noteEdit();
    }
  }

  noteCursor(cursor: number): void {
    this.cursor = cursor;
  }

  /** Never rejects: how it went is the result, and stays in `state`. */
  async save(options: SaveOptions = {}): Promise<SaveState> {
    if (this.get().save.kind !== 'saving') {
      this.lastOptions = options;
      this.update({ save: { kind: 'saving' } });
      const save = await this.send(options).catch((error: unknown) => stateAfter(error, options));
      await this.keeper.storeNow();
      this.update({ save });
    }
    return this.get().save;
  }

  /** Aims the text at the host's new route, by the user's choice. A save still checks there. */
  async redirect(route: string): Promise<void> {
    this.lastOptions = { ...this.lastOptions, mayChangeOwner: false };
    this.update({ file: { ...this.get().file, route }, canUndoSave: false });
    await this.keeper.storeNow();
  }

  /** Tries the last save again, with the user's answer to whatever stopped it. */
  retry(answer: SaveOptions = {}): Promise<SaveState> {
    return this.save({ ...this.lastOptions, ...answer });
  }

  /** Replaces the version that the conflict showed. A still newer one is a new conflict. */
  overwrite(): Promise<SaveState> {
    const { save } = this.get();
    if (save.kind === 'changed') {
      this.rebase(save.theirs);
    }
    return this.retry();
  }

  difference(): DifferenceRow[] {
    const { save, content, baseContent } = this.get();
    const isConflict = save.kind === 'changed';
    const theirs = isConflict ? contentOf(save.theirs.bytes, content.format.encoding) : baseContent;
    return differenceOf(theirs, content);
  }

  /** Goes back to editing, after a save that did not go through. */
  dismissSave(): void {
    if (this.get().save.kind !== 'saving') {
      this.update({ save: { kind: 'idle' } });
    }
  }

  /** Saves what the last save replaced. It is a save like any other, and can itself be undone. */
  async undoSave(options: Pick<SaveOptions, 'sudo'> = {}): Promise<SaveState> {
    const replaced = await this.parts.lastSaves.replaced(this.get().file);
    const { canUndoSave, content, file, revision } = this.get();
    requireUnmoved(this.parts.core.library, file);
    if (!replaced || !canUndoSave) {
      throw new Failure('nothing-to-undo', 'This phone has no earlier version of this file.');
    }
    if (this.parts.core.store.get(this.isDirty)) {
      throw new Failure('unsaved-edits', 'Save your edits or reload the file first.');
    }
    this.update({ content: contentOf(replaced, content.format.encoding), revision: revision + 1 });
    return this.save(options);
  }

  /** Drops the edits, for `version` if the file was read again. */
  async reset(version?: HostVersion): Promise<void> {
    const { baseContent, revision, save } = { ...this.get(), ...version };
    if (save.kind === 'saving') {
      throw new Failure('saving', 'This file is being saved. Try again in a moment.');
    }
    this.update({
      ...version,
      content: baseContent,
      revision: revision + 1,
      unanswered: [],
      save: { kind: 'idle' },
    });
    await this.keeper.storeNow();
  }

  storeDraft(): Promise<void> {
    return this.keeper.catchUp();
  }

  private async send({ sudo, mayChangeOwner, newPath }: SaveOptions): Promise<SaveState> {
    const { file, content } = this.get();
    const path = newPath ?? file.path;
    if (path !== file.path && this.parts.drafts.has({ ...file, path })) {
      throw new Failure('name-taken', `You have other unsaved edits to ${showName(path)}.`);
    }
    const bytes = encodeContent(content);
    const outgoing = { path, bytes, digest: await digestOf(bytes), mayChangeOwner };
    const write = newPath === undefined ? replaceFile : createFile;

    const connection = await this.parts.connections.connectToFinish(file);
    return withAccount(connection, sudo, async (account) => {
      let result = await this.attempt(write, account, outgoing);
      if (result.kind === 'changed' && this.wasSentFromHere(result.theirs, outgoing.digest)) {
        const isCurrent = result.theirs.digest === outgoing.digest;
        if (!isCurrent) {
          this.rebase(result.theirs);
        }
        result = isCurrent ? { kind: 'saved' } : await this.attempt(write, account, outgoing);
      }
      if (result.kind === 'saved') {
        await this.noteSaved(outgoing, content, { isNew: write === createFile, account });
      }
      return result;
    });
  }

  /** The save is stored as unanswered while it is sent, since the app may not outlive it. */
  private async attempt(
    write: typeof replaceFile,
    account: Account,
    outgoing: Outgoing,
  ): Promise<SaveState> {
    const { base, unanswered } = this.get();
    const id = randomId();
    this.update({ unanswered: [...unanswered, { id, digest: outgoing.digest }] });
    void this.keeper.storeNow();
    try {
      const abandonedIds = unanswered.map(each => each.id);
      const result = await write(account, { ...outgoing, id, base, abandonedIds });
      this.update({ unanswered });
      return result;
    } catch (error) {
      if (isFailure(error, 'connection-lost')) {
        return { kind: 'unanswered' };
      }
      this.update({ unanswered });
      throw error;
    }
  }

  private wasSentFromHere({ digest }: Snapshot, outgoingDigest: string): boolean {
    return digest === outgoingDigest || this.get().unanswered.some(each => each.digest === digest);
  }

  private async noteSaved(
    { path, bytes, digest }: Outgoing,
    baseContent: Content,
    { isNew, account }: { isNew: boolean; account: Account },
  ): Promise<void> {
    const { core, drafts, lastSaves } = this.parts;
    const { file, base, canUndoSave } = this.get();
    const replacedAnother = !isNew && digest !== base.digest;
    this.update({
      file: { ...file, path },
      base: { bytes, digest, mode: base.mode, isGenerated: base.isGenerated && !isNew },
      baseContent,
      unanswered: [],
      needsSudo: account.isRoot,
      canUndoSave: replacedAnother || (canUndoSave && !isNew),
    });
    // The host has the text, so trouble with the phone's storage must not read as a failed save.
    const filing = Promise.all([
      replacedAnother && lastSaves.record(file, digest, base.bytes),
      path !== file.path && drafts.remove(file),
    ]);
    core.lifetime.background(filing);
    await Promise.allSettled([filing]);
  }

  private rebase(base: Snapshot): void {
    const baseContent = contentOf(base.bytes, this.get().content.format.encoding);
    this.update({ base, baseContent, canUndoSave: false });
  }

  private update(changes: Partial<DocumentState>): void {
    this.parts.core.store.set(this.current, { ...this.get(), ...changes });
  }
}

type HostVersion = Pick<DocumentState, 'file' | 'base' | 'baseContent' | 'canUndoSave'>;
type Outgoing = Pick<SaveRequest, 'path' | 'bytes' | 'digest' | 'mayChangeOwner'>;

/** For another version of an open file. Latin-1 holds any bytes, and gives the same ones back. */
export function contentOf(bytes: Uint8Array, encoding: Encoding): Content {
  return decodeContent(bytes, encoding) ?? decodeContent(bytes, 'latin-1');
}

function stateAfter(error: unknown, { sudo }: SaveOptions): SaveState {
  const isDenied = isFailure(error, 'permission-denied') && !sudo;
  return { kind: isDenied ? 'denied' : 'failed', message: describeError(error) };
}
