import type { File } from 'expo-file-system';
import type { Item } from './device-folders';

/** What a copy in a picked folder is called until it is whole. */
export function partName(): string {
  return `.shellhaul-${crypto.randomUUID()}.part`;
}

/**
 * Gives a whole part its final name. Neither system's rename replaces a file, so an old one is set
 * aside, and deleted only once the new one has its name.
 */
export function swapIn(
  part: File,
  name: string,
  old: Item | undefined,
  rename: (item: Item, name: string) => File,
): File {
  // Not hidden, so that it can be found if the app is killed between the two renames.
  const aside = old && rename(old, `shellhaul-${crypto.randomUUID()}.old`);
  let placed: File;
  try {
    placed = rename(part, name);
  } catch (error) {
    if (aside) {
      rename(aside, name);
    }
    throw error;
  }
  aside?.delete();
  return placed;
}
