import { Failure } from '@shellhaul/model/failure';

/** For a deletion that the user confirms by typing the name of what goes. */
export function requireTyped(name: string, typed: string): void {
  if (typed.trim().toLowerCase() !== name.toLowerCase()) {
    throw new Failure('not-confirmed', `Type ${name} to go on`);
  }
}
