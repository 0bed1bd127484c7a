import type { Host } from '@shellhaul/model/records';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { addressOf, sortHosts } from '@shellhaul/model/host-list';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useWorkbench } from '../../app-context';

export function useSortedHosts(): Host[] {
  const hosts = useAtomValue(useWorkbench().library.all('host'));
  return useMemo(() => sortHosts(hosts), [hosts]);
}

export function useHost(id: string | undefined): Host | undefined {
  return useAtomValue(useWorkbench().library.all('host')).find(host => host.id === id);
}

export function useHostLabel(id: string): string {
  return useHost(id)?.data.label ?? 'a deleted host';
}

export function hostChoice({ id, data }: Host): Choice<string> {
  return { value: id, label: data.label, detail: addressOf(data) };
}
