import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { errorAnswerSchema } from '@shellhaul/model/api/errors';
import { RETRY_KEY_HEADER } from '@shellhaul/model/api/request';
import { cancelled } from '@shellhaul/model/cancellation';
import { Failure } from '@shellhaul/model/failure';
import axios from 'axios';
import { gzipSync } from 'fflate';
import { fetchAdapter } from './fetch-adapter';
import { Timeout } from './timeout';

const REQUEST_TIMEOUT_MS = 15_000;
const SLOWEST_UPLOAD_BYTES_PER_SECOND = 5000;
const GZIPPED_JSON = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

/** A server, and how to prove who is asking. */
export interface Endpoint {
  /** Empty for the origin of the page, as in the web editor. */
  serverUrl: string;
  /** A paired browser has none: its cookie goes along by itself. */
  readToken?: () => Promise<string>;
  timeoutMs?: number;
  adapter?: AxiosAdapter;
}

export interface ApiRequest<Answer> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  answer: z.ZodType<Answer>;
  signal?: AbortSignal;
  /** Its body is compressed, and its answer may take for as long as bytes keep arriving. */
  isLarge?: boolean;
  retryKey?: string;
}

/**
 * Makes one call. It fails as `timeout`, `unreachable`, `cancelled` or `bad-answer`, or with the
 * code and the sentence that the server refused it with.
 */
export async function call<Answer>(
  endpoint: Endpoint,
  request: ApiRequest<Answer>,
): Promise<Answer> {
  const { status, data } = await send(endpoint, request);
  if (status >= 300) {
    // A 401 from a proxy or a hotel's login page is not ours, and must not sign anyone out.
    const refusal = errorAnswerSchema.safeParse(data).data?.error;
    throw refusal ? new Failure(refusal.code, refusal.message) : badAnswer(status);
  }
  const answer = request.answer.safeParse(status === 204 ? undefined : data);
  if (!answer.success) {
    throw badAnswer(status);
  }
  return answer.data;
}

async function send(
  { serverUrl, readToken, timeoutMs = REQUEST_TIMEOUT_MS, adapter = fetchAdapter }: Endpoint,
  { method, path, query, body, signal, isLarge, retryKey }: ApiRequest<unknown>,
): Promise<AxiosResponse<unknown>> {
  const compressed = isLarge && body !== undefined ? compress(body) : undefined;
  const headers = {
    ...readToken && { Authorization: `Bearer ${await readToken()}` },
    ...retryKey && { [RETRY_KEY_HEADER]: retryKey },
    ...compressed && GZIPPED_JSON,
  };
  const timeout = new Timeout(Math.max(timeoutMs, uploadMs(compressed?.length ?? 0)));
  try {
    return await axios.request({
      baseURL: serverUrl,
      url: path,
      method,
      params: query,
      data: compressed ?? body,
      headers,
      adapter,
      validateStatus: null,
      onDownloadProgress: isLarge ? () => timeout.restart(timeoutMs) : undefined,
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    });
  } catch {
    // axios's error holds the request's headers, token included, so it is not kept as a cause.
    if (signal?.aborted) {
      throw cancelled();
    }
    throw timeout.signal.aborted
      ? new Failure('timeout', 'The server took too long to answer. Try again.')
      : new Failure('unreachable', 'The server could not be reached. Check your connection.');
  } finally {
    timeout.stop();
  }
}

/** The quickest level, since this holds the JavaScript thread and the others save little more. */
function compress(body: unknown): Uint8Array {
  return gzipSync(new TextEncoder().encode(JSON.stringify(body)), { level: 1 });
}

/** fetch does not tell how an upload is going, so it gets the time that a slow link needs. */
function uploadMs(bytes: number): number {
  return bytes / SLOWEST_UPLOAD_BYTES_PER_SECOND * 1000;
}

function badAnswer(status: number): Failure {
  const message = status >= 500
    ? `The server is not available right now (HTTP ${status}). Try again in a moment.`
    : `The answer (HTTP ${status}) did not come from a Shellhaul server. Check the server’s `
      + 'address, and whether this network wants you to log in first.';
  return new Failure('bad-answer', message);
}
