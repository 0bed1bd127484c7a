import { fitsPatterns } from './patterns';

const WITHOUT_PATTERNS = ['all', 'canonical', 'final'];
/** The others, such as `exec` and `localnetwork`, ask about the computer that runs `ssh`. */
const DECIDABLE = [...WITHOUT_PATTERNS, 'host', 'originalhost', 'user'];

/** One condition of a Match line. */
export interface Criterion {
  name: string;
  isNegated: boolean;
  patterns: string[];
}

export type Verdict = 'yes' | 'no' | 'unknown';

/** What a Match line can ask about. A fact is absent if the config does not settle it. */
export interface Facts {
  originalHost: string;
  hostname?: string;
  user?: string;
  isFinalPass: boolean;
}

export function readCriteria(words: readonly string[]): Criterion[] {
  const rest = [...words];
  const criteria: Criterion[] = [];
  for (let word = rest.shift(); word !== undefined; word = rest.shift()) {
    const [written = '', attached] = word.split('=');
    const name = written.replace(/^!/, '').toLowerCase();
    const list = WITHOUT_PATTERNS.includes(name) ? undefined : attached ?? rest.shift();
    const patterns = (name === 'user' ? list : list?.toLowerCase())?.split(',') ?? [];
    criteria.push({ name, isNegated: written.startsWith('!'), patterns });
  }
  return criteria;
}

export function undecidableNames(criteria: readonly Criterion[]): string[] {
  return criteria.map(({ name }) => name).filter(name => !DECIDABLE.includes(name));
}

export function judge(criteria: readonly Criterion[], facts: Facts): Verdict {
  let verdict: Verdict = 'yes';
  for (const criterion of criteria) {
    const result = holds(criterion, facts);
    if (result === undefined) {
      verdict = 'unknown';
    } else if (result === criterion.isNegated) {
      return 'no';
    }
  }
  return verdict;
}

function holds({ name, patterns }: Criterion, facts: Facts): boolean | undefined {
  const fit = (text?: string): boolean | undefined => {
    return text === undefined ? undefined : fitsPatterns(text, patterns);
  };
  switch (name) {
    case 'all':
      return true;
    case 'canonical':
    case 'final':
      return facts.isFinalPass;
    case 'host':
      return fit(facts.hostname?.toLowerCase());
    case 'originalhost':
      return fit(facts.originalHost.toLowerCase());
    case 'user':
      return fit(facts.user);
    default:
      return undefined;
  }
}
