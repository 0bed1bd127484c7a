import type { VerifyAnswer, VerifyRequest } from '@shellhaul/model/api/sign-in';
import type { Request } from 'express';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { wrongCode } from '@shellhaul/model/api/errors';
import { parseRequest } from '@shellhaul/model/api/request';
import { codeRequestSchema, verifyRequestSchema } from '@shellhaul/model/api/sign-in';
import { ensureUser } from '../accounts/sql';
import { findCaller } from '../devices/admit';
import { addPhone, revokeDevice } from '../devices/sql';
import { newToken, tokenFrom } from '../devices/token';
import { clientOf } from '../http/client-address';
import { once, retryKeyOf } from '../http/once';
import { hourlyLimit } from '../http/rate-limit';
import { codeMail } from './code-mail';
import { newCode, redeemCode, sealCode, storeCode } from './codes';
import { requireSignedCode } from './identity';

const HOURLY_CODES_FOR_AN_ADDRESS = 10;
const HOURLY_CODES_FOR_A_CLIENT = 60;
const HOURLY_TRIES_FOR_A_CLIENT = 120;

/** A retry gets the session of its first try, so a code never makes a second. */
async function signIn(
  services: Services,
  request: Request,
  { email, code, device }: VerifyRequest,
): Promise<VerifyAnswer> {
  const secret = services.settings.AUTH_SECRET;
  const now = services.now();
  const proof = `${email} ${code} ${device.publicIdentityKey}`;
  const retryKey = retryKeyOf(request);
  const token = retryKey ? tokenFrom(secret, `${retryKey} ${proof}`) : newToken();

  // A wrong code is refused only afterwards, so that the try which it cost is committed.
  const isSignedIn = await once(services, request, async (queries) => {
    if (!await redeemCode(queries, sealCode(secret, email, code), now)) {
      return false;
    }
    await addPhone(queries, await ensureUser(queries, email, now), device, now, token);
    return true;
  }, proof);
  if (!isSignedIn) {
    throw wrongCode();
  }
  const { account } = await findCaller(services.database, token, now);
  return { token, account };
}

export function signInRoutes(
  services: Services,
): Handlers<'POST /auth/code' | 'POST /auth/verify' | 'POST /auth/sign-out'> {
  const { database, mailer, settings, now } = services;
  const countCodeForAddress = hourlyLimit(services, 'address-codes', HOURLY_CODES_FOR_AN_ADDRESS);
  const countCodeForClient = hourlyLimit(services, 'client-codes', HOURLY_CODES_FOR_A_CLIENT);
  const countTryForClient = hourlyLimit(services, 'client-tries', HOURLY_TRIES_FOR_A_CLIENT);

  return {
    'POST /auth/code': async (request, response) => {
      const { email } = parseRequest(codeRequestSchema, request.body);
      await countCodeForClient(clientOf(request), response);
      await countCodeForAddress(email, response);

      const code = newCode();
      await storeCode(database, sealCode(settings.AUTH_SECRET, email, code), now());
      await mailer.send(codeMail(email, code, settings.PUBLIC_URL));
      response.sendStatus(204);
    },

    'POST /auth/verify': async (request, response) => {
      const body = parseRequest(verifyRequestSchema, request.body);
      await countTryForClient(clientOf(request), response);
      requireSignedCode(body);
      response.json(await signIn(services, request, body));
    },

    'POST /auth/sign-out': async (request, response, { account }) => {
      await once(services, request, queries => revokeDevice(queries, account, now()));
      response.sendStatus(204);
    },
  };
}
