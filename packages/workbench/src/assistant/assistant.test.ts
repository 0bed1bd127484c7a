import { describe, expect, it } from 'vitest';
import { REPLIES, saying } from '../../../../dev/ai/replies';
import { assistedPhone, FIRST_DRAFT } from '../../../../test/assistant';
import { endTrial } from '../../../../test/plans';
import { complete } from './chat-client';
import { MAX_SENT_BYTES } from './question';

const DF = '```sh\ndf -h\n```';

function refusing(status, body) {
  return response => response.status(status).json(body);
}

describe('what is sent', () => {
  it('is what the panel shows, and nothing else', async () => {
    const { assistant, store, standIn, ask } = await assistedPhone();
    assistant.edit({ task: 'transform', request: 'Sort it' });
    assistant.attach({ label: 'Pasted text', text: 'No space left' });
    const { messages } = store.get(assistant.outgoing);

    await ask();

    expect(standIn.requests[0].body).toEqual({ model: 'stand-in', messages, stream: false });
    expect(messages[1].content)
      .toBe('Request:\nSort it\n\nDraft:\ndu -sh *\n\nPasted text:\nNo space left');
  });

  it('names a one-time secret in place of its value, wherever that appears', async () => {
    const { assistant, composer, standIn, ask } = await assistedPhone();
    composer.drafts.edit({ body: 'login {{TOKEN}}' });
    composer.values.giveOnce('TOKEN', 's3cr$&t', { isSecret: true });
    assistant.attach({ label: 'Terminal selection', text: 's3cr$&t: denied' });

    await ask();

    expect(standIn.requests[0].body.messages[1].content)
      .toBe('Draft:\nlogin {{TOKEN}}\n\nTerminal selection:\n{{TOKEN}}: denied');
  });

  it('may come to exactly 16 KB', async () => {
    const { assistant, store, ask } = await assistedPhone();
    assistant.edit({ request: 'x' });
    const room = MAX_SENT_BYTES - store.get(assistant.outgoing).bytes;

    assistant.edit({ request: 'x'.repeat(1 + room) });

    expect(await ask()).toMatchObject({ kind: 'answered' });
  });

  it('is refused past 16 KB, counted in bytes', async () => {
    const { assistant, standIn, ask } = await assistedPhone();

    assistant.edit({ request: 'é'.repeat(MAX_SENT_BYTES / 2) });

    await expect(ask()).rejects.toThrow('over the 16 KB limit');
    expect(standIn.requests).toEqual([]);
  });

  it('is refused once everything has lapsed', async () => {
    const phone = await assistedPhone();

    await endTrial(phone);

    await expect(phone.ask()).rejects.toMatchObject({ kind: 'core-required' });
  });
});

describe('an answer', () => {
  it('leaves the draft alone', async () => {
    const { composer, ask } = await assistedPhone(saying(DF));

    expect(await ask()).toMatchObject({ answer: { suggestions: ['df -h'] } });
    expect(composer.drafts.get().body).toBe(FIRST_DRAFT);
  });

  it('may come in parts, with the reasoning as one', async () => {
    const parts = [{ type: 'thinking', thinking: [] }, { type: 'text', text: DF }];
    const { ask } = await assistedPhone(saying(parts));

    expect(await ask()).toMatchObject({ answer: { text: DF } });
  });

  it('changes only the text of the draft when applied', async () => {
    const { assistant, composer: { drafts } } = await assistedPhone();
    drafts.edit({ options: { workingFolder: '/srv' } });

    assistant.apply('df -h');

    expect(drafts.get()).toMatchObject({ body: 'df -h', options: { workingFolder: '/srv' } });
  });

  it.each([FIRST_DRAFT, ''])('can be undone after it replaced the draft %j', async (body) => {
    const { assistant, composer: { drafts }, store } = await assistedPhone();
    drafts.edit({ body });
    assistant.apply('df -h');

    drafts.bringBack(store.get(drafts.displaced));

    expect(drafts.get().body).toBe(body);
  });

  it('is no longer waited for after Cancel', async () => {
    const { assistant, standIn, ask } = await assistedPhone(REPLIES.slow);
    const asking = ask();
    await expect.poll(() => standIn.requests).toHaveLength(1);

    assistant.discard();

    expect(await asking).toEqual({ kind: 'idle' });
  });

  it('is given up on when it takes too long', async () => {
    const { standIn: { endpoint, key } } = await assistedPhone(REPLIES.slow);
    const { signal } = new AbortController();

    const asking = complete({ ...endpoint, key, messages: [], signal, timeoutMs: 20 });

    await expect(asking).rejects.toThrow('The model took too long');
  });
});

describe('a failure', () => {
  it.each([
    ['did not accept your key', refusing(401, {})],
    ['rate limit or quota. Try again in 20 seconds', REPLIES['rate-limited']],
    ['no such address or model', refusing(404, {})],
    ['not available right now (HTTP 503)', refusing(503, {})],
    ['It said: “API key not valid”', refusing(400, [{ error: { message: 'API key not valid' } }])],
    ['It said: “No credit left”', refusing(200, { error: 'No credit left' })],
    ['not in the chat-completions format', REPLIES.garbled],
    ['not in the chat-completions format', refusing(200, { choices: [] })],
    ['answer was empty', saying(null)],
    ['cut off before it answered', saying('', 'length')],
    ['too long to show', saying('x'.repeat(300_000))],
    ['could not be reached', response => response.destroy()],
  ])('says “%s”, and keeps the draft', async (words, reply) => {
    const { composer, ask } = await assistedPhone(reply);

    expect(await ask()).toEqual({ kind: 'failed', message: expect.stringContaining(words) });
    expect(composer.drafts.get().body).toBe(FIRST_DRAFT);
  });

  it('does not show the key when the endpoint repeats it', async () => {
    const { ask } = await assistedPhone(refusing(403, { message: 'stand-in-key is blocked' }));

    expect((await ask()).message).toContain('“… is blocked”');
  });
});
