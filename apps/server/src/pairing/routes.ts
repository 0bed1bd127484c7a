import type { PairingOffer } from '@shellhaul/model/api/pairing';
import type { Request, Response } from 'express';
import type { Buffer } from 'node:buffer';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { alreadyPaired, PAIRING_LIFETIME_MS, pairingRequestSchema, wrongPairingCode } from '@shellhaul/model/api/pairing';
import { parseRequest } from '@shellhaul/model/api/request';
import { readBrowserToken, setBrowserToken } from '../devices/browser-cookie';
import { newToken } from '../devices/token';
import { clientOf, networkAddressOf } from '../http/client-address';
import { once } from '../http/once';
import { hourlyLimit } from '../http/rate-limit';
import { requireSameOrigin } from '../http/same-origin';
import { browserName } from './browser-name';
import { newPairingCode, sealPairingCode } from './code';
import { confirmPairing, findAskingBrowser, readPairingState, storePairing, withdrawPairing } from './sql';

const HOURLY_CODES_FOR_A_CLIENT = 120;
const HOURLY_TRIES_FOR_A_CLIENT = 120;
const HOURLY_TRIES_FOR_A_USER = 30;

type PairingRoute
  = 'POST /pairing' | 'GET /pairing' | 'POST /pairing/look-up' | 'POST /pairing/confirm';

/** As in RFC 8628, a code only names a browser. What the phone trusts is that browser's cookie. */
export function pairingRoutes(services: Services): Handlers<PairingRoute> {
  const { database, settings, now } = services;
  const countCode = hourlyLimit(services, 'client-pairings', HOURLY_CODES_FOR_A_CLIENT);
  const countClientTry = hourlyLimit(services, 'client-pairing-tries', HOURLY_TRIES_FOR_A_CLIENT);
  const countUserTry = hourlyLimit(services, 'user-pairing-tries', HOURLY_TRIES_FOR_A_USER);

  /** Counts a try, and resolves to its code as the database knows it. */
  async function takeTry(request: Request, response: Response, userId: string): Promise<Buffer> {
    const { code } = parseRequest(pairingRequestSchema, request.body);
    await countUserTry(userId, response);
    await countClientTry(clientOf(request), response);
    return sealPairingCode(settings.AUTH_SECRET, code);
  }

  return {
    'POST /pairing': async (request, response) => {
      requireSameOrigin(request, settings);
      await countCode(clientOf(request), response);
      const earlierToken = readBrowserToken(request, settings) ?? '';
      const earlier = await readPairingState(database, earlierToken, now());
      if (earlier.kind === 'paired') {
        throw alreadyPaired();
      }
      await withdrawPairing(database, earlierToken);

      const code = newPairingCode();
      const token = newToken();
      const id = await storePairing(database, {
        codeHmac: sealPairingCode(settings.AUTH_SECRET, code),
        token,
        name: browserName(request.get('User-Agent')),
        networkAddress: networkAddressOf(request),
      }, now());
      const offer: PairingOffer = { id, code, expiresInMs: PAIRING_LIFETIME_MS };
      setBrowserToken(response, settings, token);
      response.status(201).json(offer);
    },

    'GET /pairing': async (request, response) => {
      const token = readBrowserToken(request, settings) ?? '';
      const state = await readPairingState(database, token, now());
      if (state.kind === 'paired') {
        // Each visit renews the cookie.
        setBrowserToken(response, settings, token);
      }
      response.json(state);
    },

    'POST /pairing/look-up': async (request, response, { account }) => {
      const codeHmac = await takeTry(request, response, account.userId);
      const browser = await findAskingBrowser(database, codeHmac, now());
      if (!browser) {
        throw wrongPairingCode();
      }
      response.json(browser);
    },

    'POST /pairing/confirm': async (request, response, { account }) => {
      const codeHmac = await takeTry(request, response, account.userId);
      const isPaired = await once(services, request, (queries) => {
        return confirmPairing(queries, codeHmac, account, now());
      });
      if (!isPaired) {
        throw wrongPairingCode();
      }
      response.sendStatus(204);
    },
  };
}
