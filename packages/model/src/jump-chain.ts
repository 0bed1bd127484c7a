import type { HostData } from './host';
import { Failure } from './failure';

export interface Hop {
  id: string;
  data: HostData;
}

/**
 * The hosts to connect through, the outermost first and `host` last. A missing or circular jump
 * host is a failure: connecting directly instead could reach a different machine.
 */
export function jumpChain<Each extends Hop>(
  host: Each,
  findHost: (id: string) => Each | undefined,
): Each[] {
  const chain = [host];
  let outermost = host;
  while (outermost.data.jumpHostId !== undefined) {
    const { label, jumpHostId } = outermost.data;
    if (chain.some(hop => hop.id === jumpHostId)) {
      const labels = chain.toReversed().map(hop => hop.data.label).join(' → ');
      throw new Failure('jump-circle', `These jump hosts lead in a circle: ${labels}.`);
    }
    const next = findHost(jumpHostId);
    if (!next) {
      const message = `The jump host of ${label} was deleted. Edit ${label} to choose another.`;
      throw new Failure('jump-host-missing', message);
    }
    chain.unshift(next);
    outermost = next;
  }
  return chain;
}
