import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { describeWith } from '../../../../test/servers/describe-with';
import { run } from '../../../../test/servers/processes';
import { decodeKeyFile } from './key-file';

it('names a key file in DER, which cannot be saved as UTF-8', () => {
  const der = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'der' });

  expect(() => decodeKeyFile('id.der', der)).toThrow('openssl pkey -inform DER');
});

describeWith(['dropbear'], 'a key file of Dropbear\'s', () => {
  it('is imported after the suggested conversion', async () => {
    const { device, workbench } = await launchOnNewDevice();
    const files = { KEY_FILE: join(device.folder, 'key'), NEW_FILE: join(device.folder, 'new') };
    const read = async path => decodeKeyFile('key', await readFile(path));
    const made = await run('dropbearkey', '-t', 'ed25519', '-f', files.KEY_FILE);

    const { message } = await read(files.KEY_FILE).catch(error => error);
    await run(...message.split('with: ')[1].split(' ').map(word => files[word] ?? word));

    const key = await workbench.keys.import({ privateKey: await read(files.NEW_FILE) });
    expect(made).toContain(key.publicKey);
  });
});
