import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Search } from '@shellhaul/workbench/files/name-search';
import type { WalkedEntry } from '@shellhaul/workbench/files/walk-tree';
import type { ReactNode } from 'react';
import { describeSearch, summarize } from '@shellhaul/workbench/files/file-words';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { abbreviateHome, parentOf } from '@shellhaul/workbench/files/remote-path';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { GoneScreen } from '../../ui/gone-screen';
import { goBack } from '../../ui/leaving';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/time';
import { lookOf } from './entry-look';
import { useBrowser } from './use-browser';

export function SearchScreen(): ReactNode {
  const { hostId } = useLocalSearchParams<{ hostId: string }>();
  const browser = useBrowser(hostId);
  const [root] = useState(browser.folder);
  return root ? <SearchBelow browser={browser} root={root} /> : <GoneScreen noun="folder" />;
}

function SearchBelow({ browser, root }: { browser: Browser; root: string }): ReactNode {
  const { lifetime } = useWorkbench();
  const search = useAtomValue(browser.search.state);
  const home = useAtomValue(browser.home);
  const [query, setQuery] = useState(search?.query ?? '');
  const now = useNow();
  const place = root === home ? 'your home folder' : showName(abbreviateHome(root, home));
  const isBlank = query.trim() === '';

  useEffect(() => () => browser.search.stop(), [browser]);

  function start(): void {
    if (!isBlank) {
      Keyboard.dismiss();
      lifetime.background(browser.search.start(root, query));
    }
  }

  function show(match: WalkedEntry): void {
    browser.search.stop();
    lifetime.background(browser.leadTo(match));
    goBack();
  }

  const footer = search?.status === 'searching'
    ? <Button variant="secondary" label="Stop" onPress={() => browser.search.stop()} />
    : <Button label="Search" disabled={isBlank} onPress={start} />;
  return (
    <Screen title="Search by name" footer={footer}>
      <Toolbar>
        <SearchBox
          label="Name to find"
          autoFocus={!search}
          value={query}
          onChange={setQuery}
          onSubmit={start}
        />
      </Toolbar>
      <CardList
        items={search?.matches ?? []}
        keyOf={match => match.path}
        renderRow={match => (
          <MatchRow match={match} home={home} now={now} onPress={() => show(match)} />
        )}
        header={search ? <SearchStatus search={search} /> : undefined}
        empty={<NoResults search={search} place={place} />}
      />
    </Screen>
  );
}

interface MatchRowProps {
  match: WalkedEntry;
  home: string | undefined;
  now: number;
  onPress: () => void;
}

function MatchRow({ match, home, now, onPress }: MatchRowProps): ReactNode {
  const { icon, tone } = lookOf(match);
  const facts = (
    <>
      <Text variant="detail" mono numberOfLines={1} ellipsizeMode="head">
        {showName(abbreviateHome(parentOf(match.path), home))}
      </Text>
      <Text variant="detail" tone="faint">{summarize(match, now)}</Text>
    </>
  );
  return (
    <Row
      leadsOn
      title={showName(match.name)}
      subtitle={facts}
      icon={icon}
      iconTone={tone}
      onPress={onPress}
    />
  );
}

function SearchStatus({ search }: { search: Search }): ReactNode {
  const message = describeSearch(search);
  if (search.status === 'failed') {
    return <Notice tone="danger" title="The search did not finish" message={message} />;
  }
  if (search.status === 'too-many-matches' || search.status === 'too-many-entries') {
    return <Notice tone="warn" message={message} />;
  }
  return (
    <View className="min-h-6 flex-row items-center gap-2 px-4">
      {search.status === 'searching' && <Spinner />}
      <Text variant="detail" className="flex-1">{message}</Text>
    </View>
  );
}

function NoResults({ search, place }: { search: Search | null; place: string }): ReactNode {
  if (search) {
    return search.status === 'done' && <NoMatches query={search.query} />;
  }
  const message = `Looks in ${place} and every folder below it. `
    + 'Type part of a name, or a pattern such as *.log.';
  return <EmptyState icon={FolderSearch} title="Find a file or folder" message={message} />;
}
