import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { useAttempt } from '../../ui/action';
import { useBackButton } from '../../ui/back-button';
import { BottomEdgeContext } from '../../ui/bottom-clearance';
import { useIsCramped } from '../../ui/room';
import { Footer } from '../../ui/screen';
import { TransferStrip } from '../transfers/transfer-strip';
import { ActivityStrip } from './activity-strip';
import { FilterBar } from './filter-bar';
import { FolderContents } from './folder-contents';
import { FolderTools } from './folder-tools';
import { PathBar } from './path-bar';
import { SelectionHeader, SelectionTools } from './selection-bars';
import { useBrowser } from './use-browser';

/** The Files tab of a host's hub. */
export function FilesPane({ hostId, visible }: { hostId: string; visible: boolean }): ReactNode {
  const { connections, lifetime } = useWorkbench();
  const browser = useBrowser(hostId);
  const inFront = useIsFocused() && visible;
  const connected = useAtomValue(connections.state(hostId)).kind === 'connected';
  const selecting = useAtomValue(browser.view.selectedIds) !== null;
  const filtering = useAtomValue(browser.view.isFiltering);
  const cramped = useIsCramped();

  useEffect(() => {
    if (inFront && connected) {
      lifetime.background(browser.catchUp());
    }
  }, [browser, connected, inFront, lifetime]);
  useStepBack(browser, visible);

  return (
    <View className="flex-1">
      {selecting && <SelectionHeader browser={browser} />}
      {filtering && <FilterBar browser={browser} />}
      {!selecting && !filtering && <PathBar browser={browser} />}
      <BottomEdgeContext value="footer">
        <View className="flex-1"><FolderContents hostId={hostId} /></View>
      </BottomEdgeContext>
      <View style={{ display: cramped ? 'none' : 'flex' }}>
        <TransferStrip hostId={hostId} />
        <Footer>
          <ActivityStrip browser={browser} />
          {selecting ? <SelectionTools hostId={hostId} /> : <FolderTools hostId={hostId} />}
        </Footer>
      </View>
    </View>
  );
}

/** Android's back button ends a selection, then a filter, then retraces the folders. */
function useStepBack(browser: Browser, visible: boolean): void {
  const attempt = useAttempt();
  const selecting = useAtomValue(browser.view.selectedIds) !== null;
  const filtering = useAtomValue(browser.view.isFiltering);
  const canGoBack = useAtomValue(browser.canGoBack);

  useBackButton(visible && (selecting || filtering || canGoBack), () => {
    if (selecting) {
      browser.view.endSelection();
    } else if (filtering) {
      browser.view.endFilter();
    } else {
      attempt(() => browser.back());
    }
  });
}
