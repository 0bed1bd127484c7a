import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 8;

/** The client's address, or for IPv6 its /64 network, since one subscriber holds all of that. */
export function clientOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

/** The client's address as people know it, with no IPv6 wrapper around an IPv4 one. */
export function networkAddressOf({ ip = '' }: Pick<Request, 'ip'>): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toString() : 'an unknown address';
}
