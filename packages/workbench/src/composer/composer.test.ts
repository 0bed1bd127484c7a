import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { compose } from '../../../../test/composer';
import { untilRun } from '../../../../test/runner';
import { openSshForSuite, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { readRunTexts } from '../runner/run-table';

const PATIENT = { timeout: 20_000 };

async function runToEnd(phone, review = phone.review()) {
  const { runId } = await phone.composer.run(review);
  return untilRun(phone, runId, run => run.ending);
}

describeWith(['openssh'], 'what a host gets', () => {
  const server = openSshForSuite();

  it('is the reviewed text, though its variable changed before the tap', async () => {
    const phone = await compose({ body: 'echo {{WORD}} > word' }, { server });
    await phone.composer.values.save('WORD', 'reviewed', 'all');
    const review = phone.review();
    await phone.composer.values.save('WORD', 'synced', 'all');

    await runToEnd(phone, review);

    expect(await server.readFile('word')).toBe('reviewed\n');
  });

  it('is nothing, if the host points elsewhere since review', async () => {
    const { composer, hostIds, library, review } = await compose({ body: 'true' }, { server });
    const reviewed = review();
    const host = library.get('host', hostIds[0]);
    await library.save('host', { ...host.data, username: 'someone-else' }, host);

    await expect(composer.run(reviewed)).rejects.toMatchObject({ kind: 'host-changed' });
    await expect(composer.send(reviewed)).rejects.toMatchObject({ kind: 'host-changed' });
  });

  it('is one command, when Run and Send are both tapped', async () => {
    const { composer, review } = await compose({ body: 'true' }, { server });
    const reviewed = review();

    const [first, second] = await Promise.allSettled([
      composer.run(reviewed),
      composer.send(reviewed),
    ]);

    expect([first.status, second.reason.kind]).toEqual(['fulfilled', 'already-sent']);
  });

  it('has each inserted path as one word, whatever its name', async () => {
    const paths = ['/a b/it\'s', '/$(id) `id` *', '/{{N}} {{\\N}}', '/back\\slash!'];
    const phone = await compose({ body: '>paths printf "%s\\n"' }, { server });

    await phone.composer.composeWithPaths(phone.hostIds[0], paths);
    await runToEnd(phone);

    expect(await server.readFile('paths')).toBe(`${paths.join('\n')}\n`);
  });

  it('has several lines whole in the terminal, tabs and all', async () => {
    const body = 'cat > lines <<\'END\'\n\tone\n{{.Names}}\nEND';
    const { composer, review } = await compose({ body }, { server });

    await composer.send(review());

    await expect.poll(() => server.readFile('lines'), PATIENT).toBe('\tone\n{{.Names}}\n');
  });

  it('has a secret value, which neither history nor the database keeps', async () => {
    const phone = await compose({ body: 'echo {{TOKEN}} > token' }, { server });
    phone.composer.values.giveOnce('TOKEN', 'hunter2', { isSecret: true });

    await runToEnd(phone);

    const stored = readdirSync(phone.device.folder)
      .filter(name => name.startsWith('shellhaul.db'))
      .map(name => readFileSync(join(phone.device.folder, name), 'latin1'))
      .join('');
    const unsealed = JSON.stringify([...await readRunTexts(phone)]);
    expect(await server.readFile('token')).toBe('hunter2\n');
    expect(unsealed).toContain('echo {{TOKEN}} > token');
    expect(stored + unsealed).not.toContain('hunter2');
  });

  it('has the same one-time value on "Run again", and not the saved one', async () => {
    const phone = await compose({ body: 'true {{VERSION}}' }, { server });
    await phone.composer.values.save('VERSION', '1.0', 'all');
    phone.composer.values.giveOnce('VERSION', '2.0');
    const run = await runToEnd(phone);

    await phone.composer.reviewAgain(run.source, [run.hostId], 'together');

    expect(phone.review().targets[0].text).toBe('true 2.0');
  });

  it('needs its secret anew on "Run again", though a value of that name is saved', async () => {
    const phone = await compose({ body: 'true {{A}}' }, { server });
    await phone.composer.values.save('A', 'saved', 'all');
    phone.composer.values.giveOnce('A', 'hunter2', { isSecret: true });
    const run = await runToEnd(phone);

    await phone.composer.reviewAgain(run.source, [run.hostId], 'together');

    expect(phone.review().problem).toBe('Give A a value first.');
  });

  it('can be sent again after the connection was refused', async () => {
    const relay = await relayForTest(server);
    const { composer, review } = await compose({ body: 'echo sent > retried' }, { server: relay });
    relay.refuse();
    await expect(composer.send(review())).rejects.toThrow('web-1');

    await relay.restore();
    await composer.send(review());

    await expect.poll(() => server.readFile('retried'), PATIENT).toBe('sent\n');
  });
});
