import type { Host } from '@shellhaul/model/records';
import type { FindVariable } from '@shellhaul/model/resolve';
import type { Draft } from './draft';
import { findVariables } from '@shellhaul/model/placeholders';
import { lengthProblem } from './draft';

export interface Value {
  text: string;
  from: 'once' | 'secret' | 'host' | 'global';
}

/** One of a draft's variables, over all of its hosts. */
export type DraftVariable = { name: string } & (
  /** `hosts` are those that lack it. There are none while no host is chosen. */
  | { state: 'missing'; hosts: Host[] }
  | { state: 'same'; value: Value }
  | { state: 'differs' }
);

export function valueFor(
  draft: Draft,
  findSaved: FindVariable,
  name: string,
  hostId?: string,
): Value | undefined {
  const once = draft.oneTimeValues.find(each => each.name === name);
  const saved = findSaved(name, hostId);
  if (once && (once.overridesSaved || !saved)) {
    const from = once.isSecret ? 'secret' : 'once';
    return once.value === undefined ? undefined : { text: once.value, from };
  }
  return saved && { text: saved.value, from: saved.scope };
}

export function draftVariables(
  draft: Draft,
  hosts: Host[],
  findSaved: FindVariable,
): DraftVariable[] {
  // A large file that was pasted by mistake can hold more than a screen can list.
  if (lengthProblem(draft.body) !== undefined) {
    return [];
  }
  return findVariables(draft.body, draft.options).map((name): DraftVariable => {
    const values = scopesOf(hosts).map(hostId => valueFor(draft, findSaved, name, hostId));
    const [first] = values;
    if (!first || values.includes(undefined)) {
      return { name, state: 'missing', hosts: hosts.filter((_, index) => !values[index]) };
    }
    const isSame = values.every(value => value?.text === first.text);
    return isSame ? { name, state: 'same', value: first } : { name, state: 'differs' };
  });
}

/** Whose values count: each host's, or the global ones while no host is chosen. */
export function scopesOf(hosts: Host[]): (string | undefined)[] {
  return hosts.length > 0 ? hosts.map(host => host.id) : [undefined];
}
