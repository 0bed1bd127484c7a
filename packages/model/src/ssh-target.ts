import { split } from 'shlex';

export interface SshTarget {
  hostname: string;
  username?: string;
  /** As it was typed, so that a wrong one reaches the form's own check. */
  port?: string;
  /** What `-J`, ProxyJump or ProxyCommand says to go through. */
  proxy?: string;
}

type Setting = 'username' | 'port' | 'proxy';

/** Switches may be bundled before the one flag that takes a value, as in `-Ap2222`. */
const FLAG_WITH_VALUE = /^-[46ACGKMNTVXYafgknqstvxy]*([BDEFIJLO-SWbceilmopw])(.*)$/;
/** A lone backslash continues the command, though a one-line field has taken its line break. */
const SPACING = /(?:\s|(?<=\s)\\\s)+/g;
/** A password may hold a slash, but digits before a slash are a port. */
const URL_UP_TO_PASSWORD_END = /^(\w+:\/\/[^/:@[]*):(?!\d+\/).*@/;
const SETTING_OF_FLAG = new Map<string, Setting>([
  ['l', 'username'],
  ['p', 'port'],
  ['J', 'proxy'],
]);
const SETTING_OF_OPTION = new Map<string, Setting>([
  ['user', 'username'],
  ['port', 'port'],
  ['proxyjump', 'proxy'],
  ['proxycommand', 'proxy'],
]);

/** Reads `deploy@example.org:2222`, `deploy@[::1]:22` or the same after `ssh://`. */
export function parseDestination(text: string): SshTarget {
  const destination = text
    .replace(URL_UP_TO_PASSWORD_END, '$1@')
    .replace(/^(?:ssh|sftp):\/\/([^/]*)(?:\/.*)?$/i, '$1');
  const at = destination.lastIndexOf('@');
  const address = destination.slice(at + 1);
  const parts = /^\[(.+)\](?::(\d+))?$/.exec(address) ?? /^([^:]+):(\d+)$/.exec(address);
  // A URL may hold `user:password`. The password must not end up in a field that syncs.
  const username = at > 0 ? destination.slice(0, at).split(':')[0] : undefined;
  return { hostname: parts?.[1] ?? address, port: parts?.[2], username };
}

/** Reads a pasted destination or a whole `ssh` command. Anything else gives `undefined`. */
export function parseSshTarget(text: string): SshTarget | undefined {
  const line = text.trim().replace(SPACING, ' ').replace(/^[$#%] /, '');
  if (/^ssh /i.test(line)) {
    const words = splitWords(line);
    return words && parseArguments(words.slice(1));
  }
  return /^\S+$/.test(line) ? parseDestination(line) : undefined;
}

function splitWords(line: string): string[] | undefined {
  try {
    return split(line);
  } catch {
    // A quote that is not closed: this is not a command yet.
    return undefined;
  }
}

/** As in `ssh`, flags may follow the destination, and the first value of a setting wins. */
function parseArguments(words: string[]): SshTarget | undefined {
  const found: Partial<SshTarget> = {};
  const rest = [...words];
  for (let word = rest.shift(); word !== undefined; word = rest.shift()) {
    const flag = FLAG_WITH_VALUE.exec(word);
    if (flag) {
      const [setting, value] = settingOf(flag[1]!, flag[2] || rest.shift() || '');
      if (setting) {
        found[setting] ??= value;
      }
    } else if (!word.startsWith('-')) {
      if (found.hostname !== undefined) {
        // The remote command starts here.
        break;
      }
      const { hostname, username, port } = parseDestination(word);
      found.hostname = hostname;
      found.username ??= username;
      found.port ??= port;
    }
  }
  return found.hostname === undefined ? undefined : { ...found, hostname: found.hostname };
}

function settingOf(flag: string, value: string): [Setting | undefined, string] {
  if (flag !== 'o') {
    return [SETTING_OF_FLAG.get(flag), value];
  }
  const name = value.split(/[\s=]/)[0]!;
  return [SETTING_OF_OPTION.get(name.toLowerCase()), value.replace(/^\w+[\s=]+/, '')];
}
