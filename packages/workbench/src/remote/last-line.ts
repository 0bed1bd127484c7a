/** A command that fails gives its reason last. */
export function lastLine(output: Uint8Array): string {
  return new TextDecoder().decode(output).trim().split('\n').at(-1)!;
}
