import { describe, expect, it } from 'vitest';
import { compose } from '../../../../test/composer';
import { MAX_EARLIER_DRAFTS } from './drafts';
import { commandOfDraft, saveDraftAs, updateFromDraft } from './save-draft';

async function draftsAfterRestart(device) {
  const { composer, store } = await device.launch();
  await composer.drafts.load();
  return { current: composer.drafts.get(), earlier: store.get(composer.drafts.earlier) };
}

describe('a restart', () => {
  it('keeps the draft with its options, hosts and plain one-time values', async () => {
    const options = { timeoutMinutes: 5 };
    const { composer, device } = await compose({ body: 'ls {{A}}', options });
    composer.values.giveOnce('A', '/srv');

    const { current } = await draftsAfterRestart(device);

    expect(current).toEqual(composer.drafts.get());
  });

  it('forgets secret values, in the draft and in those set aside', async () => {
    const { composer, device } = await compose({ body: 'first {{TOKEN}}' });
    composer.values.giveOnce('TOKEN', 'hunter2', { isSecret: true });
    composer.drafts.replace({ body: 'second {{TOKEN}}' });
    composer.values.giveOnce('TOKEN', 'hunter2', { isSecret: true });

    const { current, earlier } = await draftsAfterRestart(device);

    const nameOnly = [{ name: 'TOKEN', isSecret: true, overridesSaved: false }];
    expect([current.body, current.oneTimeValues]).toEqual(['second {{TOKEN}}', nameOnly]);
    expect([earlier[0].body, earlier[0].oneTimeValues]).toEqual(['first {{TOKEN}}', nameOnly]);
  });

  it('on a locked phone loses nothing', async () => {
    const { device } = await compose({ body: 'uptime' });
    await device.quit();
    device.secureStore.locked = true;
    const { composer } = await device.launch();
    await expect(composer.drafts.load()).rejects.toThrow();

    device.secureStore.locked = false;
    await composer.drafts.load();

    expect(composer.drafts.get().body).toBe('uptime');
  });

  it('on a phone restored without its keys starts an empty draft', async () => {
    const { device } = await compose({ body: 'uptime' });
    await device.quit();
    device.secureStore.items.clear();

    expect((await draftsAfterRestart(device)).current.body).toBe('');
  });
});

describe('replacing the draft', () => {
  it('takes a saved command’s text and options', async () => {
    const { composer, saveCommand } = await compose({ options: { timeoutMinutes: 5 } });

    await composer.pick(await saveCommand({ body: 'make', workingFolder: '/srv' }));

    expect(composer.drafts.get().body).toBe('make');
    expect(composer.drafts.get().options).toEqual({ workingFolder: '/srv' });
  });

  it('still offers the user’s own text after two saved commands in a row', async () => {
    const { composer, saveCommand, store } = await compose({ body: 'my own work' });

    await composer.pick(await saveCommand({ body: 'first' }));
    await composer.pick(await saveCommand({ body: 'second' }));

    expect(store.get(composer.drafts.displaced).body).toBe('my own work');
  });

  it('by "Run again" can be undone, hosts and all', async () => {
    const { composer, hostIds, store } = await compose({ body: 'my own work' });
    await composer.reviewAgain({ body: 'uptime', options: {} }, ['other'], 'together');

    composer.drafts.bringBack(store.get(composer.drafts.displaced));

    expect(composer.drafts.get()).toMatchObject({ body: 'my own work', hostIds });
  });

  it('right after a restart sets the stored draft aside', async () => {
    const { device, hostIds } = await compose({ body: 'my own work' });
    const { composer } = await device.launch();

    await composer.reviewAgain({ body: 'uptime', options: {} }, hostIds, 'together');

    expect((await draftsAfterRestart(device)).earlier).toMatchObject([{ body: 'my own work' }]);
  });

  it('keeps a bounded number of earlier drafts', async () => {
    const { composer, store } = await compose({});

    for (let count = 0; count < MAX_EARLIER_DRAFTS + 5; count++) {
      composer.drafts.replace({ body: `echo ${count}` });
    }

    expect(store.get(composer.drafts.earlier)).toHaveLength(MAX_EARLIER_DRAFTS);
  });
});

describe('inserting', () => {
  it('replaces the selection', async () => {
    const { composer } = await compose({ body: 'cp old /tmp' });

    composer.insert('new', { start: 3, end: 6 });

    expect(composer.drafts.get().body).toBe('cp new /tmp');
  });

  it('refuses what would pass the limit, and keeps the draft', async () => {
    const { composer, hostIds } = await compose({ body: 'rm' });

    const adding = composer.composeWithPaths(hostIds[0], [`/${'a'.repeat(8000)}`]);

    await expect(adding).rejects.toThrow('at most 8,000 characters');
    expect(composer.drafts.get().body).toBe('rm');
  });
});

describe('saving the draft', () => {
  it('keeps its placeholders and options, and none of its values', async () => {
    const phone = await compose({ body: 'tail -n {{N}}', options: { needsTerminal: true } });
    phone.composer.values.giveOnce('N', '50');

    await saveDraftAs(phone, 'Tail');

    expect(commandOfDraft(phone).data)
      .toMatchObject({ title: 'Tail', body: 'tail -n {{N}}', needsTerminal: true });
  });

  it('over its command keeps what another device changed meanwhile', async () => {
    const phone = await compose({});
    const command = await phone.saveCommand({ body: 'df' });
    await phone.composer.pick(command);
    const elsewhere = { ...command.data, pinned: true, timeoutMinutes: 5 };
    await phone.library.save('savedCommand', elsewhere, command);
    phone.composer.drafts.edit({ body: 'df -h' });

    await updateFromDraft(phone, command);

    expect(commandOfDraft(phone).data).toEqual({ ...elsewhere, body: 'df -h' });
  });
});
