import type { RecordAddress } from './replica-store';

/** On a device the personal workspace keeps this id, signed in or not. */
export const PERSONAL_WORKSPACE = 'personal';

/** `personalId` is the server's id for the personal workspace. */
export function fromServer<Item extends RecordAddress>(item: Item, personalId: string): Item {
  return item.workspaceId === personalId ? { ...item, workspaceId: PERSONAL_WORKSPACE } : item;
}

export function toServer<Item extends RecordAddress>(item: Item, personalId: string): Item {
  return item.workspaceId === PERSONAL_WORKSPACE ? { ...item, workspaceId: personalId } : item;
}
