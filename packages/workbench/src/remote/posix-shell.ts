/**
 * A command line that runs `script` in sh, whatever the login shell is, and leaves standard input
 * free for sudo. fish reads backslashes within single quotes, and csh reads `!` and newlines, so
 * those travel as octal escapes, which printf turns back.
 */
export function inPosixShell(script: string): string {
  const escaped = script.replace(/['\\!%\n]/g, (character) => {
    return `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`;
  });
  return `sh -c 'eval "$(printf "$1")"' sh '${escaped}'`;
}
