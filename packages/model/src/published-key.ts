import type { HostData } from './host';
import { z } from 'zod';
import { idField, requiredLineField } from './fields';
import { hostSchema } from './host';
import { addressOf } from './host-list';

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
  /** The addresses at the time. A host may have moved since, and a team cannot look it up. */
  provisionedOn: z.array(provisionSchema).max(MAX_PROVISIONED_HOSTS).optional(),
});

export type PublishedKeyData = z.infer<typeof publishedKeySchema>;
export type Provision = z.infer<typeof provisionSchema>;
type Login = Omit<Provision, 'hostId'>;

export function isSameLogin(left: Login, right: Login): boolean {
  return left.hostname.toLowerCase() === right.hostname.toLowerCase()
    && left.port === right.port
    && left.username === right.username;
}

/** Where a key was installed: a host's label while it has that address, or else the address. */
export function nameInstalls(
  { provisionedHostIds, provisionedOn = [] }: PublishedKeyData,
  findHost: (id: string) => HostData | undefined,
): string[] {
  const addressed = provisionedOn.map((login) => {
    const host = findHost(login.hostId);
    return host && isSameLogin(host, login) ? host.label : addressOf(login);
  });
  const addressedIds = new Set(provisionedOn.map(login => login.hostId));
  const others = provisionedHostIds.filter(id => !addressedIds.has(id));
  return [...addressed, ...others.map(id => findHost(id)?.label ?? 'a deleted host')];
}
