import type { Task } from './file-actions';
import type { Move } from './move-entry';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { lastLine } from '../remote/last-line';
import { diskFull, nameTaken, tellsOfFullDisk } from '../remote/path-failures';
import { temporaryPathIn } from '../remote/temporary-file';
import { showName } from './remote-name';
import { nameOf, parentOf } from './remote-path';

/**
 * mv itself would put a part of the copy under the final name, delete a file that it replaces
 * before it starts, and drop whatever is written to the original meanwhile.
 *
 * A line on standard input ends the copy. A lost link only ends that input.
 */
const MOVE = `
from=$1 from_folder=$2 to_folder=$3 name=$4 temporary=$5 may_replace=$6
trap '' HUP PIPE
export LC_ALL=C
mount_of() { df -P -- "$1" | sed -n '$s/.*% *//p'; }
state_of() { ls -lnAR -- "$1"; find "$1" -newer "$temporary/began"; }
is_free() { [ ! -e "$1" ] && [ ! -L "$1" ]; }
finish() {
  { chmod -R u+rwx "$temporary"; rm -rf -- "$temporary"; } 2> /dev/null
  echo "$1"
  exit
}
copy() {
  cp -a -- "$from" "$temporary/copy/$name" & copier=$!
  { read -r line && kill $copier; } <&3 > /dev/null 2>&1 & listener=$!
  wait $copier
  copied=$?
  kill $listener 2> /dev/null
  return $copied
}

[ "$(mount_of "$from_folder")" != "$(mount_of "$to_folder")" ] || finish same-disk
[ -w "$from_folder" ] || finish not-removable
mkdir -m 700 -- "$temporary" "$temporary/copy" && touch -- "$temporary/began" || finish refused
before=$(state_of "$from")
copy 3<&0 || finish not-copied
[ "$(state_of "$from")" = "$before" ] || finish changed
[ "$may_replace" = true ] || is_free "$to_folder/$name" || finish name-taken
mv -f -- "$temporary/copy/$name" "$to_folder/" || finish refused
rm -rf -- "$from" || finish original-stays
finish moved
`;

/**
 * Copies, checks and then removes the original, in one command that a lost link cannot cut short.
 * Resolves to false, with nothing done, if both are on one disk or the account has no shell.
 */
export async function moveBetweenDisks(
  { connection, signal, stopped }: Task,
  move: Move,
): Promise<boolean> {
  stopIfAborted(signal);
  const { from, to, mayReplace } = move;
  const folder = parentOf(to);
  const args = [from, parentOf(from), folder, nameOf(to), temporaryPathIn(folder), `${mayReplace}`];
  const laterInput = stopped.then(() => new TextEncoder().encode('stop\n'));
  try {
    const { stdout, stderr } = await connection.captureScript(MOVE, { args, laterInput });
    const outcome = lastLine(stdout);
    if (outcome === 'not-copied') {
      stopIfAborted(signal);
    }
    if (outcome !== 'moved' && outcome !== 'same-disk') {
      throw explain(outcome, lastLine(stderr), move);
    }
    return outcome === 'moved';
  } catch (error) {
    if (isFailure(error, 'no-shell')) {
      return false;
    }
    throw error;
  }
}

function explain(outcome: string, said: string, move: Move): Failure {
  const from = showName(move.from);
  const to = showName(move.to);
  switch (outcome) {
    case 'not-removable':
      return new Failure('permission-denied', `This account may not remove ${from}.`);
    case 'changed':
      return new Failure('changed', `${from} changed while it was copied, so it was not moved.`);
    case 'name-taken':
      return nameTaken(move.to);
    case 'original-stays':
      return new Failure(
        'original-stays',
        `${to} is a whole copy, but not all of ${from} could be removed. The host said: ${said}`,
      );
    default:
      return tellsOfFullDisk(said)
        ? diskFull()
        : new Failure('move-refused', `${from} was not moved. The host said: ${said}`);
  }
}
