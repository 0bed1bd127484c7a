import type { CommandResult, HostConnection } from '../connections/host-connection';
import { Failure } from '@shellhaul/model/failure';
import { quote } from 'shlex';
import { showName } from '../files/remote-name';
import { lastLine } from './last-line';
import { diskFull, notFound, permissionDenied, tellsOfFullDisk } from './path-failures';

/**
 * The target is never emptied first. It grows to its new size before any old byte is touched, so a
 * full disk shows while the old content can still be had back by cutting the file to its old size.
 */
const COPY_OVER = `
trap '' HUP PIPE
export LC_ALL=C
size_of() { size=$(wc -c < "$1") && echo $size; }
cut_to() { dd if=/dev/null of="$target" bs=1 seek="$1" 2> /dev/null; }

[ -f "$source" ] || exit 1
echo shellhaul:started
[ -f "$target" ] || { echo 'No such file' >&2; exit 1; }
old=$(size_of "$target") && new=$(size_of "$source") && true >> "$target" || exit 1
if [ "$new" -gt "$old" ]; then
  tail -c "+$((old + 1))" < "$source" >> "$target" || { cut_to "$old"; exit 1; }
fi
echo shellhaul:writing
cat < "$source" 1<> "$target" && cut_to "$new" || exit 1
rm -f -- "$source"
echo shellhaul:copied
`;

/**
 * Copies a temporary file over the target and then removes it. That keeps the inode, and with it
 * ACLs, hard links and bind mounts. It is one command on the host, so a dropped link cannot cut it.
 */
export async function replaceByCopy(
  connection: HostConnection,
  temporary: string,
  target: string,
): Promise<void> {
  const result = await connection.captureScript(copyOverScript(temporary, target));
  checkCopyOver(result, temporary, target);
}

/** A subshell, so that it can be a step of a longer script. */
export function copyOverScript(temporary: string, target: string): string {
  return `(source=${quote(temporary)} target=${quote(target)}${COPY_OVER})`;
}

/**
 * Throws unless the copy finished. `no-shell` means that it never began, as on an SFTP-only
 * account. After `copy-interrupted`, keep the temporary file: it is the only whole copy. After any
 * other failure the target is as it was.
 */
export function checkCopyOver(result: CommandResult, temporary: string, target: string): void {
  const stdout = new TextDecoder().decode(result.stdout);
  const reason = lastLine(result.stderr);

  if (stdout.includes('shellhaul:copied\n')) {
    return;
  }
  if (stdout.includes('shellhaul:writing\n')) {
    const message = `Writing ${showName(target)} stopped part-way (${reason || 'no reason given'}).`
      + ` The whole new content is on the host, in ${showName(temporary)}.`;
    throw new Failure('copy-interrupted', message);
  }
  if (!stdout.includes('shellhaul:started\n')) {
    throw new Failure('no-shell', 'This account can move files, but cannot run commands on them.');
  }
  throw explainRefusal(reason, target);
}

function explainRefusal(reason: string, target: string): Failure {
  if (tellsOfFullDisk(reason)) {
    return diskFull();
  }
  if (/Permission denied|not permitted/.test(reason)) {
    return permissionDenied('write to', target);
  }
  if (reason.includes('No such file')) {
    return notFound(target);
  }
  const message = `${showName(target)} was left as it is. The host said: ${reason}`;
  return new Failure('copy-refused', message);
}
