import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { onOpenSshAndDropbear } from '../../../../test/server-fixtures';
import { answering, digestOf, startRig } from '../../../../test/transfers/rig';

const SEED = 20270107;
/** For each direction on each of the two servers, which makes 100. */
const CUTS = 25;

const NEW = {
  'empty': randomBytes(0),
  'small': randomBytes(100),
  'replaced-small': randomBytes(3000),
  'large': randomBytes(300_000),
  'replaced-large': randomBytes(200_000),
};
const OLD = { 'replaced-small': randomBytes(5000), 'replaced-large': randomBytes(50) };

/**
 * Where to cut: so many bytes into the data, or so many into the short messages that go the other
 * way, which lands between any two steps of opening, closing and renaming.
 */
function cutPoints(data, messages) {
  const point = fc.oneof(
    fc.tuple(fc.noBias(fc.integer({ min: 1, max: 400_000 })), fc.constant(data)),
    fc.tuple(fc.noBias(fc.integer({ min: 1, max: 4000 })), fc.constant(messages)),
  );
  return fc.sample(point, { seed: SEED, numRuns: CUTS * 10 });
}

/** Each file is whole and new, or as it was before. Anything else is a hidden temporary file. */
async function expectNothingDamaged(target, folder) {
  for (const [name, bytes] of Object.entries(NEW)) {
    const path = `${folder}/${name}`;
    const found = await target.exists(path) ? digestOf(await target.readBytes(path)) : 'absent';
    expect([digestOf(bytes), name in OLD ? digestOf(OLD[name]) : 'absent'], path).toContain(found);
  }
}

async function expectAllArrived(target, folder) {
  expect(await target.list(folder)).toEqual(Object.keys(NEW).toSorted());
  for (const [name, bytes] of Object.entries(NEW)) {
    expect(digestOf(await target.readBytes(`${folder}/${name}`)), name).toBe(digestOf(bytes));
  }
}

/** Moves folder after folder, cutting every attempt, until the link has been cut `CUTS` times. */
async function moveThroughCuts(rig, { source, target, points, start }) {
  let cuts = 0;

  async function armNextCut() {
    await rig.relay.restore();
    await rig.workbench.connections.connect(rig.hostId);
    if (cuts < CUTS) {
      rig.relay.cutAfter(...points.shift());
    }
  }

  for (let round = 0; cuts < CUTS; round++) {
    const folder = `round-${round}`;
    for (const [home, files] of [[source, NEW], [target, OLD]]) {
      for (const [name, bytes] of Object.entries(files)) {
        await home.writeFile(`${folder}/${name}`, bytes);
      }
    }

    let transfer = await start(folder, () => armNextCut().then(answering('overwrite')));
    while (transfer.state !== 'done') {
      expect(transfer.failure).toContain('The connection was lost');
      await expectNothingDamaged(target, folder);
      cuts += 1;
      if (cuts % 3 === 0) {
        await rig.restartApp();
      }
      await armNextCut();
      transfer = await rig.retry(transfer.id);
    }
    await rig.relay.restore();
    await expectAllArrived(target, folder);
  }
}

onOpenSshAndDropbear('a link that is cut at seeded points', (server) => {
  it('damages and loses no uploaded file', { timeout: 180_000 }, async () => {
    const rig = await startRig(server);

    await moveThroughCuts(rig, {
      source: rig.phone,
      target: rig.host,
      points: cutPoints('up', 'down'),
      start: (folder, ask) => rig.uploadFolder(folder, ask),
    });
  });

  it('damages and loses no downloaded file', { timeout: 180_000 }, async () => {
    const rig = await startRig(server);

    await moveThroughCuts(rig, {
      source: rig.host,
      target: rig.downloads,
      points: cutPoints('down', 'up'),
      start: (folder, ask) => rig.download([folder], ask),
    });
  });
});
