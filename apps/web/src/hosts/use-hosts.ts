import type { Host } from '@shellhaul/model/records';
import type { Choice } from '../ui/fields';
import { addressOf, sortHosts } from '@shellhaul/model/host-list';
import { useMemo } from 'react';
import { useRecords } from '../session/context';

export function useSortedHosts(): Host[] {
  const hosts = useRecords('host');
  return useMemo(() => sortHosts(hosts), [hosts]);
}

export function useHostChoices(): Choice[] {
  const hosts = useSortedHosts();
  return useMemo(() => hosts.map(({ id, data }) => {
    return { value: id, label: data.label, detail: addressOf(data) };
  }), [hosts]);
}
