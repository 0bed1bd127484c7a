import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { CODE_DIGITS } from '@shellhaul/model/api/sign-in';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
  /** The sign-in code in its text, if it has one. */
  code: string | undefined;
}

export interface MailCatcher {
  smtpUrl: string;
  stop: () => Promise<void>;
}

/** A loopback SMTP server that delivers nothing. `onMail` runs before the sender is answered. */
export async function startMailCatcher(onMail: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address);
        onMail({ to, subject, text, code: CODE.exec(text)?.[0] });
        done();
      }, done);
    },
  });
  smtp.on('error', error => console.error(`Mail catcher: ${error.message}`));

  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
