import type { Route } from '@shellhaul/model/api/permissions';
import type { Request, Response } from 'express';
import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { refusal } from '@shellhaul/model/api/errors';
import { bodyTooLarge, MAX_BODY_BYTES } from '@shellhaul/model/api/request';
import express from 'express';

type BodyReader = (request: Request, response: Response) => Promise<void>;

function requireUtf8(_request: unknown, _response: unknown, bytes: Uint8Array): void {
  // The parser would put U+FFFD in the place of each bad byte, and so change the user's text.
  if (!isUtf8(bytes)) {
    throw new Error('Not UTF-8');
  }
}

/** Makes the function that fills `request.body`, if the route takes a body. */
export function bodyReader(route: Route): BodyReader | undefined {
  const limit = MAX_BODY_BYTES[route];
  if (limit === undefined) {
    return undefined;
  }
  const parseJson = promisify(express.json({ limit, strict: false, verify: requireUtf8 }));

  return async (request, response) => {
    try {
      await parseJson(request, response);
    } catch (error) {
      // The parser's error quotes the body, so it is neither passed on nor logged.
      throw (error as { type?: string }).type === 'entity.too.large'
        ? bodyTooLarge(limit)
        : refusal('invalid-request', 'The body is not valid JSON in UTF-8.');
    }
    if (request.body === undefined) {
      throw refusal('invalid-request', 'Send a body with Content-Type: application/json.');
    }
  };
}
