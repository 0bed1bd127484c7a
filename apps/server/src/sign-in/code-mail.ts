import type { Mail } from '../mailer';
import { CODE_LIFETIME_MINUTES } from '@shellhaul/model/api/sign-in';

export function codeMail(to: string, code: string, publicUrl: string): Mail {
  return {
    to,
    subject: 'Your Shellhaul sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `Enter it in the Shellhaul app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for it, ignore this email and give the code to nobody.',
      `Sent by ${publicUrl}`,
    ].join('\n\n'),
  };
}
