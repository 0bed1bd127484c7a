import type { PairingOffer } from '@shellhaul/model/api/pairing';
import type { ApiDevice, Reply } from './client';
import { pairingOfferSchema } from '@shellhaul/model/api/pairing';
import { send } from './client';

const FIREFOX = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

/** A browser that speaks the API directly, and keeps the cookie that it is given. */
export class ApiBrowser {
  readonly headers: Record<string, string> = { 'User-Agent': FIREFOX };

  constructor(readonly url: string) {}

  async send(line: string, body?: unknown, headers?: Record<string, string>): Promise<Reply> {
    const reply = await send(this.url, line, { body, headers: { ...this.headers, ...headers } });
    const [cookie] = reply.headers.get('Set-Cookie')?.split(';') ?? [];
    if (cookie) {
      this.headers.Cookie = cookie;
    }
    return reply;
  }

  async askForCode(): Promise<PairingOffer> {
    const reply = await this.send('POST /pairing');
    return pairingOfferSchema.parse(reply.body);
  }
}

export async function pairedBrowser(phone: ApiDevice): Promise<ApiBrowser> {
  const browser = new ApiBrowser(phone.url);
  const { code } = await browser.askForCode();
  await phone.ask('POST /pairing/confirm', { code });
  return browser;
}
