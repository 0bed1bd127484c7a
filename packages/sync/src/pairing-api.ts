import type { AskingBrowser, PairingOffer, PairingState } from '@shellhaul/model/api/pairing';
import type { ApiClient } from './api-client';
import { askingBrowserSchema, pairingCodeField, pairingOfferSchema, pairingStateSchema } from '@shellhaul/model/api/pairing';
import { parseRequest } from '@shellhaul/model/api/request';
import { z } from 'zod';

export function askForPairingCode(api: ApiClient): Promise<PairingOffer> {
  return api.call({ method: 'POST', path: '/pairing', answer: pairingOfferSchema });
}

export function readPairingState(api: ApiClient): Promise<PairingState> {
  return api.call({ method: 'GET', path: '/pairing', answer: pairingStateSchema });
}

export async function lookUpPairing(api: ApiClient, typedCode: string): Promise<AskingBrowser> {
  const body = { code: parseRequest(pairingCodeField, typedCode) };
  return api.call({ method: 'POST', path: '/pairing/look-up', body, answer: askingBrowserSchema });
}

export function confirmPairing(api: ApiClient, code: string): Promise<void> {
  return api.change({ method: 'POST', path: '/pairing/confirm', body: { code }, answer: z.void() });
}
