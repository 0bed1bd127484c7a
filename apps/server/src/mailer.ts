import type { Settings } from './settings';
import { refusal } from '@shellhaul/model/api/errors';
import { createTransport } from 'nodemailer';

/** Shorter than a client waits, so that the user learns what failed. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      try {
        // As an object, the address is never read as a list of several.
        const recipient = { name: '', address: to };
        await transport.sendMail({ ...content, from: settings.MAIL_FROM, to: recipient });
      } catch (error) {
        const message = 'The email could not be sent. Check the address, or try again soon.';
        throw refusal('mail-failed', message, error);
      }
    },
  };
}
