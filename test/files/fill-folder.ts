import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Puts `count` empty files in a folder, and returns their names in natural order. */
export function fillFolder(folder: string, count: number): string[] {
  const names = Array.from({ length: count }, (_, index) => `report-${index + 1}.log`);
  mkdirSync(folder, { recursive: true });
  for (const name of names) {
    writeFileSync(join(folder, name), '');
  }
  return names;
}
