import type { Command } from './command';
import { commandVariables, RUN_COMMAND } from './command';
import { OUTCOME_FILE, wholeScript } from './shell-text';

const SUPERVISE = `
# Only the supervisor's own group is ever signalled, so a reused pid can do no harm.
stop_group() {
  note_outcome "$1" 0
  kill -TERM 0
  sleep "$grace_seconds"
  kill -KILL 0
}

# Clean-up takes the outcome away, and this script's file with it.
keep_watch() {
  exec 3<&- 4>&-
  while [ -e supervisor ] && ! has_outcome; do
    now=$(date +%s)
    # Written in place: it is never seen empty, and needs no new disk space.
    echo "$now" 1<>alive
    if [ -e cancel ]; then
      stop_group cancelled
    elif [ $((now - started)) -gt "$timeout_seconds" ]; then
      stop_group timeout
    fi
    sleep 1
  done
}

user_umask=$1 started=$2
exec 4>output
if ! kill -0 "-$$"; then
  note_outcome unsupervised 0
  exit
fi
trap '' HUP TERM
keep_watch &
echo "$$ $!" >pids
# The command is in the foreground and inherits no ignored signal, just as in a terminal.
trap : HUP INT QUIT TERM
run_command >&4 2>&4 4>&-
note_outcome "$ending" "$code"`;

/**
 * Runs in the run's folder as the leader of a process group, and needs no phone. It is kept in a
 * file, so it does not hold the command's text: that arrives on descriptor 3.
 */
export function supervisorScript(command: Command, graceSeconds: number): string {
  const variables = {
    ...commandVariables(command),
    timeout_seconds: command.timeoutSeconds,
    grace_seconds: graceSeconds,
  };
  return wholeScript(variables, OUTCOME_FILE, RUN_COMMAND, SUPERVISE);
}
