import { describe, expect, it } from 'vitest';
import { compose } from '../../../../test/composer';
import { groupAlike } from './review';

const TWO_HOSTS = { labels: ['web-1', 'web-2'] };

function textsOf(review) {
  return review.targets.map(target => target.text);
}

describe('review', () => {
  it('gives each host its own text, and groups those that get the same', async () => {
    const labels = ['a', 'b', 'c'];
    const { composer, hostIds, review } = await compose({ body: 'head -{{N}}' }, { labels });
    await composer.values.save('N', '50', 'all');
    await composer.values.save('N', '5', [hostIds[1]]);

    const groups = groupAlike(review().targets).map(targets => textsOf({ targets }));

    expect(groups).toEqual([['head -50', 'head -50'], ['head -5']]);
  });

  it('refuses Send and Run while any host lacks a value', async () => {
    const { composer, hostIds, review } = await compose({ body: 'head -{{N}}' }, TWO_HOSTS);
    await composer.values.save('N', '5', [hostIds[0]]);

    await expect(composer.run(review())).rejects.toThrow('Give N a value first.');
    await expect(composer.send(review())).rejects.toThrow('Give N a value first.');
  });

  it('gives a run the timeout that is set in the preferences', async () => {
    const { library, review } = await compose({ body: 'uptime' });

    await library.setPreferences({ runTimeoutMinutes: 120 });

    expect(review().targets[0].options.timeoutMinutes).toBe(120);
  });

  it('lets a command’s own timeout beat the preference', async () => {
    const { library, review } = await compose({ body: 'uptime', options: { timeoutMinutes: 5 } });

    await library.setPreferences({ runTimeoutMinutes: 120 });

    expect(review().targets[0].options.timeoutMinutes).toBe(5);
  });

  it('leaves out a host that was deleted', async () => {
    const { hostIds, library, review } = await compose({ body: 'uptime' });

    await library.delete(library.get('host', hostIds[0]));

    expect(review()).toMatchObject({ targets: [], problem: 'Choose a host first.' });
  });

  it('resolves the working folder and the artifact path', async () => {
    const options = { workingFolder: '/srv/{{APP}}', artifactPath: '~/{{APP}}.tgz' };
    const { composer, review } = await compose({ body: 'make', options });

    composer.values.giveOnce('APP', 'shop');

    expect(review().targets[0].options)
      .toMatchObject({ workingFolder: '/srv/shop', artifactPath: '~/shop.tgz' });
  });

  it('refuses to run with a secret in a path, which history would keep', async () => {
    const { composer, review } = await compose({ body: 'ls', options: { artifactPath: '{{A}}' } });
    composer.values.giveOnce('A', 'hunter2', { isSecret: true });

    await expect(composer.run(review())).rejects.toThrow('A is secret');
  });

  it('refuses to run in a working folder that resolves to nothing', async () => {
    const { composer, review } = await compose({ body: 'ls', options: { workingFolder: '{{A}}' } });
    composer.values.giveOnce('A', '');

    await expect(composer.run(review())).rejects.toThrow('Working folder is required');
  });

  it('refuses a text that its values make too long', async () => {
    const { composer, review } = await compose({ body: '{{A}}'.repeat(1600) });

    composer.values.giveOnce('A', 'a'.repeat(8000));

    expect(review().problem).toContain('over 24,000 characters');
  });

  it('refuses a text that is too long, and asks for none of its variables', async () => {
    const { review } = await compose({ body: '{{A}}'.padEnd(8001, 'x') });

    expect(review()).toMatchObject({ variables: [], problem: expect.stringContaining('8,001') });
  });

  it('drops the title of a saved command that was rewritten', async () => {
    const { composer, review, saveCommand } = await compose({});
    await composer.pick(await saveCommand({ title: 'Disk usage' }));
    expect(review().source.title).toBe('Disk usage');

    composer.drafts.edit({ body: 'reboot' });

    expect(review().source.title).toBeUndefined();
  });

  it('passes on a placeholder that the user keeps as text', async () => {
    const { composer, review } = await compose({ body: 'echo {{N}}' });

    composer.values.keepAsText('N');

    expect(review()).toMatchObject({ problem: undefined, targets: [{ text: 'echo {{N}}' }] });
  });
});

describe('a value given once', () => {
  it('overrides a saved one', async () => {
    const { composer, review } = await compose({ body: 'head -{{N}}' });
    await composer.values.save('N', '50', 'all');

    composer.values.giveOnce('N', '5');

    expect(textsOf(review())).toEqual(['head -5']);
  });

  it('for the host that lacked it leaves the others their own', async () => {
    const { composer, hostIds, review } = await compose({ body: 'head -{{N}}' }, TWO_HOSTS);
    await composer.values.save('N', '50', [hostIds[0]]);

    composer.values.giveOnce('N', '5');

    expect(textsOf(review())).toEqual(['head -50', 'head -5']);
  });

  it('does not follow the draft into another host’s Composer', async () => {
    const { composer, hostIds, review } = await compose({ body: 'login {{TOKEN}}' }, TWO_HOSTS);
    await composer.composeFor(hostIds[0]);
    composer.values.giveOnce('TOKEN', 'hunter2', { isSecret: true });

    await composer.composeFor(hostIds[1]);

    expect(review().problem).toBe('Give TOKEN a value first.');
  });
});
