import type { Editor } from '@shellhaul/workbench/editor/editor';
import type { FileView, OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { Workbench } from '@shellhaul/workbench/workbench';

type Parts = Pick<Workbench, 'editor' | 'store'>;

/** Opens a path as a tap on it does, and resolves once it has loaded or failed to. */
export function openLoaded(
  { editor, store }: Parts,
  ...request: Parameters<Editor['openFile']>
): Promise<OpenFile> {
  const file = editor.openFile(...request);
  return new Promise((resolve) => {
    const stop = store.sub(file.view, check);
    function check(): void {
      if (file.get().kind !== 'loading') {
        stop();
        resolve(file);
      }
    }
    check();
  });
}

/** What `file` shows, which must be of this kind. */
export function shownAs<Kind extends FileView['kind']>(
  file: OpenFile,
  kind: Kind,
): FileView & { kind: Kind } {
  const view = file.get();
  if (view.kind !== kind) {
    throw new Error(`Expected ${kind}, but got ${'message' in view ? view.message : view.kind}`);
  }
  return view as FileView & { kind: Kind };
}

export async function openText(parts: Parts, hostId: string, path: string): Promise<TextDocument> {
  return shownAs(await openLoaded(parts, { hostId, path }), 'editing').document;
}

/** Types `insert` over the first `old`, as the editor's page would report it. */
export function typeOver(document: TextDocument, old: string, insert: string): void {
  const { content, revision } = document.get();
  const from = content.text.indexOf(old);
  if (from < 0) {
    throw new Error(`The text has no "${old}".`);
  }
  document.edit(revision, [{ from, to: from + old.length, insert }]);
}
