/**
 * A failure that the product expects. Its message is a sentence for the user, saying what happened
 * and what to do. Code tells failures apart by `kind`, never by class or message.
 */
export class Failure<Kind extends string = string> extends Error {
  readonly kind: Kind;

  constructor(kind: Kind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

/** Whether `error` is a failure of one of `kinds`, or of any kind when none is given. */
export function isFailure<Kind extends string>(
  error: unknown,
  ...kinds: Kind[]
): error is Failure<Kind> {
  if (!(error instanceof Error && 'kind' in error)) {
    return false;
  }
  return kinds.length === 0 || kinds.includes(error.kind as Kind);
}

/** The sentence to show for anything that was thrown. */
export function describeError(error: unknown): string {
  if (isFailure(error)) {
    return error.message;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return `Something unexpected went wrong: ${detail}`;
}
