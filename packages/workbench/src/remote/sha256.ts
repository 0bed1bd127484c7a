import type { HostConnection, WaitOptions } from '../connections/host-connection';
import { isFailure } from '@shellhaul/model/failure';

const MAX_LINE_BYTES = 200;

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
  let lines: string[] = [];
  try {
    const { stdout } = await connection.captureScript(HASH_FILES, { ...wait, args, maxBytes });
    lines = new TextDecoder().decode(stdout).split('\n');
  } catch (error) {
    if (!isFailure(error, 'no-shell', 'request-refused')) {
      throw error;
    }
  }
  return files.map((_file, index) => /^[0-9a-f]{64}/.exec(lines[index] ?? '')?.[0]);
}
