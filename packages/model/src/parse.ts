import type { z } from 'zod';
import { Failure } from './failure';

/** Returns `input` cleaned by `schema`, or fails with the first rule that it breaks. */
export function parseOrFail<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  failureKind: string = 'invalid-input',
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Failure(failureKind, result.error.issues[0]!.message);
  }
  return result.data;
}
