import type { AxiosAdapter } from 'axios';
import type { RequestListener } from 'node:http';
import type { MemoryStore } from './store';
import { text as readText } from 'node:stream/consumers';
import axios, { AxiosError } from 'axios';
import { answer } from './router';

const JSON_HEADERS = { 'content-type': 'application/json', 'cache-control': 'no-store' };

/** Answers axios's requests with no socket, whatever host they name. */
export function axiosAdapter(store: MemoryStore): AxiosAdapter {
  return async (config) => {
    const { status, text } = await answer(store, {
      method: config.method ?? 'GET',
      url: axios.getUri(config).replace(/^https?:\/\/[^/]+/, ''),
      authorization: config.headers.get('Authorization')?.toString(),
      text: config.data ?? '',
      signal: config.signal as AbortSignal | undefined,
    });
    const response = { status, statusText: '', headers: JSON_HEADERS, data: text, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };
}

export function httpListener(store: MemoryStore): RequestListener {
  return async (request, response) => {
    const closed = new AbortController();
    response.once('close', () => closed.abort());
    const { status, text, cookie } = await answer(store, {
      method: request.method!,
      url: request.url!,
      authorization: request.headers.authorization,
      cookie: /shellhaul=([^;]+)/.exec(request.headers.cookie ?? '')?.[1],
      userAgent: request.headers['user-agent'],
      text: await readText(request),
      signal: closed.signal,
    });
    if (cookie) {
      response.setHeader('Set-Cookie', `shellhaul=${cookie}; HttpOnly`);
    }
    response.writeHead(status, JSON_HEADERS).end(text);
  };
}
