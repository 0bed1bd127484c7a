import { useHost } from '../hosts/use-hosts';

export function useHostLabel(hostId: string): string {
  return useHost(hostId)?.data.label ?? 'a deleted host';
}
