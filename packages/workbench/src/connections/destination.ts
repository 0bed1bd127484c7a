import type { Library } from '../library/library';
import { Failure } from '@shellhaul/model/failure';
import { describeRoute, findRouteId } from './route';

/**
 * The account and machine that some work is meant for. A host's id does not tell that: an edit, a
 * sync or a restore can give the host another address, username or jump host.
 */
export interface Destination {
  hostId: string;
  /** The id of the host's route when the work began, if it had one. */
  route?: string;
}

/** How a host has come to differ from a destination. */
export interface Move {
  /** The id of the host's route now. */
  route: string;
  /** Names both addresses. */
  message: string;
}

export function destinationOf(library: Library, hostId: string): Destination {
  return { hostId, route: findRouteId(library, hostId) };
}

/** A host that leads nowhere, as when it was deleted, has not moved. */
export function findMove(library: Library, destination: Destination): Move | undefined {
  const route = findRouteId(library, destination.hostId);
  if (route === undefined || route === destination.route) {
    return undefined;
  }
  const { label } = library.get('host', destination.hostId)!.data;
  const from = destination.route === undefined ? '' : ` from ${describeRoute(destination.route)}`;
  return { route, message: `${label} was changed${from} to ${describeRoute(route)}.` };
}

export function requireUnmoved(library: Library, destination: Destination): void {
  const move = findMove(library, destination);
  if (move) {
    throw new Failure('host-changed', `${move.message} This was meant for its earlier address.`);
  }
}
