import type { AxiosResponse } from 'axios';
import type { Message } from './question';
import type { AiEndpoint } from './setup-form';
import { Failure } from '@shellhaul/model/failure';
import { fetchAdapter } from '@shellhaul/sync/fetch-adapter';
import axios, { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';
import { explainRefusal } from './refusal';

const ANSWER_TIMEOUT_MS = 120_000;
const MAX_RESPONSE_BYTES = 256 * 1024;

/** Some servers give the content in parts, with the model's reasoning as a part of its own. */
const partsSchema = z.array(z.object({ type: z.string(), text: z.string().optional() }))
  .transform(parts => parts.filter(part => part.type === 'text').map(part => part.text).join(''));

const completionSchema = z.object({
  choices: z.array(z.object({
    message: z.object({
      content: z.union([z.string(), partsSchema]).nullish(),
      refusal: z.string().nullish(),
    }),
    finish_reason: z.string().nullish(),
  })),
});

const EARLY_FINISHES = ['length', 'model_length', 'content_filter', 'error'];

export interface ChatRequest extends AiEndpoint {
  key: string;
  messages: Message[];
  signal: AbortSignal;
  timeoutMs?: number;
}

export interface Completion {
  text: string;
  isCutOff: boolean;
}

/** Makes one chat-completions call. It sets no options, since servers differ on those they take. */
export async function complete(request: ChatRequest): Promise<Completion> {
  const response = await post(request);
  const choice = completionSchema.safeParse(response.data).data?.choices[0];
  if (response.status !== 200 || !choice) {
    throw explainRefusal(response, request.key);
  }
  return {
    text: choice.message.content ?? choice.message.refusal ?? '',
    isCutOff: EARLY_FINISHES.includes(choice.finish_reason ?? ''),
  };
}

async function post(request: ChatRequest): Promise<AxiosResponse<unknown>> {
  const { url, model, key, messages, signal, timeoutMs = ANSWER_TIMEOUT_MS } = request;
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    return await axios.post(`${url}/chat/completions`, { model, messages, stream: false }, {
      headers: { Authorization: `Bearer ${key}` },
      adapter: fetchAdapter,
      withCredentials: false,
      maxContentLength: MAX_RESPONSE_BYTES,
      signal: AbortSignal.any([signal, timeout]),
    });
  } catch (error) {
    // axios's error holds the request's headers, key included, so it is not kept as a cause.
    if (timeout.aborted) {
      throw new Failure('timeout', 'The model took too long. Try again, or use a faster one.');
    }
    if (isAxiosError(error) && error.code === AxiosError.ERR_BAD_RESPONSE) {
      throw new Failure('ai-bad-answer', 'The answer is too long to show. Ask for a shorter one.');
    }
    const message = 'The endpoint could not be reached. Check your connection and its address.';
    throw new Failure('unreachable', message);
  }
}
