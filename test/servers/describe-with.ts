import type { Need } from './prerequisites';
import process from 'node:process';
import { describe, it } from 'vitest';
import { whatIsMissing } from './prerequisites';

/** A suite that is skipped, with the reason, on a machine that lacks a need. In CI it fails. */
export function describeWith(needs: Need[], title: string, suite: () => void): void {
  const reason = whatIsMissing(needs);
  if (reason === undefined) {
    describe(title, suite);
  } else if (process.env.CI === 'true') {
    it(title, () => {
      throw new Error(`This suite cannot run: ${reason}.`);
    });
  } else {
    console.warn(`Skipping "${title}": ${reason}.`);
    describe.skip(`${title} (${reason})`, suite);
  }
}
