import type { AxiosAdapter } from 'axios';
import type { RequestListener } from 'node:http';
import type { MemoryStore } from './store';
import { buffer } from 'node:stream/consumers';
import { RETRY_KEY_HEADER } from '@shellhaul/model/api/request';
import axios, { AxiosError } from 'axios';
import { bodyText } from '../body-text';
import { answer } from './router';

const JSON_HEADERS = { 'content-type': 'application/json', 'cache-control': 'no-store' };

/** Answers axios's requests with no socket, whatever host they name. */
export function axiosAdapter(store: MemoryStore): AxiosAdapter {
  return async (config) => {
    const { status, text } = await answer(store, {
      method: config.method ?? 'GET',
      url: axios.getUri(config).replace(/^https?:\/\/[^/]+/, ''),
      authorization: config.headers.get('Authorization')?.toString(),
      retryKey: config.headers.get(RETRY_KEY_HEADER)?.toString(),
      text: bodyText(config.data ?? '', config.headers.get('Content-Encoding')),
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
      retryKey: request.headers[RETRY_KEY_HEADER.toLowerCase()]?.toString(),
      text: bodyText(await buffer(request), request.headers['content-encoding']),
      signal: closed.signal,
    });
    if (cookie) {
      response.setHeader('Set-Cookie', `shellhaul=${cookie}; HttpOnly`);
    }
    response.writeHead(status, JSON_HEADERS).end(text);
  };
}
