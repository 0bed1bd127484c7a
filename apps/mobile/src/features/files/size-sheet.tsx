import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { Inventory } from '@shellhaul/workbench/files/inventory';
import type { WalkedEntry } from '@shellhaul/workbench/files/walk-tree';
import type { ReactNode } from 'react';
import { describeContents, quoteName } from '@shellhaul/workbench/files/file-words';
import { largestInside } from '@shellhaul/workbench/files/inventory';
import { showName } from '@shellhaul/workbench/files/remote-name';
import prettyBytes from 'pretty-bytes';
import { useMemo } from 'react';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { lookOf } from './entry-look';
import { useFreeSpace } from './use-free-space';

const MAX_ENTRIES_SHOWN = 10;

interface SizeSheetProps {
  browser: Browser;
  folder: Entry;
  inventory: Inventory;
  onClose: (picked?: WalkedEntry) => void;
}

/** How much a folder holds, and where. */
export function SizeSheet({ browser, folder, inventory, onClose }: SizeSheetProps): ReactNode {
  const freeSpace = useFreeSpace(browser, folder);
  const largest = useMemo(() => largestInside(inventory), [inventory]);
  return (
    <Sheet
      title={`In ${quoteName(folder.name)}`}
      message={`${describeContents(inventory)}\nFree space: ${freeSpace}`}
      footer={<Button variant="plain" label="Close" onPress={() => onClose()} />}
    >
      {largest.length > 0 && (
        <Section title="Largest">
          {largest.slice(0, MAX_ENTRIES_SHOWN).map(entry => (
            <Row
              key={entry.name}
              leadsOn
              title={showName(entry.name)}
              value={prettyBytes(entry.size)}
              icon={lookOf(entry).icon}
              iconTone={lookOf(entry).tone}
              onPress={() => onClose(entry)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
