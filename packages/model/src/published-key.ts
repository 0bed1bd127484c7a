import { z } from 'zod';
import { idField, requiredLineField } from './fields';
import { hostSchema } from './host';

const MAX_PUBLIC_KEY_CHARACTERS = 4000;
const MAX_PROVISIONED_HOSTS = 5000;
const MAX_EMAIL_CHARACTERS = 254;

/** All that a team learns of a member's host: where the key lets them in. */
const provisionSchema = hostSchema
  .pick({ hostname: true, port: true, username: true })
  .extend({ hostId: idField });

export const PROVISION_FIELDS = Object.keys(provisionSchema.shape);

export const publishedKeySchema = z.strictObject({
  userId: idField,
  label: requiredLineField('Label').optional(),
  fingerprint: requiredLineField('Fingerprint', 100),
  publicKey: requiredLineField('Public key', MAX_PUBLIC_KEY_CHARACTERS)
    .refine(line => /^(?:ssh|ecdsa)-\S+ AAAA/.test(line), 'Public key must be an OpenSSH one'),
  provisionedHostIds: z.array(idField).max(MAX_PROVISIONED_HOSTS),
  /** In a team only: the member's email, which the server checks. */
  publishedBy: requiredLineField('Email', MAX_EMAIL_CHARACTERS).optional(),
  /** In a team only, whose admins cannot look a member's hosts up by their ids. */
  provisionedOn: z.array(provisionSchema).max(MAX_PROVISIONED_HOSTS).optional(),
});

export type PublishedKeyData = z.infer<typeof publishedKeySchema>;
export type Provision = z.infer<typeof provisionSchema>;
