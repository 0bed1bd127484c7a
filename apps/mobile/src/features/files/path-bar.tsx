import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { useToast } from '../../ui/toast';
import { Breadcrumbs } from './breadcrumbs';

export function PathBar({ browser }: { browser: Browser }): ReactNode {
  const toast = useToast();
  const { folder, status, entries } = useAtomValue(browser.listing.state);
  const home = useAtomValue(browser.home);
  const { bookmarks } = useAtomValue(browser.places.all);
  if (folder === undefined) {
    return null;
  }
  const bookmarked = bookmarks.includes(folder);

  return (
    <View className="min-h-12 flex-row items-center px-3">
      <Breadcrumbs folder={folder} home={home} onOpen={path => browser.open(path)} />
      {status === 'loading' && entries.length > 0 && <Spinner tone="faint" />}
      <IconButton
        icon={bookmarked ? BookmarkCheck : Bookmark}
        tone={bookmarked ? 'accent' : 'faint'}
        label={bookmarked ? 'Remove bookmark' : 'Bookmark this folder'}
        onPress={async () => {
          await browser.places.toggleBookmark(folder);
          toast(bookmarked ? 'Bookmark removed' : 'Bookmarked. Find it under Go to.');
        }}
      />
    </View>
  );
}
