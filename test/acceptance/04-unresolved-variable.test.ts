import { expect, it } from 'vitest';
import { reviewCommand } from '../browser/composer-steps';
import { openPhone } from '../browser/open-phone';
import { button, field, fill, openHub, shownText, tap } from '../browser/steps';
import { terminalText } from '../browser/terminal-steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

describeWith(['openssh'], 'a draft with an unresolved variable', () => {
  it('cannot be sent until the variable is defined, and then reaches the terminal', async () => {
    const server = await openSshForTest();
    await server.writeFile('app.log', 'the last line of the log\n');
    const { page } = await openPhone();
    await openHub(page, server);
    await tap(page, 'Compose');

    await reviewCommand(page, 'tail -n {{N}} app.log');
    expect(await button(page, 'Send to terminal').isDisabled()).toBe(true);
    expect(await button(page, 'Run in Runner').isDisabled()).toBe(true);

    await tap(page, 'N needs a value');
    await fill(page, { Value: '50' });
    await page.getByRole('tab', { name: 'This host' }).click();
    await tap(page, 'Save value');
    await expect.poll(() => shownText(page)).toContain('tail -n 50 app.log');

    await tap(page, 'Send to terminal');
    await expect.poll(() => terminalText(page)).toMatch(/^the last line of the log$/m);
    await tap(page, 'Compose');
    expect(await field(page, 'Command').inputValue()).toBe('');
  });
});
