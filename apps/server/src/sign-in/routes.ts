import type { VerifyAnswer, VerifyRequest } from '@shellhaul/model/api/sign-in';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { wrongCode } from '@shellhaul/model/api/errors';
import { parseRequest } from '@shellhaul/model/api/request';
import { codeRequestSchema, verifyRequestSchema } from '@shellhaul/model/api/sign-in';
import { ensureUser } from '../accounts/sql';
import { findCaller } from '../devices/admit';
import { addPhone, revokeDevice } from '../devices/sql';
import { clientOf, hourlyLimit } from '../http/rate-limit';
import { codeMail } from './code-mail';
import { newCode, redeemCode, sealCode, storeCode } from './codes';
import { requireSignedCode } from './identity';

const HOURLY_CODES_FOR_AN_ADDRESS = 10;
const HOURLY_CODES_FOR_A_CLIENT = 60;
const HOURLY_TRIES_FOR_A_CLIENT = 120;

/** Resolves to nothing if the code is wrong, so that the try which it cost is still committed. */
function signIn(services: Services, request: VerifyRequest): Promise<VerifyAnswer | undefined> {
  const code = sealCode(services.settings.AUTH_SECRET, request.email, request.code);
  const now = services.now();
  return services.database.transaction(async (queries) => {
    if (!await redeemCode(queries, code, now)) {
      return undefined;
    }
    const userId = await ensureUser(queries, request.email, now);
    const token = await addPhone(queries, userId, request.device, now);
    const { account } = await findCaller(queries, token, now);
    return { token, account };
  });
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

      const answer = await signIn(services, body);
      if (!answer) {
        throw wrongCode();
      }
      response.json(answer);
    },

    'POST /auth/sign-out': async (_request, response, { account }) => {
      await database.transaction(queries => revokeDevice(queries, account, now()));
      response.sendStatus(204);
    },
  };
}
