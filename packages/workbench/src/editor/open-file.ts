import type { Atom } from 'jotai/vanilla';
import type { EditorParts } from './editor-parts';
import type { FileRef, Snapshot } from './snapshot';
import type { AskPassword } from './sudo-shell';
import type { Content, Encoding } from './text-format';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { v4 as randomId } from 'uuid';
import { requireUtf8 } from '../files/remote-name';
import { LogViewer } from './log-viewer';
import { openAccount } from './root-account';
import { contentOf, TextDocument } from './text-document';
import { decodeContent } from './text-format';

/** A file as one machine gave it. */
interface Reading {
  file: FileRef;
  snapshot: Snapshot;
  needsSudo: boolean;
}

export type FileView
  = | { kind: 'loading' }
    /** `draftFrom` is when the edits were made, if they come from a stored draft. */
    | { kind: 'editing'; document: TextDocument; draftFrom?: number }
    | { kind: 'viewing'; viewer: LogViewer }
    | { kind: 'not-text'; reason: 'not-utf8' | 'binary' } & Reading
    | { kind: 'denied' | 'failed' | 'unreadable-draft'; message: string };

export interface LoadOptions {
  /** Given, the file is read under sudo. */
  sudo?: AskPassword;
  /** Follows the file in the viewer, however small it is. */
  follow?: boolean;
}

/** A path that the user opened, and what became of it: an editor, a viewer, or a reason why not. */
export class OpenFile {
  /** Routes carry this, never the path. */
  readonly id = randomId();

  private readonly current = atom<FileView>({ kind: 'loading' });
  private lastOptions: LoadOptions = {};
  private lastDocument: TextDocument | undefined;
  private hasLeft = false;

  readonly view: Atom<FileView> = this.current;

  constructor(private readonly parts: EditorParts, private opened: FileRef) {}

  /** "Save as" moves a document to another path. */
  get file(): FileRef {
    return this.document?.get().file ?? this.opened;
  }

  get document(): TextDocument | undefined {
    const view = this.get();
    return view.kind === 'editing' ? view.document : undefined;
  }

  /** Its document if that has unsaved edits, which it keeps while the viewer is shown too. */
  get unsaved(): TextDocument | undefined {
    const document = this.lastDocument;
    return document && this.parts.core.store.get(document.isDirty) ? document : undefined;
  }

  get isFinished(): boolean {
    return this.hasLeft && !this.unsaved;
  }

  get(): FileView {
    return this.parts.core.store.get(this.current);
  }

  enter(): void {
    this.hasLeft = false;
  }

  async leave(): Promise<void> {
    this.hasLeft = true;
    release(this.get());
    await this.storeDraft();
  }

  async storeDraft(): Promise<void> {
    await this.lastDocument?.storeDraft();
  }

  /** Shows the file's draft if it has one, and otherwise reads it. Never rejects. */
  async load(options: LoadOptions = {}): Promise<void> {
    this.lastOptions = options;
    this.show({ kind: 'loading' });
    try {
      const restored = options.follow ? null : await this.restore();
      this.show(restored ?? await this.read(options, 'utf-8'));
    } catch (error) {
      this.show({ kind: failedKind(error, options), message: describeError(error) });
    }
  }

  /** Loads again as before, with the user's answer to whatever went wrong. */
  retry(answer: LoadOptions = {}): Promise<void> {
    return this.load({ ...this.lastOptions, ...answer });
  }

  /** Drops the edits for what the host holds now. If that cannot be read, they stay. */
  async reload(options: Pick<LoadOptions, 'sudo'> = {}): Promise<void> {
    const { document } = this;
    const dropped = document?.get().content;
    const fresh = await this.read(options, dropped?.format.encoding ?? 'utf-8');
    if (document?.get().content !== dropped) {
      release(fresh);
      throw new Failure('edited-meanwhile', 'You typed during the reload, so your text was kept.');
    }
    if (document && fresh.kind === 'editing') {
      const { file, base, baseContent, canUndoSave } = fresh.document.get();
      await document.reset({ file, base, baseContent, canUndoSave });
      this.show({ kind: 'editing', document });
    } else {
      await document?.reset();
      this.show(fresh);
    }
  }

  async openAsLatin1(): Promise<void> {
    const view = this.get();
    if (view.kind === 'not-text') {
      const content = decodeContent(view.snapshot.bytes, 'latin-1');
      this.show(await this.startEditing(view, content));
    }
  }

  private async restore(): Promise<FileView | null> {
    const { parts, unsaved } = this;
    if (unsaved) {
      return { kind: 'editing', document: unsaved };
    }
    await this.storeDraft();
    const stored = await parts.drafts.read(this.file);
    if (!stored) {
      return null;
    }
    const file = { ...this.file, route: stored.route };
    const { base, content } = stored.draft;
    const document = new TextDocument(parts, {
      ...stored.draft,
      file,
      baseContent: contentOf(base.bytes, content.format.encoding),
      canUndoSave: await parts.lastSaves.left(file, base.digest),
    });
    return { kind: 'editing', document, draftFrom: stored.editedAt };
  }

  private async read({ sudo, follow }: LoadOptions, encoding: Encoding): Promise<FileView> {
    const { hostId, path } = this.file;
    requireUtf8(path);
    const connection = await this.parts.connections.connect(hostId);
    const file = { hostId, path, route: connection.route };
    const account = await openAccount(connection, sudo);
    try {
      const snapshot = follow ? null : await unlessTooLarge(account.readWhole(path));
      if (snapshot) {
        account.close();
        return await this.viewOf({ file, snapshot, needsSudo: account.isRoot }, encoding);
      }
      const viewer = await LogViewer.open(this.parts, file, account, sudo);
      if (follow) {
        void viewer.follow();
      }
      return { kind: 'viewing', viewer };
    } catch (error) {
      account.close();
      throw error;
    }
  }

  private async viewOf(reading: Reading, encoding: Encoding): Promise<FileView> {
    const { bytes } = reading.snapshot;
    // UTF-16 and many binary files pass for UTF-8, but for their NUL bytes.
    const isBinary = encoding === 'utf-8' && bytes.includes(0);
    const content = isBinary ? null : decodeContent(bytes, encoding);
    if (!content) {
      return { kind: 'not-text', reason: isBinary ? 'binary' : 'not-utf8', ...reading };
    }
    return this.startEditing(reading, content);
  }

  private async startEditing(reading: Reading, content: Content): Promise<FileView> {
    const { file, snapshot: base, needsSudo } = reading;
    const { parts } = this;
    const canUndoSave = await parts.lastSaves.left(file, base.digest);
    const start = { file, base, content, baseContent: content, needsSudo, canUndoSave };
    return { kind: 'editing', document: new TextDocument(parts, { ...start, unanswered: [] }) };
  }

  private show(view: FileView): void {
    this.opened = this.file;
    release(this.get());
    this.parts.core.store.set(this.current, view);
    this.lastDocument = this.document ?? this.lastDocument;
    if (this.hasLeft) {
      release(view);
    }
  }
}

function release(view: FileView): void {
  if (view.kind === 'viewing') {
    view.viewer.release();
  }
}

async function unlessTooLarge(reading: Promise<Snapshot>): Promise<Snapshot | null> {
  try {
    return await reading;
  } catch (error) {
    if (isFailure(error, 'too-large')) {
      return null;
    }
    throw error;
  }
}

function failedKind(
  error: unknown,
  { sudo }: LoadOptions,
): 'denied' | 'failed' | 'unreadable-draft' {
  if (isFailure(error, 'sealed-elsewhere')) {
    return 'unreadable-draft';
  }
  return isFailure(error, 'permission-denied') && !sudo ? 'denied' : 'failed';
}
