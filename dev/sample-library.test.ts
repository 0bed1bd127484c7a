import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../test/api/memory-server';
import { deleteHost, editHost, hostLabels, losingValues } from '../test/sync/hosts';
import { newPhone, syncInTurn } from '../test/sync/phones';
import { signIn, subscribe } from '../test/sync/sign-in';
import { addSamples } from './sample-library';

const LOGIN = {
  hostname: '127.0.0.1',
  port: 1,
  username: 'demo',
  password: 'demo-password',
  hostKey: { algorithm: 'ssh-ed25519', publicKey: 'ssh-ed25519 AAAA', fingerprint: 'SHA256:demo' },
};

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

async function syncedPreview(email, login = LOGIN) {
  const preview = await newPhone(server);
  await addSamples(preview, login);
  const [{ id: demoHostId }] = preview.store.get(preview.library.all('host'));
  await signIn(preview, server, email);
  await preview.sync.turnOn();
  await preview.sync.now();
  return { ...preview, demoHostId };
}

describe('a second preview on one account', () => {
  it('shares one demo host with the first, ready to tap and with no conflict', async () => {
    const email = await subscribe(server);
    await syncedPreview(email);

    const second = await syncedPreview(email);

    expect(hostLabels(second)).toEqual(['Demo host']);
    expect(losingValues(second)).toEqual([]);
    expect(second.store.get(second.connections.hostsNeedingCredentials)).toEqual([]);
  });

  it.each([
    ['an edit', (preview, id) => editHost(preview, id, { label: 'Mine' }), ['Mine']],
    ['a deletion', deleteHost, []],
  ])('does not undo %s on the first', async (_what, change, expected) => {
    const email = await subscribe(server);
    const first = await syncedPreview(email);
    await change(first, first.demoHostId);
    await first.sync.now();

    await syncInTurn(await syncedPreview(email), first);

    expect(hostLabels(first)).toEqual(expected);
  });

  it('leaves the first its own address for the demo host', async () => {
    const email = await subscribe(server);
    const first = await syncedPreview(email);

    await syncInTurn(await syncedPreview(email, { ...LOGIN, port: 2 }), first);

    expect(first.library.get('host', first.demoHostId).data.port).toBe(1);
  });
});
