import type { ConfigLine } from './lines';
import type { Criterion } from './match';
import { Failure } from '../failure';
import { countOf } from '../wording';
import { badLine, readLines, wordsOf } from './lines';
import { readCriteria } from './match';
import { isPlainName } from './patterns';

export const MAX_CONFIG_BYTES = 1_000_000;
const MAX_CONFIG_HOSTS = 5000;
/** Each host is tried against each of these. */
const MAX_CONFIG_PATTERNS = 1000;

/** The options that are read. Those that fill one slot compete for it, and the first wins. */
const SLOTS = {
  canonicaldomains: 'canonicalDomains',
  canonicalizehostname: 'canonicalize',
  canonicalizemaxdots: 'canonicalDots',
  hostname: 'hostname',
  include: 'include',
  port: 'port',
  preferredauthentications: 'methods',
  proxycommand: 'proxy',
  proxyjump: 'proxy',
  pubkeyauthentication: 'keyLogin',
  user: 'user',
} as const;

export type Slot = (typeof SLOTS)[keyof typeof SLOTS];

const ONE_WORD_SLOTS: Slot[] = ['hostname', 'port', 'user'];

export interface Setting {
  slot: Slot;
  value: string;
  line: ConfigLine;
}

/** A Host or Match line with the settings below it. */
export interface Block {
  /** Absent for the settings at the top of the file. */
  line?: ConfigLine;
  condition: { kind: 'host'; patterns: string[] } | { kind: 'match'; criteria: Criterion[] };
  settings: Setting[];
}

export interface Config {
  lines: ConfigLine[];
  /** Every name on a Host line that is not a pattern, in order, with the blocks that name it. */
  named: Map<string, Block[]>;
  /** The blocks that can apply to a host without naming it. */
  general: Block[];
}

export function readConfig(text: string): Config {
  requireAtMost(text.length, MAX_CONFIG_BYTES, 'character');
  const lines = readLines(text);
  const blocks = groupIntoBlocks(lines);

  const named = new Map<string, Block[]>();
  for (const block of blocks) {
    for (const name of new Set(namesOf(block))) {
      const namingIt = named.get(name) ?? [];
      namingIt.push(block);
      named.set(name, namingIt);
    }
  }
  const general = blocks.filter(({ condition }) =>
    condition.kind === 'match' || !condition.patterns.every(isPlainName));

  requireAtMost(named.size, MAX_CONFIG_HOSTS, 'host');
  requireAtMost(general.flatMap(patternsOf).length - 1, MAX_CONFIG_PATTERNS, 'pattern');
  return { lines, named, general };
}

export function isRead({ keyword }: ConfigLine): boolean {
  return keyword === 'host' || keyword === 'match' || Object.hasOwn(SLOTS, keyword);
}

function groupIntoBlocks(lines: ConfigLine[]): Block[] {
  const blocks: Block[] = [{ condition: { kind: 'host', patterns: ['*'] }, settings: [] }];
  for (const line of lines.filter(isRead)) {
    if (line.keyword === 'host') {
      blocks.push({ line, condition: { kind: 'host', patterns: wordsOf(line) }, settings: [] });
    } else if (line.keyword === 'match') {
      const criteria = readCriteria(wordsOf(line));
      blocks.push({ line, condition: { kind: 'match', criteria }, settings: [] });
    } else {
      blocks.at(-1)!.settings.push(readSetting(line));
    }
  }
  return blocks;
}

function readSetting(line: ConfigLine): Setting {
  const slot = SLOTS[line.keyword as keyof typeof SLOTS];
  const words = wordsOf(line);
  if (words.length > 1 && ONE_WORD_SLOTS.includes(slot)) {
    throw badLine(line.number, `gives ${line.writtenKeyword} more than one value`);
  }
  return { slot, value: words.join(' '), line };
}

function namesOf({ condition }: Block): string[] {
  return condition.kind === 'host' ? condition.patterns.filter(isPlainName) : [];
}

function patternsOf({ condition }: Block): string[] {
  return condition.kind === 'host'
    ? condition.patterns
    : condition.criteria.flatMap(({ name, patterns }) => patterns.length > 0 ? patterns : name);
}

function requireAtMost(count: number, limit: number, noun: string): void {
  if (count > limit) {
    const message = `This config has more than ${countOf(limit, noun)}. Import it in parts.`;
    throw new Failure('too-large', message);
  }
}
