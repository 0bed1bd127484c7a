import type { ErrorAnswer, ErrorCode } from '@shellhaul/model/api/errors';
import type { Failure } from '@shellhaul/model/failure';
import type { ErrorRequestHandler } from 'express';
import { ERROR_STATUS, isRefusal, refusal } from '@shellhaul/model/api/errors';

function asRefusal(error: unknown): Failure<ErrorCode> {
  if (isRefusal(error)) {
    return error;
  }
  if (error instanceof URIError) {
    return refusal('invalid-request', 'The address holds a broken percent escape.');
  }
  return refusal('internal', 'Something went wrong on the server. Try again.', error);
}

// Express tells an error handler by its four parameters.
export const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const failure = asRefusal(error);
  const status = ERROR_STATUS[failure.kind];
  if (status >= 500) {
    // The request's log line reports this.
    response.err = failure;
  }
  const answer: ErrorAnswer = { error: { code: failure.kind, message: failure.message } };
  response.status(status).json(answer);
};
