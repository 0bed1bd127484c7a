import { generateKeyPairSync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { startAiStandIn } from '../../dev/ai/stand-in';
import { startRealServer } from '../api/real-server';
import { addMember, newTeam } from '../api/teams';
import { addHost } from '../connect';
import { openText, typeOver } from '../editor';
import { untilRun } from '../runner';
import { commandData } from '../samples';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { forThisTest } from '../servers/for-this-test';
import { restart, syncingPhone } from './phones';

function textOfFiles(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();
}

async function importAndPublishKey(phone, teamId) {
  const lock = { cipher: 'aes-256-cbc', passphrase: 'mark-passphrase' };
  const pair = generateKeyPairSync('ed25519');
  const privateKey = pair.privateKey.export({ type: 'pkcs8', format: 'pem', ...lock });
  const key = await phone.keys.import({ privateKey, passphrase: lock.passphrase });
  await phone.publishedKeys.publish(key);
  await phone.publishedKeys.publish(key, teamId);
  return privateKey;
}

async function editWithSudo(phone, host, hostId) {
  await host.writeFile('app.conf', 'mark-replaced');
  const document = await openText(phone, hostId, host.path('app.conf'));
  typeOver(document, 'mark-replaced', 'mark-saved');
  await document.save({ sudo: async () => host.password });
  typeOver(document, 'mark-saved', 'mark-unsaved');
  await document.storeDraft();
}

async function runWithSecret(phone, hostId) {
  const { composer, store } = phone;
  await composer.composeFor(hostId);
  composer.drafts.edit({ body: 'printf mark-%s output; echo mark-command {{TOKEN}}' });
  composer.values.giveOnce('TOKEN', 'mark-secret-value', { isSecret: true });
  const { runId } = await composer.run(store.get(composer.review));
  await untilRun(phone, runId, run => run.state === 'succeeded');
  composer.drafts.edit({ body: 'mark-draft' });
}

async function askAssistant({ assistant, store }, standIn) {
  await assistant.setup.save({ ...standIn.endpoint, key: standIn.key });
  await assistant.ask(store.get(assistant.outgoing));
}

/** A team member's phone that has done all that handles a secret, and has synced and backed up. */
async function usedPhone() {
  const server = await forThisTest(startRealServer());
  const host = await openSshForTest({ sudo: 'with-password' });
  const standIn = await forThisTest(startAiStandIn());
  const team = await newTeam(server);
  const { email } = (await addMember(server, team)).account;
  const signedIn = await syncingPhone(server, email);
  signedIn.device.defaultAiEndpoint = standIn.endpoint;
  const phone = await restart(signedIn);
  await phone.sync.now();
  phone.device.foreground.set(true);

  const hostId = await addHost(phone, host);
  await phone.connections.passwords.remember(hostId, 'mark-password');
  await phone.library.save('savedCommand', commandData({ body: 'mark-library' }));
  const privateKey = await importAndPublishKey(phone, team.id);
  await runWithSecret(phone, hostId);
  await editWithSudo(phone, host, hostId);
  await askAssistant(phone, standIn);
  await phone.terminals.sendText(hostId, 'printf mark-%s terminal');
  await phone.sync.now();
  await phone.backups.create();
  await phone.backups.exportFile();

  /** Where each of `marks` can be read. */
  async function find(marks) {
    const places = {
      'secure store': phone.device.secureStore.values().join(),
      'phone files': textOfFiles(phone.device.folder),
      'export': JSON.stringify(phone.device.documents.shared),
      'requests': JSON.stringify(phone.wire.exchanges),
      'server': await server.dump(),
      'server log': server.logLines.join(),
      'host': textOfFiles(host.home),
    };
    const placesOf = mark => Object.keys(places).filter(name => places[name].includes(mark));
    return Object.fromEntries(marks.map(mark => [mark, placesOf(mark)]));
  }
  return { host, standIn, phone, email, privateKey, find };
}

describeWith(['openssh', 'accounts'], 'what a user types', () => {
  it('can be read only where docs/security.md says', async () => {
    const { host, standIn, privateKey, find } = await usedPhone();
    const expected = {
      'mark-library': ['phone files', 'export', 'requests', 'server'],
      'mark-saved': ['host'],
      'mark-password': ['secure store'],
      [privateKey.split('\n')[3]]: ['secure store'],
      [standIn.key]: ['secure store'],
      [host.password]: [],
      'mark-passphrase': [],
      'mark-secret-value': [],
      'mark-command': [],
      'mark-output': [],
      'mark-draft': [],
      'mark-unsaved': [],
      'mark-replaced': [],
      'mark-terminal': [],
    };

    // The host empties a run's folder a moment after the phone has its outcome.
    await expect.poll(() => find(Object.keys(expected))).toEqual(expected);
  });

  it('is out of reach on a locked phone, but for the sign-in token', async () => {
    const { items } = (await usedPhone()).phone.device.secureStore;

    const readable = [...items].filter(([, item]) => item.availability !== 'when-unlocked');

    expect(readable.map(([name]) => name)).toEqual(['session-token']);
  });

  it('is gone from the server, with their email, once the account is deleted', async () => {
    const { phone, email, find } = await usedPhone();

    await phone.account.delete();

    const places = Object.values(await find([email, 'mark-library'])).flat();
    expect(places.filter(place => place.startsWith('server'))).toEqual([]);
  });
});
