import type { DestinationStream, Logger } from 'pino';
import { pino } from 'pino';

/** Libraries hang rows, bodies and mail on their errors, so only these fields are logged. */
export function summarizeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  const { code, stack, cause } = error as NodeJS.ErrnoException;
  return { code, stack, cause: summarizeError(cause) };
}

/** Writes a line of JSON for each event, to standard output unless told otherwise. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: summarizeError } }, destination);
}
