import type { KeyFile, KeyType } from '../servers/key-files';
import { Buffer } from 'node:buffer';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { makeKeyFile } from '../servers/key-files';
import { run } from '../servers/processes';

const PASSPHRASE = ' thé vert ';
const PKCS8 = { type: 'pkcs8', format: 'pem' };
const LOCKED = ['-N', PASSPHRASE, '-a', '1'];

const { unlockKey } = createNodeSshClient();
const folder = await mkdtemp(join(tmpdir(), 'shellhaul-keys-'));
const newPath = () => join(folder, randomUUID());
const makeKey = (type: KeyType, ...flags: string[]) => makeKeyFile(newPath(), type, ...flags);
const failureOf = (text: string, passphrase?: string) => unlockKey(text, passphrase).catch(e => e);

afterAll(() => rm(folder, { recursive: true }));

async function save(text: string) {
  const path = newPath();
  await writeFile(path, text, { mode: 0o600 });
  return path;
}

/** Runs the command that the refusal of `path` suggests, and returns the converted key. */
async function followAdvice(path: string, ...answers: string[]) {
  const { message } = await failureOf(await readFile(path, 'utf8'));
  const [program, ...args] = message.split('with: ')[1].replace(/\w+_FILE/g, path).split(' ');
  await run(program, ...args, ...answers);
  return readFile(path, 'utf8');
}

const MANGLINGS: Record<string, (text: string) => string> = {
  'Windows line ends': text => text.replaceAll('\n', '\r\n'),
  'a byte order mark': text => `\uFEFF${text}`,
  'indentation': text => text.replace(/^/gm, ' \t\u00A0'),
  'blank lines': text => `\n${text.replaceAll('\n', ' \n\n')}`,
  'its lines joined': text => text.replaceAll('\n', ' '),
  'its line ends dropped': text => text.replaceAll('\n', ''),
  'the escapes of JSON': text => JSON.stringify(text),
  'typographic dashes': text => text.replaceAll('--', '—'),
  'words around it': text => `Here is the key:\n"${text}"\nBye`,
};

describeWith(['openssh'], 'a private key', () => {
  describe.each<[KeyType, string[]]>([
    ['ed25519', []],
    ['rsa', []],
    ['rsa', ['-m', 'PEM']],
    ['rsa', ['-m', 'PKCS8']],
    ['ecdsa', ['-b', '521']],
    ['ecdsa', ['-m', 'PKCS8']],
    ['ecdsa', ['-b', '384', '-m', 'PEM']],
    ['ecdsa', ['-Z', 'aes256-gcm@openssh.com']],
  ])('of type %s %j', (type, flags) => {
    let open: KeyFile;
    let locked: KeyFile;

    beforeAll(async () => {
      open = await makeKey(type, ...flags);
      locked = await makeKey(type, ...flags, ...LOCKED);
    });

    it('has the public key and fingerprint that ssh-keygen gives', async () => {
      expect(await unlockKey(open.privateKey)).toMatchObject(open.description);
    });

    it('ignores a passphrase that it does not need', async () => {
      expect(await unlockKey(open.privateKey, 'needless')).toMatchObject(open.description);
    });

    it.each([undefined, ''])('asks for its passphrase when given %j', async (passphrase) => {
      expect(await failureOf(locked.privateKey, passphrase)).toHaveProperty(
        'kind',
        'passphrase-needed',
      );
    });

    it('names a wrong passphrase', async () => {
      expect(await failureOf(locked.privateKey, 'no')).toHaveProperty('kind', 'wrong-passphrase');
    });

    it.each(Object.keys(MANGLINGS))('unlocks when pasted with %s', async (name) => {
      const pasted = MANGLINGS[name](locked.privateKey);

      expect(await unlockKey(pasted, PASSPHRASE)).toMatchObject(locked.description);
    });
  });

  it('is told from its public key', async () => {
    const { description } = await makeKey('ecdsa');

    expect(await failureOf(description.publicKey)).toHaveProperty('kind', 'public-key');
  });

  it.each([0, 1, 3, -2])('is called incomplete without line %i', async (line) => {
    const lines = generateEd25519Key('').split('\n');

    await expect(unlockKey(lines.toSpliced(line, 1).join('\n'))).rejects.toThrow('incomplete');
  });

  it('is refused when a character of its secret has changed', async () => {
    const lines = generateEd25519Key('').split('\n');
    lines[4] = lines[4].replace(/(?<=^.{20})./, letter => letter === 'A' ? 'B' : 'A');

    await expect(unlockKey(lines.join('\n'))).rejects.toThrow('altered');
  });

  it('is not quoted by the error that refuses it', async () => {
    const lines = generateEd25519Key('').split('\n');

    const failure = await failureOf(lines.toSpliced(1, 1).join('\n'));

    expect(failure.cause).toBeUndefined();
    expect(inspect(failure)).not.toContain(lines[4].slice(10, 20));
  });

  it.each([
    ['no', {}],
    ['a', { cipher: 'aes-256-cbc', passphrase: PASSPHRASE }],
  ])('for ed25519 in PKCS#8, with %s passphrase, has OpenSSL\'s public key', async (_a, lock) => {
    const { privateKey, publicKey } = generateKeyPairSync('ed25519');

    const key = await unlockKey(privateKey.export({ ...PKCS8, ...lock }), PASSPHRASE);

    const point = Buffer.from(key.publicKey.split(' ')[1], 'base64').subarray(-32);
    expect(point.toString('base64url')).toBe(publicKey.export({ format: 'jwk' }).x);
  });

  it.each([
    ['ed448', {}, 'pkcs8'],
    ['x25519', {}, 'pkcs8'],
    ['ec', { namedCurve: 'secp256k1' }, 'pkcs8'],
    ['ec', { namedCurve: 'secp256k1' }, 'sec1'],
  ])('of type %s %j in %s is refused as none for SSH', async (algorithm, options, type) => {
    const pem = generateKeyPairSync(algorithm, options).privateKey.export({ type, format: 'pem' });

    await expect(unlockKey(pem)).rejects.toThrow('do not take keys of this type');
  });

  it('that spells out its curve opens after the suggested conversion', async () => {
    const curve = { namedCurve: 'P-256', paramEncoding: 'explicit' };
    const pem = generateKeyPairSync('ec', curve).privateKey.export({ type: 'sec1', format: 'pem' });
    const path = await save(pem);

    const key = await unlockKey(await followAdvice(path, '-N', ''));

    expect(await run('ssh-keygen', '-y', '-f', await save(pem))).toContain(key.publicKey);
  });

  it.each([
    ['ssh-dss', 'DSA'],
    ['sk-ssh-ed25519@openssh.com', 'security key'],
  ])('of type %s is refused by name', async (algorithm, words) => {
    // ssh-keygen needs hardware for one and has dropped the other, so a real key is renamed.
    const [begin, ...body] = generateEd25519Key('').trim().split('\n');
    const end = body.pop();
    const sizedName = String.fromCharCode(algorithm.length) + algorithm;
    const renamed = atob(body.join('')).replaceAll('\vssh-ed25519', sizedName);

    expect(await failureOf([begin, btoa(renamed), end].join('\n'))).toMatchObject({
      kind: 'unsupported-key',
      message: expect.stringContaining(words),
    });
  });

  it.each(['', 'zoë\'s phone'])('made here and named %j suits ssh-keygen', async (comment) => {
    const privateKey = generateEd25519Key(comment);

    const key = await unlockKey(privateKey);

    expect(key.comment).toBe(comment);
    expect(await run('ssh-keygen', '-y', '-f', await save(privateKey))).toContain(key.publicKey);
  });
});

describeWith(['openssh', 'puttygen'], 'a key saved by PuTTY', () => {
  const VERSION_2 = ['--ppk-param', 'version=2'];

  async function makePuttyKey(type: KeyType, flags: string[]) {
    const { path, description } = await makeKey(type);
    await run('puttygen', path, ...flags, '-o', `${path}.ppk`);
    return { path: `${path}.ppk`, description };
  }

  it.each(['laptop', ''])('opens as it is when it is RSA in version 2, named %j', async (name) => {
    const { path, description } = await makePuttyKey('rsa', [...VERSION_2, '-C', name]);
    const text = `\uFEFF${await readFile(path, 'utf8')}`.replaceAll('\n', '\r\n');

    expect(await unlockKey(text)).toMatchObject(description);
  });

  it.each<[KeyType, string[]]>([
    ['ecdsa', []],
    ['ed25519', VERSION_2],
    ['rsa', ['-O', 'private-sshcom']],
  ])('of type %s %j opens after the suggested conversion', async (type, flags) => {
    const { path, description } = await makePuttyKey(type, flags);

    expect(await unlockKey(await followAdvice(path))).toMatchObject(description);
  });
});
