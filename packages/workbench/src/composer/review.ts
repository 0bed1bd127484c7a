import type { Piece } from '@shellhaul/model/placeholders';
import type { Host } from '@shellhaul/model/records';
import type { FindVariable } from '@shellhaul/model/resolve';
import type { RunOptions } from '@shellhaul/model/saved-command';
import type { RunRequest, RunTarget } from '../runner/run-request';
import type { Draft } from './draft';
import type { DraftVariable } from './draft-variables';
import { findVariables } from '@shellhaul/model/placeholders';
import { resolve, textOf } from '@shellhaul/model/resolve';
import { runOptionsSchema } from '@shellhaul/model/saved-command';
import { countOf, listNames } from '@shellhaul/model/wording';
import { isBlank, lengthProblem, sourceOf } from './draft';
import { draftVariables, valueFor } from './draft-variables';

const MAX_RESOLVED_CHARACTERS = 24_000;

export interface ReviewedPiece extends Piece {
  isSecret: boolean;
}

export interface ReviewedTarget extends RunTarget {
  host: Host;
  /** Where the host was, jump hosts included. */
  route: string | undefined;
  /** `text`, cut at its values. */
  pieces: ReviewedPiece[];
}

/** A draft resolved at one moment. Send and Run take their text from here, and nowhere else. */
export interface Review extends RunRequest {
  targets: ReviewedTarget[];
  variables: DraftVariable[];
  /** Why it can be neither sent nor run. */
  problem?: string;
  /** Why it cannot be run. The terminal takes no options, so it may still be sent. */
  optionsProblem?: string;
}

interface Circumstances {
  hosts: Host[];
  findSaved: FindVariable;
  routeOf: (hostId: string) => string | undefined;
  /** The user's preference, for a command with no timeout of its own. */
  runTimeoutMinutes: number;
}

export function reviewDraft(draft: Draft, now: Circumstances): Review {
  const variables = draftVariables(draft, now.hosts, now.findSaved);
  const review = { source: sourceOf(draft), order: draft.order, variables };
  const tooLong = lengthProblem(draft.body) ?? resolvedLengthProblem(draft, now);
  if (tooLong !== undefined) {
    return { ...review, targets: [], problem: tooLong };
  }
  const targets = now.hosts.map(host => reviewTarget(draft, host, now));
  return {
    ...review,
    targets,
    problem: whatIsMissing(draft, now.hosts, variables),
    optionsProblem: secretInOptions(draft) ?? invalidOptions(targets),
  };
}

/** Targets that get the same text and options, in order of first appearance. */
export function groupAlike(targets: ReviewedTarget[]): ReviewedTarget[][] {
  const groups = new Map<string, ReviewedTarget[]>();
  for (const target of targets) {
    const key = JSON.stringify([target.text, target.keptText, target.options]);
    const group = groups.get(key) ?? [];
    group.push(target);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Whether both would give the same text to the same hosts. */
export function isSameReview(left: Review, right: Review): boolean {
  const contentOf = ({ targets }: Review): string =>
    JSON.stringify(targets.map(each => [each.hostId, each.route, each.text, each.options]));
  return left === right || contentOf(left) === contentOf(right);
}

function reviewTarget(draft: Draft, host: Host, now: Circumstances): ReviewedTarget {
  const isSecret = (name: string): boolean =>
    valueFor(draft, now.findSaved, name, host.id)?.from === 'secret';
  const valueOf = (name: string): string | undefined =>
    valueFor(draft, now.findSaved, name, host.id)?.text;
  const toKeep = (template: string): string =>
    textOf(resolve(template, name => isSecret(name) ? undefined : valueOf(name)));

  const { workingFolder, artifactPath } = draft.options;
  const pieces = resolve(draft.body, valueOf)
    .map(piece => ({ ...piece, isSecret: piece.name !== undefined && isSecret(piece.name) }));
  return {
    hostId: host.id,
    host,
    route: now.routeOf(host.id),
    pieces,
    text: textOf(pieces),
    keptText: toKeep(draft.body),
    options: {
      ...draft.options,
      timeoutMinutes: draft.options.timeoutMinutes ?? now.runTimeoutMinutes,
      ...workingFolder && { workingFolder: toKeep(workingFolder) },
      ...artifactPath && { artifactPath: toKeep(artifactPath) },
    } satisfies RunOptions,
  };
}

function resolvedLengthProblem(draft: Draft, now: Circumstances): string | undefined {
  const lengthOn = (host: Host): number =>
    resolve(draft.body, name => valueFor(draft, now.findSaved, name, host.id)?.text)
      .reduce((length, piece) => length + piece.text.length, 0);
  if (now.hosts.every(host => lengthOn(host) <= MAX_RESOLVED_CHARACTERS)) {
    return undefined;
  }
  return `With its values, this comes to over ${countOf(MAX_RESOLVED_CHARACTERS, 'character')}. `
    + 'Upload the long part as a file instead.';
}

function whatIsMissing(
  draft: Draft,
  hosts: Host[],
  variables: DraftVariable[],
): string | undefined {
  if (isBlank(draft)) {
    return 'Write a command first.';
  }
  if (hosts.length === 0) {
    return 'Choose a host first.';
  }
  const names = variables.filter(each => each.state === 'missing').map(each => each.name);
  return names.length > 0 ? `Give ${listNames(names)} a value first.` : undefined;
}

function secretInOptions({ options, oneTimeValues }: Draft): string | undefined {
  const names = findVariables('', options);
  const secret = oneTimeValues.find(each => each.isSecret && names.includes(each.name));
  return secret && `${secret.name} is secret, and history keeps a run’s working folder and `
    + 'artifact path. Take it out of those.';
}

function invalidOptions(targets: ReviewedTarget[]): string | undefined {
  for (const { host, options } of targets) {
    const { error } = runOptionsSchema.safeParse(options);
    if (error) {
      return `With the values for ${host.data.label}: ${error.issues[0]!.message}.`;
    }
  }
  return undefined;
}
