import type { LibraryRecord } from './records';
import { PROVISION_FIELDS } from './published-key';

type Content = Pick<LibraryRecord, 'data'>;
type Write = Pick<LibraryRecord, 'data' | 'updatedAt'>;

/** The same text for the same fields in any order. A tombstone's is empty. */
function contentText({ data }: Content): string {
  if (!data) {
    return '';
  }
  // The list of names holds at every depth, and only a published key nests objects.
  const nested = 'provisionedOn' in data ? PROVISION_FIELDS : [];
  return JSON.stringify(data, [...Object.keys(data), ...nested].sort());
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
