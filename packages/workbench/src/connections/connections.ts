import type { Host } from '@shellhaul/model/records';
import type { PublicKey } from '@shellhaul/ssh/client';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import type { LocalValue } from '../storage/local-value';
import type { ConnectionState } from './connection-states';
import type { Destination } from './destination';
import type { HostConnection } from './host-connection';
import type { KeyChoices } from './key-choices';
import type { ConnectionLimits } from './limits';
import type { LoginParts } from './login';
import type { Prompt } from './prompts';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { sortByName } from '@shellhaul/model/name-order';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { ConnectionStates, DISCONNECTED } from './connection-states';
import { destinationOf, requireUnmoved } from './destination';
import { openKeyChoices } from './key-choices';
import { KnownHosts } from './known-hosts';
import { CONNECTION_LIMITS } from './limits';
import { Link } from './link';
import { Passwords } from './passwords';
import { Prompts } from './prompts';
import { RejectedKeys } from './rejected-keys';
import { findRoute, findRouteId } from './route';

/**
 * A host's id reaches the host as it is now. A destination reaches only its own machine: once the
 * host has moved, it fails as `host-changed` before any login.
 */
type Target = string | Destination;

const FAILURES_FOR_THE_USER = [
  'cancelled',
  'host-key-rejected',
  'key-missing',
  'login-rejected',
  'needs-user',
  'no-key',
];

/** Every host's one connection, and what this phone knows about logging in to each. */
export class Connections {
  readonly knownHosts: KnownHosts;
  readonly passwords: Passwords;
  readonly keyChoices: KeyChoices;
  readonly rejectedKeys: RejectedKeys;
  /** The question that a login is waiting on. */
  readonly prompt: Atom<Prompt | undefined>;
  /** By host id. A host that is not listed is disconnected. */
  readonly states: Atom<ReadonlyMap<string, ConnectionState>>;
  /** Milliseconds since 1970, by host id. */
  readonly lastConnected: Atom<Record<string, number>>;
  /** The hosts that have no key on this phone, or no saved password, by their `authMethod`. */
  readonly hostsNeedingCredentials: Atom<Host[]>;

  private readonly core: Core;
  private readonly hostStates: ConnectionStates;
  private readonly links = new Map<string, Link>();
  /**
   * Hosts that only the user may connect again: they disconnected it, or its login needs them.
   * Repeating a login that fails gets a phone's address banned.
   */
  private readonly heldForUser = new Set<string>();
  private closed = false;

  private constructor(
    private readonly parts: LoginParts,
    private readonly connectedAt: LocalValue<Record<string, number>>,
  ) {
    this.core = parts.core;
    this.knownHosts = parts.knownHosts;
    this.passwords = parts.passwords;
    this.keyChoices = parts.keyChoices;
    this.rejectedKeys = parts.rejectedKeys;
    this.prompt = parts.prompts.current;
    this.hostStates = new ConnectionStates(parts.core.store);
    this.states = this.hostStates.all;
    this.lastConnected = connectedAt.atom;
    this.hostsNeedingCredentials = hostsNeedingCredentials(parts);
  }

  static async open(
    core: Core,
    keys: Keys,
    limits: ConnectionLimits = CONNECTION_LIMITS,
  ): Promise<Connections> {
    const parts = {
      core,
      keys,
      limits,
      knownHosts: await KnownHosts.open(core),
      passwords: await Passwords.open(core),
      keyChoices: await openKeyChoices(core, keys),
      rejectedKeys: new RejectedKeys(core.store),
      prompts: new Prompts(core.store),
      inTurn: pLimit(1),
    };
    const times = await openLocalValue(core, 'last-connected', z.record(z.string(), z.int()), {});
    const connections = new Connections(parts, times);
    connections.watch();
    return connections;
  }

  state(hostId: string): Atom<ConnectionState> {
    return this.hostStates.of(hostId);
  }

  isConnected(hostId: string): boolean {
    return this.hostStates.get(hostId).kind === 'connected';
  }

  /** Resolves to the host's connection, logging in first if need be. That may ask the user. */
  async connect(target: Target): Promise<HostConnection> {
    this.core.gate.requireCore();
    return this.obtain(target, true);
  }

  /** As `connect`, for work that has begun. That may finish after the user's plan has lapsed. */
  connectToFinish(target: Target): Promise<HostConnection> {
    return this.obtain(target, true);
  }

  /** As `connect`, but this one login offers `key`, whatever the host is set to. */
  async connectWithKey(hostId: string, key: KeyRecord): Promise<HostConnection> {
    this.core.gate.requireCore();
    this.linkTo(hostId).login.keyOverride = key;
    return this.obtain(hostId, true);
  }

  /** As `connect`, for a screen that shows the host's state, and so any failure. */
  startConnecting(hostId: string): void {
    void Promise.allSettled([this.connect(hostId)]);
  }

  /** For work that no tap started. Where `connect` would ask, this fails as `needs-user`. */
  connectQuietly(target: Target): Promise<HostConnection> {
    return this.obtain(target, false);
  }

  /** Also gives up a login that is under way, and ends the connections that jump through it. */
  disconnect(hostId: string): void {
    const link = this.links.get(hostId);
    for (const host of link?.hostsBehind() ?? []) {
      this.heldForUser.add(host.id);
    }
    this.heldForUser.add(hostId);
    link?.end(DISCONNECTED);
    this.hostStates.set(hostId, DISCONNECTED);
  }

  /** The hosts that are connected through this one now. */
  hostsBehind(hostId: string): Host[] {
    return this.links.get(hostId)?.hostsBehind() ?? [];
  }

  /** Accepts a host key that is known by other means, so that the first login does not ask. */
  async trustHostKey(hostId: string, key: PublicKey): Promise<void> {
    await this.knownHosts.trust(findRoute(this.core.library, hostId).machine, key);
  }

  private async obtain(target: Target, attended: boolean): Promise<HostConnection> {
    const { library } = this.core;
    const destination = typeof target === 'string' ? destinationOf(library, target) : target;
    const { hostId } = destination;
    const probing = this.links.get(hostId)?.probing;
    if (probing) {
      await probing;
    }
    requireUnmoved(library, destination);
    if (!attended && this.heldForUser.has(hostId) && !this.links.has(hostId)) {
      const { label } = findRoute(library, hostId).host.data;
      throw new Failure('needs-user', `Connect to ${label} to go on.`);
    }
    const link = this.linkTo(hostId);
    link.usedItself = true;
    link.attended ||= attended;
    return link.opening;
  }

  private linkTo(hostId: string): Link {
    if (this.closed) {
      throw new Failure('cancelled', 'Shellhaul is closing.');
    }
    try {
      return this.links.get(hostId) ?? this.startLink(hostId);
    } catch (error) {
      this.hostStates.set(hostId, { kind: 'failed', message: describeError(error) });
      throw error;
    }
  }

  private startLink(hostId: string): Link {
    const route = findRoute(this.core.library, hostId);
    const { jumpHostId } = route.host.data;
    const jump = jumpHostId === undefined ? undefined : this.linkTo(jumpHostId);
    const before = this.hostStates.get(hostId);

    const link = new Link(this.parts, route, jump, {
      onConnected: () => {
        this.heldForUser.delete(hostId);
        const times = { ...this.connectedAt.get(), [hostId]: Date.now() };
        this.core.lifetime.background(this.connectedAt.set(times));
        this.hostStates.set(hostId, { kind: 'connected', crowded: false });
      },
      onCrowded: crowded => this.hostStates.set(hostId, { kind: 'connected', crowded }),
      onEnd: (state, failure) => {
        this.links.delete(hostId);
        if (failure && FAILURES_FOR_THE_USER.includes(failure.kind)) {
          this.heldForUser.add(hostId);
        }
        this.hostStates.set(hostId, isFailure(failure, 'needs-user') ? before : state);
      },
    });
    this.links.set(hostId, link);
    this.hostStates.set(hostId, { kind: 'connecting' });
    return link;
  }

  private watch(): void {
    const { library, lifetime, services, store } = this.core;
    const stops = [
      store.sub(library.all('host'), () => {
        this.endOutdatedLinks();
        this.sweepPasswords();
      }),
      services.foreground.subscribe(() => {
        this.probeLinks();
        this.sweepPasswords();
      }),
      services.online.subscribe(() => this.probeLinks()),
    ];
    this.sweepPasswords();
    lifetime.onClose(() => {
      this.closed = true;
      stops.forEach(stop => stop());
      this.links.forEach(link => link.end(DISCONNECTED));
    });
  }

  private endOutdatedLinks(): void {
    for (const [hostId, link] of [...this.links]) {
      if (findRouteId(this.core.library, hostId) !== link.route.id) {
        const message = `The address or account of ${link.route.host.data.label} was changed.`;
        this.heldForUser.add(hostId);
        link.end({ kind: 'lost', message });
      }
    }
  }

  private probeLinks(): void {
    if (this.core.services.foreground.get()) {
      this.links.forEach(link => link.probe());
    }
  }

  // Sync can change a host while the phone, and so its secure store, is locked.
  private sweepPasswords(): void {
    if (this.core.services.foreground.get()) {
      this.core.lifetime.background(this.passwords.sweep());
    }
  }
}

function hostsNeedingCredentials({ core, keyChoices, passwords }: LoginParts): Atom<Host[]> {
  return atom((get) => {
    const keyFor = get(keyChoices.keyFor);
    const saved = get(passwords.saved);
    const needing = get(core.library.all('host')).filter((host) => {
      if (host.data.authMethod === 'key') {
        return keyFor(host) === undefined;
      }
      const credential = saved.get(host.id);
      return !credential || credential.route !== findRouteId(core.library, host.id);
    });
    return sortByName(needing, host => host.data.label);
  });
}
