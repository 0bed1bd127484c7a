import type { Connections } from '../connections/connections';
import type { Destination } from '../connections/destination';
import type { KeyRecord } from './key-table';
import type { Keys } from './keys';
import { Failure } from '@shellhaul/model/failure';

const ALREADY_THERE_STATUS = 100;

/** "$1" is the key without its comment, and "$2" the whole line. */
const INSTALL_SCRIPT = `
set -e
umask 077
file="$HOME/.ssh/authorized_keys"
mkdir -p "$HOME/.ssh"
if [ -f "$file" ] && grep -v '^[[:space:]]*#' "$file" | grep -qF -- "$1"; then
  exit ${ALREADY_THERE_STATUS}
fi
# Without a final newline, the new key would become part of the last key's comment.
if [ -s "$file" ] && [ -n "$(tail -c 1 "$file")" ]; then
  echo >> "$file"
fi
printf '%s\\n' "$2" >> "$file"
# Under SELinux, sshd cannot read a file that has the wrong label.
if command -v restorecon > /dev/null; then
  restorecon "$HOME/.ssh" "$file" || true
fi
`;

/** The key as `authorized_keys` takes it, with its label as the comment. */
export function publicKeyLine(key: KeyRecord): string {
  return `${key.publicKey} ${key.label}`;
}

interface InstallParts {
  connections: Connections;
  keys: Keys;
}

export async function installKey(
  { connections, keys }: InstallParts,
  key: KeyRecord,
  destination: Destination,
): Promise<'added' | 'already-there'> {
  const connection = await connections.connect(destination);
  const args = [key.publicKey.split(' ')[1]!, publicKeyLine(key)];
  const { end, stderr } = await connection.captureScript(INSTALL_SCRIPT, { args });

  const status = end.kind === 'exit' ? end.code : undefined;
  if (status !== 0 && status !== ALREADY_THERE_STATUS) {
    const reason = new TextDecoder().decode(stderr).trim();
    throw new Failure('key-not-installed', `The key could not be added. The host said: ${reason}`);
  }
  await keys.noteInstalled(key.id, destination);
  connections.rejectedKeys.forget(destination.hostId);
  return status === 0 ? 'added' : 'already-there';
}
