import type { AxiosResponse } from 'axios';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { z } from 'zod';

const MAX_REASON_CHARACTERS = 300;

/** The places where servers put their reason. */
const reasonSchema = z.union([
  z.object({ error: z.object({ message: z.string() }) }).transform(body => body.error.message),
  z.object({ error: z.string() }).transform(body => body.error),
  z.object({ message: z.string() }).transform(body => body.message),
  z.object({ detail: z.string() }).transform(body => body.detail),
]);

/** Says why a response holds no completion, with the endpoint's own reason if it gave one. */
export function explainRefusal(response: AxiosResponse<unknown>, key: string): Failure {
  // Some servers wrap the error in a list, and some repeat the key in it.
  const [body] = [response.data].flat();
  const reason = reasonSchema.safeParse(body).data?.replaceAll(key, '…');
  const { kind, message } = explainStatus(response, reason !== undefined);
  const quote = reason ? ` It said: “${reason.slice(0, MAX_REASON_CHARACTERS)}”` : '';
  return new Failure(kind, message + quote);
}

function explainStatus({ status, headers }: AxiosResponse<unknown>, hasReason: boolean): Failure {
  if (status === 401 || status === 403) {
    return new Failure('ai-wrong-key', 'The endpoint did not accept your key.');
  }
  if (status === 404) {
    const message = 'The endpoint has no such address or model. Most addresses end in /v1.';
    return new Failure('ai-not-found', message);
  }
  if (status === 429) {
    const seconds = Math.ceil(Number(headers['retry-after']));
    const when = seconds > 0 ? `in ${countOf(seconds, 'second')}` : 'later';
    const message = `You have reached the endpoint’s rate limit or quota. Try again ${when}.`;
    return new Failure('ai-rate-limit', message);
  }
  // The Fetch standard gives a redirect that is not followed the status 0.
  if (status === 0 || (status >= 300 && status < 400)) {
    const message = 'The endpoint points to another address, and nothing was sent there. If you '
      + 'trust that address, enter it in the AI settings.';
    return new Failure('ai-redirected', message);
  }
  if (status >= 500) {
    const message = `The endpoint is not available right now (HTTP ${status}). Try again later.`;
    return new Failure('ai-unavailable', message);
  }
  if (status >= 400 || hasReason) {
    return new Failure('ai-refused', `The endpoint refused the request (HTTP ${status}).`);
  }
  const message = 'The answer is not in the chat-completions format. Check the endpoint’s address, '
    + 'and whether this network wants you to log in first.';
  return new Failure('ai-bad-answer', message);
}
