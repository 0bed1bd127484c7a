import type { HostData } from '@shellhaul/model/host';
import type { Host } from '@shellhaul/model/records';
import type { Library } from '../library/library';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { addressOf } from '@shellhaul/model/host-list';
import { jumpChain } from '@shellhaul/model/jump-chain';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';

const routeIdSchema = jsonColumn(z.array(z.tuple([z.string(), z.string()])));

/** One machine. The same private address behind two jump hosts is two of them. */
export interface Machine {
  /** `hostname:port`. */
  address: string;
  /** The addresses of the jump hosts before it, or nothing for a direct connection. */
  via: string;
}

/** The way to a host, as the library has it now. */
export interface Route {
  host: Host;
  machine: Machine;
  /** Names the username, hostname and port of every hop. It is stored, so its form is fixed. */
  id: string;
}

/** Fails if the host is gone, or if a jump host is missing or leads in a circle. */
export function findRoute(library: Library, hostId: string): Route {
  const host = library.get('host', hostId);
  if (!host) {
    throw new Failure('host-missing', 'This host was deleted.');
  }
  const hops = jumpChain(host, id => library.get('host', id)).map(hop => hop.data);
  const via = hops.slice(0, -1).map(machineAddress).join(' → ');
  return {
    host,
    machine: { address: machineAddress(host.data), via },
    id: JSON.stringify(hops.map(hop => [hop.username, machineAddress(hop)])),
  };
}

/** The id of the host's route, or nothing when it has none. */
export function findRouteId(library: Library, hostId: string): string | undefined {
  try {
    return findRoute(library, hostId).id;
  } catch (error) {
    if (isFailure(error)) {
      return undefined;
    }
    throw error;
  }
}

/** The hops that a route's id names, the host itself last. */
export function hopsOf(routeId: string): Pick<HostData, 'username' | 'hostname' | 'port'>[] {
  return routeIdSchema.parse(routeId).map(([username, address]) => {
    const colon = address.lastIndexOf(':');
    const hostname = address.slice(0, colon).replace(/^\[|\]$/g, '');
    return { username, hostname, port: Number(address.slice(colon + 1)) };
  });
}

/** "deploy@10.0.0.5 through ana@bastion". */
export function describeRoute(routeId: string): string {
  return hopsOf(routeId).map(addressOf).reverse().join(' through ');
}

export function machineAddress({ hostname, port }: { hostname: string; port: number }): string {
  const name = hostname.toLowerCase();
  return name.includes(':') ? `[${name}]:${port}` : `${name}:${port}`;
}
