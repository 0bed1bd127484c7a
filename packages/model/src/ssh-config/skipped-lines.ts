import type { Block, Config } from './config';
import { isRead } from './config';
import { undecidableNames } from './match';

const MAX_SUBJECT_CHARACTERS = 200;
const INCLUDE_REASON = 'Other files are not read. If one holds hosts, or a proxy for these, paste '
  + 'its text in the place of this line.';
const APPLIED_MATCH_REASON = 'It is not a host. Its settings went to the hosts that it fits.';
const OTHER_OPTIONS_REASON = 'Not imported. No key file is read: choose a key on the phone.';

/** A host or a line that is not imported, and why. */
export interface Skipped {
  line: number;
  subject: string;
  reason: string;
}

export function skippedLines(config: Config): Skipped[] {
  const includes = config.lines
    .filter(line => line.keyword === 'include')
    .map(line => ({ line: line.number, subject: `Include ${line.rest}`, reason: INCLUDE_REASON }));
  return [...includes, ...config.general.flatMap(skippedMatch), ...otherOptions(config)]
    .map(each => ({ ...each, subject: each.subject.slice(0, MAX_SUBJECT_CHARACTERS) }));
}

function skippedMatch({ line, condition }: Block): Skipped[] {
  if (!line || condition.kind !== 'match') {
    return [];
  }
  const [undecidable] = undecidableNames(condition.criteria);
  const reason = undecidable === undefined
    ? APPLIED_MATCH_REASON
    : `Its settings are left out, since ${undecidable} depends on the computer that runs ssh.`;
  return [{ line: line.number, subject: `Match ${line.rest}`, reason }];
}

/** One entry for all of them, in which a misspelt option shows too. */
function otherOptions({ lines }: Config): Skipped[] {
  const unread = lines.filter(line => !isRead(line));
  const names = new Map(unread.map(line => [line.keyword, line.writtenKeyword]));
  const subject = [...names.values()].join(', ');
  return unread[0] ? [{ line: unread[0].number, subject, reason: OTHER_OPTIONS_REASON }] : [];
}
