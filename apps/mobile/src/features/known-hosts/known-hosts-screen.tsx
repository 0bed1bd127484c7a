import type { KnownHost } from '@shellhaul/workbench/connections/known-hosts';
import type { ReactNode } from 'react';
import { filterByWords } from '@shellhaul/model/search';
import { useAtomValue } from 'jotai';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { CardList } from '../../ui/card-list';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen, ScrollScreen, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { Text } from '../../ui/text';
import { formatDate } from '../../ui/time';
import { useToast } from '../../ui/toast';

const TITLE = 'Known hosts';

export function KnownHostsScreen(): ReactNode {
  const knownHosts = useAtomValue(useWorkbench().connections.knownHosts.all);
  const [query, setQuery] = useState('');

  if (knownHosts.length === 0) {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon={ShieldCheck}
          title="No known hosts yet"
          message="Connect to a host and accept its key. You are warned if that key ever changes."
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={TITLE}>
      <Toolbar>
        <SearchBox label="Search known hosts" value={query} onChange={setQuery} />
      </Toolbar>
      <CardList
        items={filterByWords(knownHosts, query, each => [each.address, each.via, each.fingerprint])}
        keyOf={known => `${known.via} ${known.address}`}
        renderRow={known => <KnownHostRow known={known} />}
        empty={<NoMatches query={query} />}
      />
    </Screen>
  );
}

function KnownHostRow({ known }: { known: KnownHost }): ReactNode {
  const { knownHosts } = useWorkbench().connections;
  const dialogs = useDialogs();
  const copy = useCopy();
  const toast = useToast();

  async function forget(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Forget the key of ${known.address}?`,
      message: 'The next connection asks you to accept its key, and cannot warn you if it changed.',
      confirmLabel: 'Forget',
      destructive: true,
    });
    if (confirmed) {
      await knownHosts.forget(known);
      toast('Host key forgotten');
    }
  }

  const details = (
    <>
      {known.via !== '' && <Text variant="detail">through {known.via}</Text>}
      <Text mono variant="detail">{known.fingerprint}</Text>
      <Text variant="detail" tone="faint">
        {known.algorithm} · {formatDate(known.trustedAt)}
      </Text>
    </>
  );
  const menu = [
    { label: 'Copy fingerprint', onPress: () => copy('Fingerprint', known.fingerprint) },
    { label: 'Forget', destructive: true, onPress: forget },
  ];
  return <Row icon={ShieldCheck} title={known.address} subtitle={details} menu={menu} />;
}
