import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Listing } from '@shellhaul/workbench/files/folder-listing';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useMemo } from 'react';

export type SideListing = Listing & { retry: () => void };

/** Lists `folder` for as long as a sheet needs it, while the browser stays where it is. */
export function useSideListing(browser: Browser, folder: string | undefined): SideListing {
  const listing = useMemo(() => browser.createListing(), [browser]);
  const state = useAtomValue(listing.state);
  const show = useCallback(() => {
    if (folder !== undefined) {
      void listing.show(folder);
    }
  }, [listing, folder]);

  useEffect(() => {
    show();
    return () => listing.stop();
  }, [listing, show]);

  return state.folder === folder
    ? { ...state, retry: show }
    : { status: 'loading', folder, entries: [], retry: show };
}
