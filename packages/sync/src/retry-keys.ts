import type { ApiRequest } from './http';
import { isFailure } from '@shellhaul/model/failure';
import { v4 as randomId } from 'uuid';

/** Whether the server may have done what was asked, although the call failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isFailure(error, 'timeout', 'unreachable', 'bad-answer', 'unavailable', 'internal');
}

/** Gives the retry of a change the key of its first try, so that the server makes it once. */
export class RetryKeys {
  /** Only the latest of each subject: to invite, withdraw and invite again is no retry. */
  private readonly unanswered = new Map<string, { change: string; key: string }>();

  async send<Answer>(
    { method, path, query, body }: ApiRequest<Answer>,
    sendWith: (key: string) => Promise<Answer>,
  ): Promise<Answer> {
    const subject = path.split('/')[1]!;
    const change = JSON.stringify([method, path, query, body]);
    const earlier = this.unanswered.get(subject);
    const key = earlier?.change === change ? earlier.key : randomId();
    this.unanswered.delete(subject);
    try {
      return await sendWith(key);
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        this.unanswered.set(subject, { change, key });
      }
      throw error;
    }
  }
}
