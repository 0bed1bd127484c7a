import type { Atom } from 'jotai/vanilla';
import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { DraftEntry } from './drafts';
import type { EditorLimits, EditorParts } from './editor-parts';
import type { FileRef } from './snapshot';
import { Failure } from '@shellhaul/model/failure';
import { requireUtf8, showName } from '../files/remote-name';
import { parentOf, resolvePath } from '../files/remote-path';
import { Drafts } from './drafts';
import { EDITOR_LIMITS } from './editor-parts';
import { LastSaves } from './last-saves';
import { OpenFile } from './open-file';
import { isSameFile } from './snapshot';

/** The hosts' files that are open, and the edits that are not saved yet. */
export class Editor {
  /** Newest first. */
  readonly drafts: Atom<DraftEntry[]>;

  private files: OpenFile[] = [];

  private constructor(private readonly parts: EditorParts) {
    this.drafts = parts.drafts.all;
  }

  static async open(
    core: Core,
    connections: Connections,
    limits: EditorLimits = EDITOR_LIMITS,
  ): Promise<Editor> {
    const drafts = await Drafts.open(core);
    const lastSaves = await LastSaves.open(core);
    const editor = new Editor({ core, connections, drafts, lastSaves, limits });

    // Off the screen, the app may be ended at any moment, and its timers stop.
    const stopWatching = core.services.foreground.subscribe(() => {
      editor.files.forEach(each => void each.storeDraft());
    });
    core.lifetime.onClose(async () => {
      stopWatching();
      await Promise.all(editor.files.map(each => each.leave()));
    });
    return editor;
  }

  /** Starts to load an absolute path. A file that is already open keeps its edits. */
  openFile(file: FileRef, { follow = false }: { follow?: boolean } = {}): OpenFile {
    this.files = this.files.filter(each => !each.isFinished);
    const known = this.findOpen(file);
    const opened = known ?? new OpenFile(this.parts, { hostId: file.hostId, path: file.path });
    opened.enter();
    if (!known) {
      this.files.push(opened);
    }
    const { kind } = opened.get();
    const isAsWanted = kind === 'loading' || (kind === 'editing' && !follow);
    if (!known || !isAsWanted) {
      void opened.load({ follow });
    }
    return opened;
  }

  find(id: string): OpenFile | undefined {
    return this.files.find(each => each.id === id);
  }

  async discardDraft(file: FileRef): Promise<void> {
    await this.findOpen(file)?.unsaved?.reset();
    await this.parts.drafts.remove(file);
  }

  /** Makes a path that was typed for "Save as" absolute. A bare name stays beside `file`. */
  async findFreePath(file: FileRef, typed: string): Promise<string> {
    const connection = await this.parts.connections.connectToFinish(file);
    return connection.withSftp('browse', async (sftp) => {
      const from = { home: await sftp.realpath('.'), folder: parentOf(file.path) };
      const path = resolvePath(requireUtf8(typed.trim()), from);
      // Any other obstacle is for the save to report, since sudo may get past it.
      const [existing] = await Promise.allSettled([sftp.lstat(path)]);
      if (existing.status === 'fulfilled') {
        throw new Failure('name-taken', `${showName(path)} already exists. Choose another name.`);
      }
      return path;
    });
  }

  private findOpen(file: FileRef): OpenFile | undefined {
    return this.files.find(each => isSameFile(each.file, file));
  }
}
