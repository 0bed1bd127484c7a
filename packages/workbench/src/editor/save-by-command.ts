import type { CommandResult } from '../connections/host-connection';
import type { Account } from './account';
import type { Patch } from './patch';
import type { SaveRequest, SaveResult } from './save-request';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { quote } from 'shlex';
import { parentOf } from '../files/remote-path';
import { nameTaken } from '../remote/path-failures';
import { checkCopyOver, copyOverScript } from '../remote/place-by-copy';
import { HASH_INPUT } from '../remote/sha256';
import { temporaryPathIn } from '../remote/temporary-file';
import { findConflict } from './conflict';
import { patchBetween } from './patch';

/** For when the file's own folder is full or not writable. Commands start in the home folder. */
const SPARE_FOLDERS = ['/tmp', '.'];

/**
 * Puts the new content together in a temporary file, from the unchanged parts of the target and
 * what comes on standard input. Input that a lost link cut short fails the checks, and the
 * script clears up by itself. An empty digest matches any file.
 */
const STAGE = `
trap '' HUP PIPE
export LC_ALL=C
umask 077
${HASH_INPUT}
has_digest() { [ -z "$2" ] || hash_input < "$1" | grep -q "^$2"; }
give_up() { rm -f -- "$temporary" 2> /dev/null; echo "shellhaul:$1"; exit 1; }
assemble() {
  [ "$head" -eq 0 ] || head -c "$head" < "$target" || return
  set -- $gaps
  while [ $# -gt 0 ]; do
    # Only dd takes no more from a pipe than it is asked for. cat tells why a write failed.
    dd bs=1 count="$1" 2> /dev/null | cat || return
    head -c "$3" < "$target" | tail -c $(($3 - $2)) || return
    shift 3
  done
  cat || return
  [ "$tail" -eq 0 ] || tail -c "$tail" < "$target"
}

echo shellhaul:started
[ -z "$old_digest" ] || [ -f "$target" ] || give_up unconfirmed
(set -C && assemble > "$temporary") || give_up not-staged
[ $(wc -c < "$temporary") -eq "$size" ] || give_up unconfirmed
has_digest "$temporary" "$new_digest" || give_up unconfirmed
has_digest "$target" "$old_digest" || give_up unconfirmed
`;

/** The kernel takes a setting in one write. It would take each step of a copy for a value. */
const SET_VALUE = `
cat < "$temporary" > "$target" && rm -f -- "$temporary" && echo shellhaul:copied
`;

/** Unlike mv, ln refuses a name that has appeared meanwhile. */
const LINK_AS_NEW = `
[ ! -e "$target" ] && [ ! -L "$target" ] || give_up name-taken
chmod "$mode" "$temporary" && ln -- "$temporary" "$target" || give_up refused
rm -f -- "$temporary"
echo shellhaul:copied
`;

/** With the digests that the host checks before it trusts what it has put together. */
interface CheckedPatch extends Patch {
  oldDigest: string;
  newDigest: string;
}

/**
 * Saves with one command on the host, which checks for a conflict and then copies over the file.
 * Only the edited stretches cross the link.
 */
export async function replaceByCommand(
  account: Account,
  request: SaveRequest,
): Promise<SaveResult> {
  if (await copyOver(account, request, patchOf(request))) {
    return { kind: 'saved' };
  }
  const conflict = await findConflict(account, request);
  if (conflict) {
    return conflict;
  }
  // The file is unchanged, so this host has no tool for SHA-256. Reading it was the check.
  if (await copyOver(account, request, wholeFileOf(request))) {
    return { kind: 'saved' };
  }
  throw new Failure('incomplete', 'Only part of the text reached the host. Nothing was changed.');
}

export async function createByCommand(account: Account, request: SaveRequest): Promise<void> {
  const { id, path } = request;
  const temporary = temporaryPathIn(parentOf(path), id);
  const result = await stageThen(LINK_AS_NEW, account, request, wholeFileOf(request), temporary);
  if (said(result, 'name-taken')) {
    throw nameTaken(path);
  }
  checkCopyOver(result, temporary, path);
}

/** Resolves to false, with nothing written, when the host could not confirm the patch's digests. */
async function copyOver(
  account: Account,
  request: SaveRequest,
  patch: CheckedPatch,
  [folder, ...spareFolders]: string[] = [parentOf(request.path), ...SPARE_FOLDERS],
): Promise<boolean> {
  const temporary = temporaryPathIn(folder!, request.id);
  const place = request.base.isGenerated ? SET_VALUE : copyOverScript(temporary, request.path);
  const result = await stageThen(place, account, request, patch, temporary);
  if (said(result, 'unconfirmed')) {
    return false;
  }
  if (said(result, 'not-staged') && spareFolders.length > 0) {
    return copyOver(account, request, patch, spareFolders);
  }
  try {
    checkCopyOver(result, temporary, request.path);
    return true;
  } catch (error) {
    if (!isFailure(error, 'copy-interrupted')) {
      await Promise.allSettled([account.run(`rm -f -- ${quote(temporary)}`)]);
    }
    throw error;
  }
}

function stageThen(
  place: string,
  account: Account,
  { path, bytes, base }: SaveRequest,
  { head, tail, gaps, sent, oldDigest, newDigest }: CheckedPatch,
  temporary: string,
): Promise<CommandResult> {
  const settings = `
    target=${quote(path)} temporary=${quote(temporary)} mode=${base.mode.toString(8)}
    head=${head} tail=${tail} size=${bytes.length} old_digest=${oldDigest} new_digest=${newDigest}
    gaps='${gaps.map(({ sentBefore, start, end }) => `${sentBefore} ${start} ${end}`).join(' ')}'
  `;
  return account.run(settings + STAGE + place, { input: sent });
}

function patchOf({ bytes, digest, base }: SaveRequest): CheckedPatch {
  const reusable = base.isGenerated ? new Uint8Array() : base.bytes;
  return { ...patchBetween(reusable, bytes), oldDigest: base.digest, newDigest: digest };
}

function wholeFileOf({ bytes }: SaveRequest): CheckedPatch {
  return { head: 0, tail: 0, gaps: [], sent: bytes, oldDigest: '', newDigest: '' };
}

function said({ stdout }: CommandResult, word: string): boolean {
  return new TextDecoder().decode(stdout).includes(`shellhaul:${word}\n`);
}
