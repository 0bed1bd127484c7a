import { pause } from '@shellhaul/model/cancellation';

const POLL_MS = 200;

/** Prints `banner` once each of `urls` answers, so that a first click on one works. */
export async function printWhenServed(urls: string[], banner: string): Promise<void> {
  console.log('\n  Starting…\n');
  for (const url of urls) {
    while (!await answers(url)) {
      await pause(POLL_MS);
    }
  }
  console.log(banner);
}

function answers(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(() => true, () => false);
}
