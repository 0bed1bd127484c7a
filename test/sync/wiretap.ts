import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { bodyText } from '../api/body-text';

const ABOUT_ONE_HOP = /^(?:host|connection|keep-alive|content-length|\w+-encoding)$/;

export interface Exchange {
  /** Such as `POST /sync`. */
  route: string;
  /** The address, the headers and the body. */
  request: string;
  body: string;
  answer?: string;
}

type Interlude = () => unknown;

/** Sits on loopback between a phone and a test's server. It sees all, and can lose an answer. */
export class Wiretap {
  url = '';
  readonly exchanges: Exchange[] = [];

  private readonly interludes = new Map<string, Interlude>();
  private readonly http = createServer((request, response) => {
    this.forward(request, response).catch(() => response.destroy());
  });

  constructor(private readonly serverUrl: string) {}

  async listen(): Promise<this> {
    await once(this.http.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
    return this;
  }

  stop(): void {
    this.http.close().closeAllConnections();
  }

  /** Runs `interlude` once the server has handled the next such request, before the phone hears. */
  beforeNextAnswer(route: string, interlude: Interlude): void {
    this.interludes.set(route, interlude);
  }

  loseNextAnswer(route: string): void {
    this.beforeNextAnswer(route, () => Promise.reject(new Error('Lost on the way')));
  }

  bodiesOf(route: string): string[] {
    return this.exchanges.filter(each => each.route === route).map(each => each.body);
  }

  /** All that passed in either direction, uncompressed. */
  transcript(): string {
    return this.exchanges.map(({ request, answer }) => `${request}\n${answer}`).join('\n');
  }

  private async forward(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url = '', rawHeaders } = request;
    const route = `${method} ${url.split('?')[0]}`;
    const body = bodyText(await buffer(request), request.headers['content-encoding']);
    const exchange: Exchange = { route, body, request: [url, ...rawHeaders, body].join('\n') };
    this.exchanges.push(exchange);

    const hungUp = new AbortController();
    response.once('close', () => hungUp.abort());
    const answer = await fetch(this.serverUrl + url, {
      method,
      headers: endToEnd(Object.entries(request.headers)),
      body: body || undefined,
      signal: hungUp.signal,
    });
    exchange.answer = await answer.text();

    const interlude = this.interludes.get(route);
    this.interludes.delete(route);
    await interlude?.();
    response.writeHead(answer.status, endToEnd([...answer.headers])).end(exchange.answer);
  }
}

function endToEnd(headers: [string, unknown][]): Record<string, string> {
  const kept = headers.filter(([name]) => !ABOUT_ONE_HOP.test(name));
  return Object.fromEntries(kept.map(([name, value]) => [name, String(value)]));
}
