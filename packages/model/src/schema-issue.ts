import type { z } from 'zod';

const MAX_FIELD_NAME_CHARACTERS = 40;

/** The first rule that a value broke, with the field's name and never its content. */
export function describeIssue(error: z.ZodError): string {
  const issue = error.issues[0]!;
  if (issue.code === 'unrecognized_keys') {
    return `The field "${issue.keys[0]!.slice(0, MAX_FIELD_NAME_CHARACTERS)}" is not allowed`;
  }
  return issue.path.length === 0 ? issue.message : `${issue.message} (${issue.path.join('.')})`;
}
