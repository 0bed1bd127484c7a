import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Listing } from '@shellhaul/workbench/files/folder-listing';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';

/** Lists `folder` for as long as a sheet needs it, while the browser stays where it is. */
export function useSideListing(browser: Browser, folder: string | undefined): Listing {
  const listing = useMemo(() => browser.createListing(), [browser]);
  const state = useAtomValue(listing.state);

  useEffect(() => {
    if (folder !== undefined) {
      void listing.show(folder);
    }
    return () => listing.stop();
  }, [listing, folder]);

  return state.folder === folder ? state : { status: 'loading', folder, entries: [] };
}
