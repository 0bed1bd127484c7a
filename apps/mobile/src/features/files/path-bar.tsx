import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import Funnel from 'lucide-react-native/icons/funnel';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { Breadcrumbs } from './breadcrumbs';
import { ViewMenu } from './view-menu';

export function PathBar({ browser }: { browser: Browser }): ReactNode {
  const { folder, status, entries } = useAtomValue(browser.listing.state);
  const home = useAtomValue(browser.home);
  if (folder === undefined) {
    return null;
  }
  return (
    <View className="min-h-11 flex-row items-center px-3">
      <Breadcrumbs folder={folder} home={home} onOpen={path => browser.open(path)} />
      {status === 'loading' && entries.length > 0 && <Spinner tone="faint" />}
      <IconButton icon={Funnel} label="Filter" onPress={() => browser.view.setFilter('')} />
      <ViewMenu />
    </View>
  );
}
