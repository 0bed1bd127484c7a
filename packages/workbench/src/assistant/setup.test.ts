import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { startAiStandIn } from '../../../../dev/ai/stand-in';
import { assistedPhone } from '../../../../test/assistant';
import { forThisTest } from '../../../../test/servers/for-this-test';
import { FIXED_SECRETS } from '../storage/secure-store';
import { setupFormSchema } from './setup-form';

const FORM = { url: 'https://ai.example.org/v1', model: 'small', key: 'sk-1' };

function check(typed) {
  return setupFormSchema(undefined, 'http://127.0.0.1:1/v1').safeParse({ ...FORM, ...typed });
}

describe('the form', () => {
  it.each([
    { url: ' ai.example.org/v1/ ' },
    { url: 'HTTPS://AI.example.org/v1/chat/completions' },
    { key: 'Bearer sk-1\n' },
  ])('tidies %j', (typed) => {
    expect(check(typed).data).toEqual(FORM);
  });

  it.each([
    [{ url: 'http://ai.example.org/v1' }, 'must start with https://'],
    [{ url: 'http://127.0.0.1:2/v1' }, 'must start with https://'],
    [{ url: 'https://ai.example.org@other.example.org' }, 'Enter an address'],
    [{ model: ' ' }, 'Enter the model'],
    [{ key: '' }, 'Enter the key'],
    [{ key: 'sk-…abcd' }, 'Copy it again'],
  ])('refuses %j', (typed, words) => {
    expect(check(typed).error.issues[0].message).toContain(words);
  });
});

describe('the key', () => {
  it('is not in the database', async () => {
    const { device, standIn } = await assistedPhone();

    await device.quit();

    const stored = readFileSync(device.databasePath, 'latin1');
    expect(stored).toContain(standIn.endpoint.url);
    expect(stored).not.toContain(standIn.key);
  });

  it('is kept when only the model changes', async () => {
    const { assistant, standIn, ask } = await assistedPhone();

    await assistant.setup.save({ url: standIn.endpoint.url, model: 'thinking', key: '' });

    expect(await ask()).toMatchObject({ kind: 'answered' });
  });

  it('is asked for again when the address changes', async () => {
    const { assistant } = await assistedPhone();

    await expect(assistant.setup.save({ ...FORM, key: '' })).rejects.toThrow('Enter the key again');
  });

  it('does not go to the earlier address if the app died while saving a new one', async () => {
    const { device, standIn, ask } = await assistedPhone();

    await device.secureStore.set(FIXED_SECRETS.aiKey, JSON.stringify(FORM), 'when-unlocked');

    expect((await ask()).message).toContain('no key for the endpoint');
    expect(standIn.requests).toEqual([]);
  });

  it('follows no redirect', async () => {
    const elsewhere = await forThisTest(startAiStandIn());
    const target = `${elsewhere.endpoint.url}/chat/completions`;
    const { ask } = await assistedPhone(response => response.redirect(307, target));

    expect((await ask()).message).toContain('points to another address');
    expect(elsewhere.requests).toEqual([]);
  });

  it('leaves the secure store when it is removed', async () => {
    const { assistant, device, standIn } = await assistedPhone();

    await assistant.setup.remove();

    expect(device.secureStore.values().join()).not.toContain(standIn.key);
  });
});
