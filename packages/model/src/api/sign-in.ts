import { z } from 'zod';
import { accountSchema } from './account';
import { deviceNameField } from './devices';

export const CODE_DIGITS = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_TRIES = 5;
const MAX_EMAIL_CHARACTERS = 254;
const EMAIL_MESSAGE = 'Enter an email address, such as you@example.org';

export const emailField = z.string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_CHARACTERS, EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }));

/** People type and paste codes with spaces or a dash. */
export const codeField = z.string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `The code has ${CODE_DIGITS} digits`);

/** The body of `POST /auth/code`. */
export const codeRequestSchema = z.object({ email: emailField });

/** The body of `POST /auth/verify`. */
export const verifyRequestSchema = z.object({
  email: emailField,
  code: codeField,
  device: z.object({
    name: deviceNameField,
    publicIdentityKey: z.base64().length(44, 'Must be an ed25519 public key in base64'),
    /** Made by the identity key, over the code's digits. */
    signature: z.base64().length(88, 'Must be an ed25519 signature in base64'),
  }),
});

export const verifyAnswerSchema = z.object({ token: z.string(), account: accountSchema });

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyAnswer = z.infer<typeof verifyAnswerSchema>;
