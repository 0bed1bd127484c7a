import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import { atom } from 'jotai/vanilla';

export type ConnectionState
  = | { kind: 'disconnected' }
    | { kind: 'connecting' }
    /** While `crowded`, some work waits because the server has no channel to spare. */
    | { kind: 'connected'; crowded: boolean }
    /** It was connected, and the user did not end it. */
    | { kind: 'lost'; message: string }
    /** `reason` is the kind of the failure. */
    | { kind: 'failed'; message: string; reason?: string };

export const DISCONNECTED: ConnectionState = { kind: 'disconnected' };

export class ConnectionStates {
  private readonly states = atom(new Map<string, ConnectionState>());
  private readonly atomsByHost = new Map<string, Atom<ConnectionState>>();

  readonly all: Atom<ReadonlyMap<string, ConnectionState>> = this.states;

  constructor(private readonly store: Store) {}

  of(hostId: string): Atom<ConnectionState> {
    const state = this.atomsByHost.get(hostId)
      ?? atom(get => get(this.states).get(hostId) ?? DISCONNECTED);
    this.atomsByHost.set(hostId, state);
    return state;
  }

  get(hostId: string): ConnectionState {
    return this.store.get(this.of(hostId));
  }

  set(hostId: string, state: ConnectionState): void {
    this.store.set(this.states, states => new Map(states).set(hostId, state));
  }
}
