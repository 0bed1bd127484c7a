import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { newSubscriber } from '../api/client';
import { ApiBrowser } from '../api/pairing';
import { startRealServer } from '../api/real-server';
import { openPhone } from '../browser/open-phone';
import { openTab } from '../browser/open-web-editor';
import { fill, shownText, tap, tapBack } from '../browser/steps';
import { signInOnScreen, tapInSheet } from '../browser/sync-steps';
import { shownPairingCode } from '../browser/web-steps';
import { subscribe } from '../sync/sign-in';

let server;
beforeAll(async () => {
  server = await startRealServer({ buildApp: createDevApp });
});
afterAll(() => server.stop());

/** The server gets the page's next POST to `path`, and the page gets no answer. */
async function loseNextAnswer(page, path) {
  let isLost = false;
  await page.route(server.url + path, async (route) => {
    const request = route.request();
    if (isLost || request.method() !== 'POST') {
      return route.fallback();
    }
    isLost = true;
    const headers = { ...request.headers(), 'sec-fetch-site': 'same-origin' };
    const body = request.postData();
    const answer = await fetch(request.url(), { method: 'POST', headers, body });
    expect(answer.ok).toBe(true);
    await route.abort();
  });
}

it('pairs when the phone tries again after a lost answer', async () => {
  const { page } = await openPhone({ serverUrl: server.url });
  await signInOnScreen(page, server, await subscribe(server));
  await tapBack(page);
  await tap(page, 'Pair a browser');
  const { code } = await new ApiBrowser(server.url).askForCode();
  await fill(page, { 'Pairing code': code });
  await loseNextAnswer(page, '/pairing/confirm');
  await tap(page, 'Continue');
  await tapInSheet(page, 'Pair');
  await page.getByText('The server could not be reached').waitFor();

  await tap(page, 'Continue');

  await expect.poll(() => shownText(page)).toContain('Firefox on Linux is paired');
});

it('pairs when the browser tries again after a lost answer', async () => {
  const phone = await newSubscriber(server);
  const page = await openTab();
  await loseNextAnswer(page, '/pairing');
  await page.goto(server.url);

  await tap(page, 'Try again');
  await phone.ask('POST /pairing/confirm', { code: await shownPairingCode(page) });

  await expect.poll(() => shownText(page)).toContain(phone.account.email);
});
