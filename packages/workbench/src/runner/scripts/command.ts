import { yesOrNo } from './shell-text';

/** A command with everything that the host needs to run it. */
export interface Command {
  text: string;
  holdsSecret: boolean;
  workingFolder: string | undefined;
  loginShell: boolean;
  timeoutSeconds: number;
}

export function commandVariables(command: Command): Record<string, string> {
  return {
    // The script starts from the home folder, so "." stands for "~".
    working_folder: (command.workingFolder ?? '~').replace(/^~(?=\/|$)/, '.'),
    login_flag: command.loginShell ? '-l' : '',
    holds_secret: yesOrNo(command.holdsSecret),
  };
}

/**
 * `run_command` gives the user's own shell the text that waits on descriptor 3, so that the text is
 * in no file and no process list. It sets `ending` and `code`.
 */
export const RUN_COMMAND = `
enter_working_folder() {
  cd 2>/dev/null || cd / || return
  CDPATH='' cd -- "$working_folder"
}

# csh closes the descriptors that it inherits, and takes -l only as its sole argument.
become_csh() {
  if [ "$holds_secret" = yes ]; then
    echo 'csh would show the secret value in the process list, so nothing was run.' >&2
    exit 1
  fi
  login='if (-r /etc/csh.login) source /etc/csh.login; if (-r ~/.login) source ~/.login;'
  exec "$SHELL" -c "\${login_flag:+$login} cd \\$SHELLHAUL_FOLDER:q
$(cat <&3)"
}

# A login script may change folder, so each shell goes back before it reads the command.
# shellcheck disable=SC2016
become_user_shell() {
  export SHELLHAUL_FOLDER="$PWD"
  case $SHELL in
    *csh) become_csh ;;
    */fish) reader='cd $SHELLHAUL_FOLDER; and read -lz text <&3; and eval $text' ;;
    *) reader='cd "$SHELLHAUL_FOLDER" || exit; eval "$(cat <&3)" 3<&-' ;;
  esac
  exec "\${SHELL:-sh}" \${login_flag:+"$login_flag"} -c "$reader"
}

run_command() {
  if ! (enter_working_folder) 2>/dev/null; then
    ending=no-folder code=1
    return
  fi
  (umask "$user_umask" && enter_working_folder && become_user_shell)
  code=$?
  ending='exit'
  # Text that is still unread never ran, whatever the shell's exit code says.
  if read -r _ <&3; then
    ending=unread
  fi
}`;
