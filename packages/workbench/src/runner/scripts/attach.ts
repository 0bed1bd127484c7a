import type { RunTiming } from '../run-limits';
import type { Command } from './command';
import { TAIL_BYTES } from '../run-limits';
import { FOLLOW } from './follower';
import { RECORDER_SCRIPT } from './recorder';
import { HAS_SURVIVORS, OUTCOME_FILE, SAY, wholeScript } from './shell-text';
import { supervisorScript } from './supervisor';

/** The most that one run puts on the link, however much it prints. */
const FOLLOW_BYTES_PER_SECOND = 128 * 1024;

const START_IN_NEW_FOLDER = `
# A plain & would have INT and QUIT ignored for good. The second setsid, finding that it leads a
# group, forks by itself. macOS and the BSDs have none, but their job control needs no terminal.
detach() {
  if command -v setsid; then
    setsid setsid sh "$@"
  else
    sh -c 'set -m; sh "$@" &' sh "$@"
  fi
} </dev/null >/dev/null

fill_new_folder() {
  printf %s "$recorder" >recorder && printf %s "$supervisor" >supervisor || return
  now=$(date +%s) && echo "$now" >alive && true >"started.$now" && mkfifo output || return
  detach "$PWD/recorder"
  printf '%s\\n' "$text" | detach "$PWD/supervisor" "$user_umask" "$now" 3<&0
  # From here on only the supervisor can say whether the command ran.
  return 0
}

user_umask=$(umask)`;

const CLOSE_NEW_FOLDER = `
# The folder now shuts out a start that is still stalled on a dead link.
fill_new_folder() {
  note_outcome no-record 0
}`;

const ATTACH = `
# mkdir is the lock: however often a start is sent, only one fills the folder.
enter_folder() {
  if mkdir -p "$runs" && mkdir "$runs/$run_id"; then
    cd "$runs/$run_id" && fill_new_folder
  else
    cd "$runs/$run_id" || return
  fi
}

# The empty folder stays for a week, as the lock against a start that arrives late.
clean_up() {
  rm -f "$runs/$run_id"/*
  find "$runs"/*-*-*-*-* -prune -type d -mtime +6 -exec rm -rf {} +
}

# Requests share the run's channel, because the server may have no other to spare.
serve_requests() {
  while read -r request; do
    case $request in
      pong) rm -f "unanswered.$$" ;;
      cancel) true >cancel ;;
      clean-up) clean_up ;;
    esac
  done
}

exec 2>/dev/null
umask 077
runs=\${XDG_STATE_HOME:-$HOME/.local/state}/shellhaul/runs
greet
if ! enter_folder; then
  say end unsupervised 0 0
  exit
fi
set -- started.*
[ ! -e "$1" ] || say started "\${1#started.}"
follow &
serve_requests`;

export interface Attachment {
  runId: string;
  /** How much of the output the phone has already. */
  offset: number;
  /** Starts the run, unless the host has heard of it before. Without it nothing can start. */
  command?: Command;
  timing: RunTiming;
}

/** What `sh -s` is sent on a supervised run's channel. */
export function attachScript(marker: string, attachment: Attachment): string {
  const { runId, offset, command, timing } = attachment;
  const variables = {
    marker,
    run_id: runId,
    offset,
    tail_bytes: TAIL_BYTES,
    bytes_per_second: FOLLOW_BYTES_PER_SECOND,
    grace_seconds: timing.graceSeconds,
    lost_after_seconds: timing.lostAfterSeconds,
    ...command && {
      text: command.text,
      recorder: RECORDER_SCRIPT,
      supervisor: supervisorScript(command, timing.graceSeconds),
    },
  };
  const newFolder = command ? START_IN_NEW_FOLDER : CLOSE_NEW_FOLDER;
  return wholeScript(variables, SAY, OUTCOME_FILE, HAS_SURVIVORS, FOLLOW, newFolder, ATTACH);
}
