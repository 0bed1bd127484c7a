import type { z } from 'zod';
import { describeIssue } from '../schema-issue';
import { refusal } from './errors';

/** Returns a part of a request cleaned by its schema, or refuses it with the rule that it broke. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw refusal('invalid-request', `${describeIssue(result.error)}.`);
  }
  return result.data;
}
