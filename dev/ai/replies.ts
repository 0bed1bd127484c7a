import type { Message } from '@shellhaul/workbench/assistant/question';
import type { Response } from 'express';

const SLOW_MS = 45_000;

const SAMPLE = `\`\`\`sh
du -ah . | sort -rh | head -n 10
\`\`\`

**The stand-in gives this answer to every question.** It lists the ten largest items here:

- \`du -ah .\` prints the size of each file and folder.
- \`sort -rh\` puts the largest first.
- \`head -n 10\` keeps the top ten.`;

export interface ChatBody {
  model: string;
  messages: Message[];
}

export type Reply = (response: Response, body: ChatBody) => void;

export function saying(content: unknown, finishReason = 'stop'): Reply {
  return (response, { model }) => response.json({
    object: 'chat.completion',
    model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

/** A developer picks one by typing its name as the model. */
export const REPLIES: Record<string, Reply> = {
  'stand-in': saying(SAMPLE),
  'thinking': saying(`<think>\nPerhaps\n\`\`\`sh\nls -lS\n\`\`\`\n</think>\n\n${SAMPLE}`),
  'several': saying(`${SAMPLE}\n\nFor this folder’s own files alone:\n\n\`\`\`sh\nls -lhS\n\`\`\``),
  'cut-off': saying('This lists the largest items:\n\n```sh\ndu -ah . | so', 'length'),
  'garbled': response => response.send('<!doctype html><title>Log in to this network</title>'),
  'rate-limited': (response) => {
    response.status(429).set('Retry-After', '20').json({ error: { message: 'Slow down.' } });
  },
  'slow': (response, body) => {
    const timer = setTimeout(() => saying(SAMPLE)(response, body), SLOW_MS);
    response.on('close', () => clearTimeout(timer));
  },
};
