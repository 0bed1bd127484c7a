import type { RunSource } from '../runner/run-request';
import { optionsOf } from '@shellhaul/model/command-form';
import { oneTimeValueSchema } from '@shellhaul/model/one-time-value';
import { findVariables } from '@shellhaul/model/placeholders';
import { MAX_COMMAND_CHARACTERS, runOptionsSchema } from '@shellhaul/model/saved-command';
import { countOf, formatCount } from '@shellhaul/model/wording';
import { z } from 'zod';
import { runOrderSchema, runSourceSchema } from '../runner/run-request';

export const draftSchema = z.object({
  body: z.string(),
  options: runOptionsSchema,
  hostIds: z.array(z.string()),
  order: runOrderSchema,
  oneTimeValues: z.array(oneTimeValueSchema),
  /** What it started as, when that was a saved command or an earlier run. */
  origin: runSourceSchema.optional(),
  /** The saved command that Save offers to update. */
  command: z.object({ id: z.string(), workspaceId: z.string() }).optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  body: '',
  options: {},
  hostIds: [],
  order: 'together',
  oneTimeValues: [],
};

export function isBlank({ body }: Pick<Draft, 'body'>): boolean {
  return body.trim() === '';
}

/** Whether it holds anything that is in neither a saved command nor a run. */
export function holdsOwnWork(draft: Draft): boolean {
  return !isBlank(draft) && !(draft.origin && isSameCommand(draft, draft.origin));
}

export function isSameCommand(left: RunSource, right: RunSource): boolean {
  return left.body === right.body
    && JSON.stringify(optionsOf(left.options)) === JSON.stringify(optionsOf(right.options));
}

/** Moves a draft to `hostIds`. Values that were given once for other hosts do not follow. */
export function aimedAt(draft: Draft, hostIds: string[]): Draft {
  const keepsValues = draft.hostIds.length === 0 || hostIds.every(id => draft.hostIds.includes(id));
  return { ...draft, hostIds, oneTimeValues: keepsValues ? draft.oneTimeValues : [] };
}

export function lengthProblem(body: string): string | undefined {
  if (body.length <= MAX_COMMAND_CHARACTERS) {
    return undefined;
  }
  return `A command holds at most ${countOf(MAX_COMMAND_CHARACTERS, 'character')}, and this `
    + `comes to ${formatCount(body.length)}.`;
}

/** Keeps which values were secret, so that they are asked for again, and as secrets. */
export function withoutSecrets(draft: Draft): Draft {
  const oneTimeValues = draft.oneTimeValues
    .map(each => each.isSecret ? { ...each, value: undefined } : each);
  return { ...draft, oneTimeValues };
}

/** A rewritten command loses its title, which would mislead in the history of runs. */
export function sourceOf(draft: Draft): RunSource {
  const { body, options, origin, oneTimeValues } = withoutSecrets(draft);
  const names = findVariables(body, options);
  return {
    title: body === origin?.body ? origin.title : undefined,
    body,
    options,
    oneTimeValues: oneTimeValues.filter(each => names.includes(each.name)),
  };
}
