import type { Command } from './command';
import { commandVariables, RUN_COMMAND } from './command';
import { HAS_SURVIVORS, SAY, wholeScript } from './shell-text';

const REPORT = `
run_and_report() {
  trap : INT TERM
  say started "$(date +%s)"
  run_command
  say_likely_signal "$code"
  say end "$ending" "$code" 0
}

user_umask=$(umask)
exec 2>&1`;

const WITHOUT_TERMINAL = `
# Servers ignore a signal request for root, or pass it to one process only.
stop_when_asked() {
  read -r _ && kill -0 "-$$" || return
  trap '' TERM
  kill -TERM 0
  sleep "$grace_seconds"
  kill -KILL 0
}

greet
trap : TERM
{ stop_when_asked <&4 >/dev/null 2>&1 & } 4<&0
printf '%s\\n' "$text" | run_and_report 3<&0 </dev/null
! has_survivors $$ $$ || say survivors
exit`;

const IN_TERMINAL = `
# An answer must not come back as output, which is stored. Nobody is there to turn pages.
stty sane -echo echonl
export PAGER=cat GIT_PAGER=cat SYSTEMD_PAGER=cat
trap : TERM
trap 'kill -TERM 0; sleep 1' INT
{ printf '%s\\n' "$text" | run_and_report 3<&0 <&4 4<&-; } 4<&0
! has_survivors $$ $$ || say survivors`;

/** What `sh -s` is sent to run a command on the channel itself, writing nothing on the host. */
export function plainScript(marker: string, command: Command, graceSeconds: number): string {
  const variables = {
    ...commandVariables(command),
    marker,
    text: command.text,
    grace_seconds: graceSeconds,
  };
  return wholeScript(variables, SAY, HAS_SURVIVORS, RUN_COMMAND, REPORT, WITHOUT_TERMINAL);
}

/** The same for a channel with a terminal. `terminalLoader` reads it. */
export function terminalScript(marker: string, command: Command): string {
  const variables = { ...commandVariables(command), marker, text: command.text };
  return wholeScript(variables, SAY, HAS_SURVIVORS, RUN_COMMAND, REPORT, IN_TERMINAL);
}

/**
 * A terminal echoes and edits what it is sent, so this turns that off before it asks for the
 * script. It is one line in single quotes, which sh, csh and fish all read alike.
 */
export function terminalLoader(marker: string, scriptBytes: number): string {
  const steps = [
    'stty raw -echo -iexten',
    'echo',
    `echo ${marker} hello`,
    `eval "$(dd bs=1 count=${scriptBytes} 2>/dev/null)"`,
  ];
  return `exec sh -c '${steps.join(' && ')}'`;
}
