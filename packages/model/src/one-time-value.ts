import { z } from 'zod';

/** A variable's value that was given for one command, and is not in the Library. */
export const oneTimeValueSchema = z.object({
  name: z.string(),
  /** A stored secret has none. Its variable then needs a value, whatever the Library holds. */
  value: z.string().optional(),
  isSecret: z.boolean(),
  /** False when it was given for the hosts that had no value: the others then keep their own. */
  overridesSaved: z.boolean(),
});

export type OneTimeValue = z.infer<typeof oneTimeValueSchema>;
