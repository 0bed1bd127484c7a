import { Buffer } from 'buffer';

/** A script that carries its own standard input, spelled out for printf. Any bytes will do. */
export function withSpelledInput(script: string, input: Uint8Array = new Uint8Array()): string {
  const spelled = Buffer.from(input).toString('latin1').replaceAll(
    /^-|[%'\\]|[^\n\x20-\x7E]/g,
    character => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
  return `printf '${spelled}' 2> /dev/null | (\n${script}\n)`;
}
