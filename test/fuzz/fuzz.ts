import { isFailure } from '@shellhaul/model/failure';
import fc from 'fast-check';

const SEED = 22;
const RUNS = 200;

/** Checks the same inputs in every run, so that a failure can be repeated. */
export function forAll<Input>(inputs: fc.Arbitrary<Input>, check: (input: Input) => void): void {
  fc.assert(fc.property(inputs, check), { seed: SEED, numRuns: RUNS });
}

/** Text made of the pieces that mean something to a parser, in any order. */
export function textFrom(...pieces: string[]): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...pieces), maxLength: 30, size: 'max' });
}

/** What `read` gives, or "refused" if it fails with a sentence for the user. */
export function resultOrRefused<Result>(read: () => Result): Result | 'refused' {
  try {
    return read();
  } catch (error) {
    if (isFailure(error)) {
      return 'refused';
    }
    throw error;
  }
}

/** `text` with one short stretch taken out, or replaced by one of `insertions`. */
export function damagedCopies(text: string, insertions: string[]): fc.Arbitrary<string> {
  const place = fc.noBias(fc.nat(text.length));
  return fc.tuple(place, fc.nat(4), fc.constantFrom('', ...insertions))
    .map(([at, length, inserted]) => text.slice(0, at) + inserted + text.slice(at + length));
}
