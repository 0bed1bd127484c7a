import type { AiEndpoint } from '@shellhaul/workbench/assistant/setup-form';
import type { AddressInfo } from 'node:net';
import type { ChatBody, Reply } from './replies';
import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { REPLIES } from './replies';

const KEY = 'stand-in-key';
const MAX_REQUESTS_KEPT = 100;

export interface AiStandIn {
  endpoint: AiEndpoint;
  key: string;
  /** One line for the developer. */
  summary: string;
  /** By the model that a request names. A test may add its own. */
  replies: Map<string, Reply>;
  /** What it was sent, newest first. */
  requests: { authorization: string | undefined; body: ChatBody }[];
  stop: () => Promise<void>;
}

/** Speaks the chat-completions format, with no model behind it. */
export async function startAiStandIn(host = '127.0.0.1', port = 0): Promise<AiStandIn> {
  const replies = new Map(Object.entries(REPLIES));
  const requests: AiStandIn['requests'] = [];

  const app = express().use(cors({ exposedHeaders: 'Retry-After' }));
  app.post('/v1/chat/completions', express.json(), (request, response) => {
    const { body, headers: { authorization } } = request;
    requests.unshift({ authorization, body });
    requests.splice(MAX_REQUESTS_KEPT);

    const reply = replies.get(body?.model);
    if (authorization !== `Bearer ${KEY}`) {
      response.status(401).json({ error: { message: 'Incorrect API key provided.' } });
    } else if (reply) {
      reply(response, body);
    } else {
      const message = `The models here are ${[...replies.keys()].join(', ')}.`;
      response.status(404).json({ error: { message } });
    }
  });

  const server = app.listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}/v1`;
  return {
    endpoint: { url, model: 'stand-in' },
    key: KEY,
    summary: `${url}  (offered in the AI settings; its key is ${KEY})`,
    replies,
    requests,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
