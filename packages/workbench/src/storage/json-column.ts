import { z } from 'zod';

/** The schema of a TEXT column that holds `schema` as JSON. */
export function jsonColumn<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.string().transform((text): unknown => JSON.parse(text)).pipe(schema);
}
