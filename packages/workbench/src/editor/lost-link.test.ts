import type { EditorPhone } from '../../../../test/editor-phone';
import type { TestServer } from '../../../../test/servers/test-server';
import type { SaveOptions } from './text-document';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openText, typeOver } from '../../../../test/editor';
import { phoneOn } from '../../../../test/editor-phone';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { startOpenSsh } from '../../../../test/servers/openssh';

/** The host's last words, its exit status and the channel's close are longer than this. */
const LAST_PACKETS_BYTES = 150;
const SEED = 3;
const CUTS_PER_HOST = 25;
const CUTS_TIMEOUT_MS = 240_000;

describeWith(['openssh'], 'a read that is cut short', () => {
  it('gives no page to edit', async () => {
    const { host, relay, open } = await phoneOn(startOpenSsh());
    await host.writeFile('page', 'x'.repeat(1_000_000));

    relay.cutAfter(500_000, 'down');

    expect((await open('page')).get().kind).toBe('failed');
  });
});

describeWith(['openssh'], 'a save whose answer was lost', () => {
  /** The host has "new", but the phone has not heard so. */
  async function afterLostAnswer() {
    const phone = await phoneOn(startOpenSsh());
    const { down } = await trafficOfSave(phone, 'old', 'new');
    await phone.host.writeFile('page', 'old');
    const document = await phone.edited('page');
    phone.relay.cutAfter(down - LAST_PACKETS_BYTES, 'down');

    expect(await document.save()).toEqual({ kind: 'unanswered' });
    await expect.poll(() => phone.host.list()).toEqual(['page']);
    expect(await phone.host.readFile('page')).toBe('new');
    return { ...phone, document };
  }

  it('counts as saved at the next try', async () => {
    const { document } = await afterLostAnswer();

    expect(await document.retry()).toEqual({ kind: 'saved' });
  });

  it('can be undone after the next try', async () => {
    const { host, document } = await afterLostAnswer();
    await document.retry();

    await document.undoSave();

    expect(await host.readFile('page')).toBe('old');
  });

  it('is no conflict for later edits, after a restart too', async () => {
    const { host, hostId, device } = await afterLostAnswer();
    const document = await openText(await device.launch(), hostId, host.path('page'));
    typeOver(document, 'new', 'newer');

    expect(await document.save()).toEqual({ kind: 'saved' });
    expect(await host.readFile('page')).toBe('newer');
  });

  it('leaves the text unsaved even when it is edited back', async () => {
    const { workbench, document } = await afterLostAnswer();

    typeOver(document, 'new', 'old');

    expect(workbench.store.get(document.isDirty)).toBe(true);
  });
});

describeWith(['openssh', 'dropbear', 'accounts'], 'a link cut at 100 points of saves', () => {
  // Most of the time goes to waiting for logins, so the hosts are cut side by side.
  it('leaves each file whole, and each save can be finished', async () => {
    const cutCounts = await Promise.all([
      cutSaves('OpenSSH', startOpenSsh()),
      cutSaves('Dropbear', startDropbear({ shell: 'busybox' })),
      cutSaves('SFTP only', startOpenSsh({ sftp: 'only' })),
      cutSaves('sudo', startOpenSsh({ sudo: 'without-password' }), { sudo: async () => null }),
    ]);

    expect(cutCounts).toEqual([CUTS_PER_HOST, CUTS_PER_HOST, CUTS_PER_HOST, CUTS_PER_HOST]);
  }, CUTS_TIMEOUT_MS);
});

/** Checks the file after each cut and after each retry. Resolves to how many saves were cut. */
async function cutSaves(name: string, starting: Promise<TestServer>, options: SaveOptions = {}) {
  const phone = await phoneOn(starting);
  const { host, relay, edited } = phone;
  const old = `start\nold${'o'.repeat(6000)}\nend\n`;
  const cuts = fc.sample(fc.record({
    direction: fc.constantFrom('up', 'down'),
    percent: fc.noBias(fc.integer({ min: 0, max: 99 })),
    insert: fc.constantFrom('n'.repeat(3000), 'n'.repeat(9000)),
  }), { seed: SEED + name.length, numRuns: 4 * CUTS_PER_HOST });
  const traffic = await trafficOfSave(phone, old, 'n'.repeat(9000), options);
  let cutCount = 0;

  for (const [index, { direction, percent, insert }] of cuts.entries()) {
    const page = `${index}/page`;
    await host.writeFile(page, old);
    const document = await edited(page, insert);
    typeOver(document, 'o'.repeat(6000), '');
    const wanted = document.get().content.text;

    relay.cutAfter(Math.floor(traffic[direction] * percent / 100), direction);
    const outcome = await document.save(options);
    await relay.restore();
    if (name !== 'SFTP only') {
      // The command on the host goes on without the phone, and clears up when it is done.
      await expect.poll(() => host.list(`${index}`), { message: name }).toEqual(['page']);
    }
    await expect.poll(() => host.readFile(page), { message: name }).toBeOneOf([old, wanted]);

    if (outcome.kind !== 'saved') {
      cutCount++;
      expect(await document.retry(), name).toEqual({ kind: 'saved' });
    }
    expect(await host.readFile(page), name).toBe(wanted);
    await expect.poll(() => host.list(`${index}`), { message: name }).toEqual(['page']);
    if (cutCount === CUTS_PER_HOST) {
      break;
    }
  }
  return cutCount;
}

/** How many bytes such a save moves when nothing goes wrong. */
async function trafficOfSave(
  { host, relay, edited }: EditorPhone,
  old: string,
  insert: string,
  options: SaveOptions = {},
) {
  await host.writeFile('test', old);
  const document = await edited('test', insert);
  const before = relay.traffic();
  await document.save(options);
  const after = relay.traffic();
  await host.remove('test');
  return { up: after.up - before.up, down: after.down - before.down };
}
