import type { CaptureOptions, HostConnection, ScriptArguments, WaitOptions } from '../connections/host-connection';
import { isFailure } from '@shellhaul/model/failure';

const MAX_LINE_BYTES = 200;
/** In UTF-8, or as `sha256sum` escapes it. */
const MAX_BYTES_PER_CHARACTER = 3;

/** A shell function that prints its input's SHA-256: on Linux, the BSDs, macOS or with OpenSSL. */
export const HASH_INPUT = `
hash_input() {
  if command -v sha256sum > /dev/null; then sha256sum
  elif command -v sha256 > /dev/null; then sha256
  elif command -v shasum > /dev/null; then shasum -a 256
  else openssl dgst -sha256 -r
  fi
}
`;

/** Takes pairs of a path and a length, and prints one line for each. */
const HASH_FILES = `${HASH_INPUT}
hash_file() {
  [ -f "$1" ] && [ -r "$1" ] || return
  if [ "$2" = all ]; then hash_input < "$1"
  else head -c "$2" < "$1" | hash_input
  fi
}
while [ "$#" -gt 0 ]; do
  printf '%s\\n' "$(hash_file "$1" "$2" 2> /dev/null)"
  shift 2
done
`;

/** A named pipe among them would keep it waiting. */
const HASH_TOGETHER = `
for path do [ -f "$path" ] || exit; done
sha256sum -- "$@" 2> /dev/null
`;

export interface HashRequest {
  path: string;
  /** Hash only this many bytes from the start. */
  length?: number;
}

/**
 * Has the host compute each file's SHA-256, in hex. `undefined` stands where it cannot: the file is
 * gone or unreadable, the host has no such tool, or the account may not run commands.
 */
export async function sha256OnHost(
  connection: HostConnection,
  files: HashRequest[],
  wait: WaitOptions = {},
): Promise<(string | undefined)[]> {
  const args = files.flatMap(({ path, length }) => [path, String(length ?? 'all')]);
  const maxBytes = (files.length + 1) * MAX_LINE_BYTES;
  const lines = await linesOf(connection, HASH_FILES, { ...wait, args, maxBytes });
  return files.map((_file, index) => /^[0-9a-f]{64}/.exec(lines[index] ?? '')?.[0]);
}

/**
 * Whole files' SHA-256 by path, from one process where `sha256OnHost` starts several for each file.
 * Any may be left out, such as one with an odd name, or all on a host with no `sha256sum`.
 */
export async function sha256Together(
  connection: HostConnection,
  paths: string[],
): Promise<Map<string, string>> {
  const args = paths.filter(path => !path.includes('\n'));
  const maxBytes = (args.length + 1) * MAX_LINE_BYTES
    + args.join('').length * MAX_BYTES_PER_CHARACTER;
  const lines = args.length > 0 ? await linesOf(connection, HASH_TOGETHER, { args, maxBytes }) : [];
  const found = lines.map(line => /^([0-9a-f]{64}) {2}(.+)$/s.exec(line));
  return new Map(found.flatMap(match => match ? [[match[2]!, match[1]!]] : []));
}

/** None where the account may not run commands. */
async function linesOf(
  connection: HostConnection,
  script: string,
  options: CaptureOptions & ScriptArguments,
): Promise<string[]> {
  try {
    const { stdout } = await connection.captureScript(script, options);
    return new TextDecoder().decode(stdout).split('\n');
  } catch (error) {
    if (!isFailure(error, 'no-shell')) {
      throw error;
    }
    return [];
  }
}
