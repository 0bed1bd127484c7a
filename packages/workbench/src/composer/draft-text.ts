import type { OneTimeValue } from '@shellhaul/model/one-time-value';
import type { DraftText } from '../assistant/parts';
import type { Drafts } from './drafts';
import { placeholderOf } from '@shellhaul/model/placeholders';
import { atom } from 'jotai/vanilla';

type Secret = Required<OneTimeValue>;

/** What the assistant is given of the draft: its text, and neither its hosts nor its values. */
export function draftTextOf(drafts: Drafts): DraftText {
  return {
    body: atom(get => get(drafts.current).body),
    conceal: atom((get) => {
      // The longest goes first, since one secret may hold another.
      const secrets = get(drafts.current).oneTimeValues.filter(isSecret).sort(longestFirst);
      return (text: string) => conceal(text, secrets);
    }),
    rewrite: body => drafts.rewrite(body),
  };
}

function isSecret(given: OneTimeValue): given is Secret {
  return given.isSecret && Boolean(given.value);
}

function longestFirst(left: Secret, right: Secret): number {
  return right.value.length - left.value.length;
}

function conceal(text: string, [secret, ...others]: Secret[]): string {
  if (!secret) {
    return text;
  }
  const between = text.split(secret.value).map(piece => conceal(piece, others));
  return between.join(placeholderOf(secret.name));
}
