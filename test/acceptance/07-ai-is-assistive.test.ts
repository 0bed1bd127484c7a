import { expect, it } from 'vitest';
import { saying } from '../../dev/ai/replies';
import { startAiStandIn } from '../../dev/ai/stand-in';
import { openPhone } from '../browser/open-phone';
import { field, fill, openHub, shownText, tap, tapBack } from '../browser/steps';
import { terminalText, typeLine } from '../browser/terminal-steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { forThisTest } from '../servers/for-this-test';

const SUGGESTION = 'echo suggested-$((6 * 7))';

describeWith(['openssh'], 'the AI panel', () => {
  it('suggests a command that reaches the terminal only after Apply and Send', async () => {
    const server = await openSshForTest();
    const ai = await forThisTest(startAiStandIn());
    ai.replies.set('stand-in', saying(`\`\`\`sh\n${SUGGESTION}\n\`\`\`\nIt prints a word.`));
    const { page } = await openPhone({ aiEndpoint: ai.endpoint });
    await openHub(page, server);
    await tap(page, 'Compose');
    await fill(page, { Command: 'echo drafted' });

    await tap(page, 'Ask AI');
    await tap(page, 'Add key');
    await fill(page, { 'API key': ai.key });
    await tap(page, 'Save');
    await tap(page, 'Explain');
    await tap(page, 'Ask');
    await expect.poll(() => shownText(page)).toContain('It prints a word.');
    expect(await shownText(page)).toContain(SUGGESTION);
    expect(ai.requests[0].body.messages[1].content).toBe('Draft:\necho drafted');

    await tap(page, 'Apply to draft');
    expect(await field(page, 'Command').inputValue()).toBe(SUGGESTION);
    await tapBack(page);
    // The shell answers in order, so anything sent earlier would show above this.
    await typeLine(page, 'echo marker');
    await expect.poll(() => terminalText(page)).toMatch(/^marker$/m);
    expect(await terminalText(page)).not.toMatch(/suggested|drafted/);

    await tap(page, 'Compose');
    await tap(page, 'Review');
    await tap(page, 'Send to terminal');
    await expect.poll(() => terminalText(page)).toMatch(/^suggested-42$/m);
  });
});
