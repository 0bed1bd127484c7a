import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { summarizeError } from '../logger';

/** One line for each request. Headers, queries and bodies are left out: they can hold secrets. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: summarizeError,
    },
    customLogLevel: (_request, response) => response.statusCode >= 500 ? 'error' : 'info',
  });
}
