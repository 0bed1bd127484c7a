import { z } from 'zod';
import { idField, requiredLineField } from './fields';

const MAX_PUBLIC_KEY_CHARACTERS = 4000;
const MAX_PROVISIONED_HOSTS = 5000;

export const publishedKeySchema = z.strictObject({
  userId: idField,
  label: requiredLineField('Label').optional(),
  fingerprint: requiredLineField('Fingerprint', 100),
  publicKey: requiredLineField('Public key', MAX_PUBLIC_KEY_CHARACTERS)
    .refine(line => /^(?:ssh|ecdsa)-\S+ AAAA/.test(line), 'Public key must be an OpenSSH one'),
  provisionedHostIds: z.array(idField).max(MAX_PROVISIONED_HOSTS),
});

export type PublishedKeyData = z.infer<typeof publishedKeySchema>;
