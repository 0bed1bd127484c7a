import type { LibraryRecord } from './records';

type Content = Pick<LibraryRecord, 'data'>;
type Write = Pick<LibraryRecord, 'data' | 'updatedAt'>;

/** The same text for the same fields in any order. A tombstone's is empty. */
function contentText({ data }: Content): string {
  // No record's data nests an object, so one list of names covers every field.
  return data ? JSON.stringify(data, Object.keys(data).sort()) : '';
}

/** Whether both hold the same data or both are tombstones, whatever their stamps. */
export function hasSameContent(left: Content, right: Content): boolean {
  return contentText(left) === contentText(right);
}

export function isSameWrite(left: Write, right: Write): boolean {
  return left.updatedAt === right.updatedAt && hasSameContent(left, right);
}

/**
 * Last write wins. A tie goes to the greater content, so that every device picks the same winner
 * and an edit beats a delete.
 */
export function beats(challenger: Write, holder: Write): boolean {
  if (challenger.updatedAt !== holder.updatedAt) {
    return challenger.updatedAt > holder.updatedAt;
  }
  return contentText(challenger) > contentText(holder);
}
