import type { HostConnection } from '../connections/host-connection';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { quote } from 'shlex';
import { inPosixShell } from './posix-shell';

/** Dropbear refuses a command of more than 9,000 bytes. */
const MAX_COMMAND_BYTES = 8000;

/** Linux, then the BSDs, then macOS, then anything with OpenSSL. */
const PRELUDE = `
hash_input() {
  if command -v sha256sum > /dev/null; then sha256sum
  elif command -v sha256 > /dev/null; then sha256
  elif command -v shasum > /dev/null; then shasum -a 256
  else openssl dgst -sha256 -r
  fi
}
whole() { [ -f "$2" ] && [ -r "$2" ] && echo "shellhaul:$1:$(hash_input < "$2")"; }
start() { [ -f "$2" ] && [ -r "$2" ] && echo "shellhaul:$1:$(head -c "$3" < "$2" | hash_input)"; }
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
  signal?: AbortSignal,
): Promise<(string | undefined)[]> {
  const hashes = files.map((): string | undefined => undefined);
  try {
    for (const script of toScripts(files)) {
      const { stdout } = await connection.capture(inPosixShell(script), { signal });
      const text = new TextDecoder().decode(stdout);
      for (const [, index, hash] of text.matchAll(/shellhaul:(\d+):([0-9a-f]{64})/g)) {
        hashes[Number(index)] = hash;
      }
    }
  } catch (error) {
    if (!isSshFailure(error, 'request-refused')) {
      throw error;
    }
  }
  return hashes;
}

function toScripts(files: HashRequest[]): string[] {
  const batches: { script: string; bytes: number }[] = [];
  files.forEach(({ path, length }, index) => {
    const line = length === undefined
      ? `whole ${index} ${quote(path)}\n`
      : `start ${index} ${quote(path)} ${length}\n`;
    const bytes = commandBytes(line);
    let batch = batches.at(-1);
    if (!batch || batch.bytes + bytes > MAX_COMMAND_BYTES) {
      batch = { script: PRELUDE, bytes: commandBytes(PRELUDE) };
      batches.push(batch);
    }
    batch.script += line;
    batch.bytes += bytes;
  });
  return batches.map(batch => batch.script);
}

function commandBytes(script: string): number {
  return new TextEncoder().encode(inPosixShell(script)).length;
}
