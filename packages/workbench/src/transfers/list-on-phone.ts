import type { Attempt } from './step';
import type { NewEntry, TransferEntry } from './transfer';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { sortByName } from '@shellhaul/model/name-order';
import { joinPath } from '../files/remote-path';
import { inside } from './device-files';
import { goneFromPhone, tooManyEntries } from './failures';
import { MAX_ENTRIES } from './transfer';

/** Finds out what the user chose to upload. */
export async function listOnPhone(attempt: Attempt, entry: TransferEntry): Promise<void> {
  const { deviceFiles, ledger, signal } = attempt;
  const listed: NewEntry[] = [];

  async function listBelow(folder: NewEntry): Promise<void> {
    stopIfAborted(signal);
    for (const { name, ...attributes } of await deviceFiles.list(folder.devicePath)) {
      const child: NewEntry = {
        ...attributes,
        label: `${folder.label}/${name}`,
        remotePath: joinPath(folder.remotePath, name),
        devicePath: inside(folder.devicePath, name),
        overwrite: folder.overwrite,
      };
      listed.push(child);
      if (ledger.entries.length + listed.length > MAX_ENTRIES) {
        throw tooManyEntries(entry.label);
      }
      if (child.kind === 'folder') {
        await listBelow(child);
      }
    }
  }

  const attributes = await deviceFiles.stat(entry.devicePath);
  if (!attributes) {
    throw goneFromPhone(entry.label);
  }
  if (attributes.kind === 'folder') {
    await listBelow(entry);
  }
  ledger.add(sortByName(listed, each => each.label));
  ledger.updateEntry(entry.position, attributes);
}
