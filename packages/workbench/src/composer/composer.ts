import type { Host, SavedCommand } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { RunOrder, RunSource, Started } from '../runner/run-request';
import type { Runner } from '../runner/runner';
import type { Terminals } from '../terminal/terminals';
import type { TextRange } from './insertion';
import type { Review } from './review';
import { optionsOf } from '@shellhaul/model/command-form';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { findMove } from '../connections/destination';
import { findRouteId } from '../connections/route';
import { aimedAt, lengthProblem } from './draft';
import { DraftValues } from './draft-values';
import { Drafts } from './drafts';
import { endOf, pathsAsWords, spacedAt } from './insertion';
import { reviewDraft } from './review';

/** Takes a command from its draft, through review, to a terminal or the Runner. */
export class Composer {
  /** The draft's hosts that still exist, in the order in which they were picked. */
  readonly hosts: Atom<Host[]>;
  readonly values: DraftValues;
  /** It follows every change. A screen holds on to the one that it shows, and sends that. */
  readonly review: Atom<Review>;

  private readonly delivered = new WeakSet<Review>();

  private constructor(
    private readonly core: Core,
    private readonly terminals: Terminals,
    private readonly runner: Runner,
    readonly drafts: Drafts,
  ) {
    const { library } = core;
    const hostIds = atom(get => get(drafts.current).hostIds);
    this.hosts = atom((get) => {
      get(library.all('host'));
      return get(hostIds).flatMap(id => library.get('host', id) ?? []);
    });
    this.values = new DraftValues(core, drafts, this.hosts);
    this.review = atom(get => reviewDraft(get(drafts.current), {
      hosts: get(this.hosts),
      findSaved: get(this.values.findSaved),
      routeOf: hostId => findRouteId(library, hostId),
      runTimeoutMinutes: get(library.preferences).runTimeoutMinutes,
    }));
  }

  static async open(core: Core, terminals: Terminals, runner: Runner): Promise<Composer> {
    return new Composer(core, terminals, runner, await Drafts.open(core));
  }

  async composeFor(hostId: string): Promise<void> {
    await this.drafts.load();
    this.drafts.edit(aimedAt(this.drafts.get(), [hostId]));
  }

  async composeWithPaths(hostId: string, paths: string[]): Promise<void> {
    await this.composeFor(hostId);
    const { body } = this.drafts.get();
    this.insert(spacedAt(body, endOf(body), pathsAsWords(paths)), endOf(body));
  }

  async pick({ id, workspaceId, data }: SavedCommand): Promise<void> {
    await this.drafts.load();
    const content = { body: data.body, options: optionsOf(data) };
    const origin = { ...content, title: data.title };
    this.drafts.replace({ ...content, origin, command: { id, workspaceId } });
  }

  /** Makes an earlier run the draft, with its one-time values. Saved ones are read afresh. */
  async reviewAgain(origin: RunSource, hostIds: string[], order: RunOrder): Promise<void> {
    await this.drafts.load();
    const { body, options, oneTimeValues = [] } = origin;
    this.drafts.replace({ body, options, oneTimeValues, origin, hostIds, order });
  }

  /** Picks all of `hostIds`, or drops them if all are picked already. */
  toggleHosts(hostIds: string[]): void {
    const picked = new Set(this.drafts.get().hostIds);
    const toggled = new Set(hostIds);
    const added = hostIds.filter(id => !picked.has(id));
    const others = [...picked].filter(id => !toggled.has(id));
    this.drafts.edit({ hostIds: added.length > 0 ? [...picked, ...added] : others });
  }

  insert(text: string, { start, end }: TextRange): void {
    const before = this.drafts.get().body;
    const body = before.slice(0, start) + text + before.slice(end);
    refuseIf(lengthProblem(body));
    this.drafts.edit({ body });
  }

  /** If it fails, nothing was sent and the draft stays. */
  async send(review: Review): Promise<void> {
    refuseIf(review.problem);
    if (review.targets.length > 1) {
      throw new Failure('not-ready', 'A terminal is one host’s. Use the Runner for several.');
    }
    const { hostId, text } = review.targets[0]!;
    await this.deliver(review, () => this.terminals.sendText(hostId, text));
  }

  /** If it fails, no run was started and the draft stays. */
  async run(review: Review): Promise<Started> {
    refuseIf(review.problem ?? review.optionsProblem);
    return this.deliver(review, () => this.runner.start(review));
  }

  private async deliver<Result>(review: Review, hand: () => Promise<Result>): Promise<Result> {
    this.requireSameHosts(review);
    if (this.delivered.has(review)) {
      throw new Failure('already-sent', 'This command is already on its way.');
    }
    const draft = this.drafts.get();
    this.delivered.add(review);
    try {
      const result = await hand();
      // Connecting can take a while, and what the user has typed since is a new draft.
      if (this.drafts.get() === draft) {
        this.drafts.finish();
      }
      return result;
    } catch (error) {
      this.delivered.delete(review);
      throw error;
    }
  }

  private requireSameHosts({ targets }: Review): void {
    const { library } = this.core;
    const changed = targets
      .find(target => !library.get('host', target.hostId) || findMove(library, target));
    if (changed) {
      const message = `${changed.host.data.label} was changed or deleted after this review, so `
        + 'nothing was sent. Update the review first.';
      throw new Failure('host-changed', message);
    }
  }
}

function refuseIf(problem: string | undefined): void {
  if (problem !== undefined) {
    throw new Failure('not-ready', problem);
  }
}
