import { describe, expect, it } from 'vitest';
import { FakeSecureStore } from '../../../../test/device/secure-store';
import { Sealer } from './sealer';

const secret = new TextEncoder().encode('DB_PASSWORD=hunter2');

describe('the sealer', () => {
  it('hides what it seals', async () => {
    const sealed = await new Sealer(new FakeSecureStore()).seal(secret);

    expect(new TextDecoder().decode(sealed)).not.toContain('hunter2');
  });

  it('opens after a restart what it sealed before', async () => {
    const secureStore = new FakeSecureStore();
    const sealed = await new Sealer(secureStore).seal(secret);

    expect(await new Sealer(secureStore).unseal(sealed)).toEqual(secret);
  });

  it('says so when another phone sealed it', async () => {
    const sealed = await new Sealer(new FakeSecureStore()).seal(secret);

    const unsealing = new Sealer(new FakeSecureStore()).unseal(sealed);

    await expect(unsealing).rejects.toMatchObject({ kind: 'sealed-elsewhere' });
  });
});
