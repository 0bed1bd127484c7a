import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import axios, { AxiosError } from 'axios';

/**
 * How every request travels. It follows no redirect, and leaves the status to its caller.
 *
 * Neither of axios's own adapters will do on a phone: XHR follows every redirect, and the one for
 * fetch sees nothing of an answer until all of it has arrived.
 */
export async function fetchAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { status, statusText, headers, body } = await fetch(axios.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true),
    body: config.data as string | ArrayBuffer | undefined,
    signal: config.signal as AbortSignal | undefined,
    credentials: config.withCredentials === false ? 'omit' : 'same-origin',
    redirect: 'manual',
  });
  const data = body ? await readText(body, config) : '';
  return { status, statusText, headers: Object.fromEntries(headers), data, config };
}

async function readText(
  body: ReadableStream<Uint8Array>,
  { maxContentLength = -1, onDownloadProgress, signal }: InternalAxiosRequestConfig,
): Promise<string> {
  const reader = body.getReader();
  // On iOS a body that fails before its first read never ends, and no longer hears the signal.
  signal?.addEventListener?.('abort', () => void Promise.allSettled([reader.cancel()]));
  const decoder = new TextDecoder();
  let text = '';
  let loaded = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const bytes = chunk.value.length;
    loaded += bytes;
    if (maxContentLength >= 0 && loaded > maxContentLength) {
      await reader.cancel();
      throw new AxiosError('The answer is too long', AxiosError.ERR_BAD_RESPONSE);
    }
    text += decoder.decode(chunk.value, { stream: true });
    onDownloadProgress?.({ loaded, bytes, lengthComputable: false });
  }
  return text + decoder.decode();
}
