import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { RowProps } from '../../ui/row';
import { addressOf } from '@shellhaul/model/host-list';
import { countOf, listNames } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Server from 'lucide-react-native/icons/server';
import { useWorkbench } from '../../app-context';
import { Row, ToggleRow } from '../../ui/row';

/** The draft's hosts, and the order of several. */
export function HostRows(): ReactNode {
  const { composer } = useWorkbench();
  const hosts = useAtomValue(composer.hosts);
  const isInTurn = useAtomValue(composer.drafts.current).order === 'one-at-a-time';
  return (
    <>
      <Row
        {...describeHosts(hosts)}
        icon={Server}
        leadsOn
        onPress={() => router.navigate('/composer/hosts')}
      />
      {hosts.length > 1 && (
        <ToggleRow
          icon={ListOrdered}
          title="One at a time"
          subtitle={isInTurn ? 'Stops at the first failure' : 'Off: all hosts start together'}
          value={isInTurn}
          onChange={isOn => composer.drafts.edit({ order: isOn ? 'one-at-a-time' : 'together' })}
        />
      )}
    </>
  );
}

function describeHosts(hosts: Host[]): Pick<RowProps, 'title' | 'subtitle'> {
  const [first] = hosts;
  if (!first) {
    return { title: 'Choose hosts', subtitle: 'One, several, or all with a tag' };
  }
  if (hosts.length === 1) {
    return { title: `On ${first.data.label}`, subtitle: addressOf(first.data) };
  }
  const subtitle = listNames(hosts.map(host => host.data.label));
  return { title: `On ${countOf(hosts.length, 'host')}`, subtitle };
}
