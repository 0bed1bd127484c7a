/** A command with everything that the host needs to run it. */
export interface Command {
  text: string;
  workingFolder: string | undefined;
  loginShell: boolean;
  timeoutSeconds: number;
}

export function commandVariables(command: Command): Record<string, string> {
  return {
    // The script starts from the home folder, so "." stands for "~".
    working_folder: (command.workingFolder ?? '~').replace(/^~(?=\/|$)/, '.'),
    login_flag: command.loginShell ? '-l' : '',
  };
}

/**
 * `run_command` gives the user's own shell the text that waits on descriptor 3, so that the text is
 * in no file and no process list. It sets `ending` and `code`.
 */
export const RUN_COMMAND = `
enter_working_folder() {
  cd 2>/dev/null || cd / || return
  CDPATH='' cd -- "$working_folder" || return
}

# csh closes the descriptors that it inherits, so it reads the text from a named pipe. It takes -l
# only as its sole argument.
run_in_csh() {
  relay=$(mktemp -d) && mkfifo "$relay/text" || return
  { rm -r "$relay" && cat <&3; } >"$relay/text" &
  login='if (-r /etc/csh.login) source /etc/csh.login; if (-r ~/.login) source ~/.login;'
  SHELLHAUL_TEXT=$relay/text "$SHELL" -c "\${login_flag:+$login} $1"
  status=$?
  if [ -e "$relay" ]; then
    kill $!
    rm -r "$relay"
  fi
  return "$status"
}

become_shell() {
  exec "\${SHELL:-sh}" \${login_flag:+"$login_flag"} -c "$1"
}

# A login script may change folder, so each shell goes back before it reads the text.
# shellcheck disable=SC2016
run_in_user_shell() {
  export SHELLHAUL_FOLDER="$PWD"
  case $SHELL in
    *csh) run_in_csh 'cd $SHELLHAUL_FOLDER:q && source $SHELLHAUL_TEXT:q' ;;
    */fish) become_shell 'cd $SHELLHAUL_FOLDER; and cat <&3 | read -z text; and eval $text' ;;
    *) become_shell 'cd "$SHELLHAUL_FOLDER" || exit; eval "$(cat <&3)" 3<&-' ;;
  esac
}

run_command() {
  if ! (enter_working_folder) 2>/dev/null; then
    ending=no-folder code=1
    return
  fi
  (umask "$user_umask" && enter_working_folder && run_in_user_shell)
  code=$?
  ending='exit'
  # Text that is still unread never ran, whatever the shell's exit code says.
  if read -r _ <&3; then
    ending=unread
  fi
}`;
