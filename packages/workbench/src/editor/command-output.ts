import type { CommandResult } from '../connections/host-connection';
import { isSshFailure } from '@shellhaul/ssh/failure';

/** A forced command exits with 0 without running ours, so scripts report by printing a word. */
export function said({ stdout }: CommandResult, word: string): boolean {
  return new TextDecoder().decode(stdout).includes(`shellhaul:${word}\n`);
}

/** A server that refuses all commands reads as a command that said nothing. */
export async function unlessExecRefused(running: Promise<CommandResult>): Promise<CommandResult> {
  try {
    return await running;
  } catch (error) {
    if (isSshFailure(error, 'request-refused')) {
      return { end: { kind: 'closed' }, stdout: new Uint8Array(), stderr: new Uint8Array() };
    }
    throw error;
  }
}
