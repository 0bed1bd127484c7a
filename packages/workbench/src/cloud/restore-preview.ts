import type { BackupDocument } from '@shellhaul/model/backup';
import type { LiveRecord } from '@shellhaul/model/records';
import type { Library } from '../library/library';
import { hasSameContent } from '@shellhaul/model/last-write';
import { applyEdit } from '@shellhaul/sync/edits';
import { PERSONAL_WORKSPACE } from '../library/library';

/** What restoring a backup would do to the library as it is now. */
export interface RestorePreview {
  createdAt: string;
  added: LiveRecord[];
  /** As the backup has them. */
  changed: LiveRecord[];
  /** On this phone and not in the backup. They are removed only if the user asks. */
  others: LiveRecord[];
  unchangedCount: number;
}

export interface RestoreOptions {
  removeOthers?: boolean;
}

export function previewRestore(library: Library, backup: BackupDocument): RestorePreview {
  const { createdAt, records } = backup;
  const unmatched = new Map(library.personalRecords().map(record => [record.id, record]));
  const added: LiveRecord[] = [];
  const changed: LiveRecord[] = [];
  for (const record of records) {
    const restored = { ...record, workspaceId: PERSONAL_WORKSPACE };
    const current = unmatched.get(record.id);
    unmatched.delete(record.id);
    if (!current) {
      added.push(restored);
    } else if (!hasSameContent(current, restored)) {
      changed.push(restored);
    }
  }
  const unchangedCount = records.length - added.length - changed.length;
  return { createdAt, added, changed, others: [...unmatched.values()], unchangedCount };
}

/** The backup's values become new edits, so they outrank tombstones and reach other devices. */
export function applyRestore(
  library: Library,
  { added, changed, others }: RestorePreview,
  { removeOthers }: RestoreOptions,
): Promise<void> {
  const removals = removeOthers ? others.map(record => ({ ...record, data: null })) : [];
  return library.update((draft) => {
    for (const edit of [...added, ...changed, ...removals]) {
      applyEdit(draft, edit, 'restore');
    }
  });
}
