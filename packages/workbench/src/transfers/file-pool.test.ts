import { expect, it } from 'vitest';
import { runPool } from './file-pool';

/** Gives each try that was made, with how many were in progress when it began. */
async function triesOf(count, outcomeOf) {
  const entries = Array.from({ length: count }, (_, position) => ({ position, size: 1 }));
  const tries = [];
  let crowd = 0;
  await runPool(entries, async (position, mayTryAgain) => {
    crowd += 1;
    tries.push({ position, mayTryAgain, crowd });
    await new Promise(setImmediate);
    crowd -= 1;
    return mayTryAgain ? outcomeOf(position) : 'settled';
  });
  return tries;
}

it('gives a file its last try alone', async () => {
  const tries = await triesOf(3, () => 'crowded');

  expect(tries.filter(each => !each.mayTryAgain).map(each => each.crowd)).toEqual([1, 1, 1]);
});

it('comes back to full speed after files that failed for a reason of their own', async () => {
  const tries = await triesOf(1000, position => position < 300 ? 'crowded' : 'settled');

  expect(tries.find(each => each.position === 999).crowd).toBe(128);
});
