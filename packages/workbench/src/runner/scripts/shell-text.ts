import { quote } from 'shlex';

/**
 * Joins variables and code into one compound command. A shell reads all of that before it runs any
 * of it, so a script that a dropped link cuts short runs nothing.
 */
export function wholeScript(variables: Record<string, string | number>, ...code: string[]): string {
  const assignments = Object.entries(variables)
    .map(([name, value]) => `${name}=${quote(String(value))}`);
  // A value may itself be a script, whose dollar signs are meant to stay unexpanded.
  return ['{', '# shellcheck disable=SC2016', assignments.join(' '), ...code, '}', ''].join('\n');
}

/** How a script speaks to the phone. `MessageReader` is the other end. */
export const SAY = `
say() {
  echo "$marker $*"
}

# The empty line ends whatever a login script left unfinished.
greet() {
  echo
  say hello
}

# A shell adds 128 to the number of a signal. Those numbers differ between systems.
say_likely_signal() {
  if [ "$1" -gt 128 ] && [ "$1" -lt 160 ]; then
    say signal "$(kill -l "$1")"
  fi
}`;

/** Facts are kept in the names of empty files, which appear whole and fit on a full disk. */
export const OUTCOME_FILE = `
has_outcome() {
  set -- outcome.*
  [ -e "$1" ]
}

note_outcome() {
  has_outcome || true >"outcome.$1.$2.$(date +%s)"
}`;

export const HAS_SURVIVORS = `
# Whether group $1 holds more than our own process $2 and its children.
has_survivors() {
  ps -A -o pgid= -o pid= -o ppid= -o stat= 2>/dev/null | awk -v group="$1" -v own="$2" '
    $1 == group && $2 != own && $3 != own && $4 !~ /Z/ { found = 1 }
    END { exit !found }' 2>/dev/null
}`;
