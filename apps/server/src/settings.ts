import { Failure } from '@shellhaul/model/failure';
import { z } from 'zod';

const MIN_SECRET_CHARACTERS = 32;

const proxyField = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListField = z.string()
  .transform(list => list.split(',').map(proxy => proxy.trim()))
  .pipe(z.array(proxyField));

/** Each description finishes the sentence "It must be…". */
export const settingsSchema = z.object({
  DATABASE_URL: z.string()
    .regex(/^postgres(?:ql)?:\/\//)
    // For a socket, PostgreSQL's addresses can have a user and no host, which URLs cannot.
    .refine(url => URL.canParse(url.replace('@/', '@localhost/')))
    .describe('a PostgreSQL address, such as postgres://user:password@host/shellhaul'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ })
    .describe('a mail server\'s address, such as smtps://user:password@host'),
  MAIL_FROM: z.string()
    .includes('@')
    .describe('the sender of sign-in codes, such as Shellhaul <codes@example.org>'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ })
    .describe('the address at which people reach this server, such as https://sync.example.org'),
  AUTH_SECRET: z.string()
    .min(MIN_SECRET_CHARACTERS)
    .describe(`at least ${MIN_SECRET_CHARACTERS} random characters, as from openssl rand -hex 32`),
  HOST: z.string()
    .default('127.0.0.1'),
  PORT: z.coerce.number()
    .pipe(z.int().min(0).max(65_535))
    .default(8080)
    .describe('a port number'),
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), proxyListField])
    .default(0)
    .describe('the number of proxies in front of this server, or a list of their addresses'),
  WORKSPACE_QUOTA_MB: z.coerce.number()
    .positive()
    .default(100)
    .describe('how many megabytes of synced records an account or a team may keep'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the variables that `schema` names, or fails with a line for each that is at fault. */
export function readSettings<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  environment: NodeJS.ProcessEnv,
): z.infer<z.ZodObject<Shape>> {
  const given = Object.fromEntries(Object.keys(schema.shape).map((name) => {
    return [name, environment[name]?.trim() || undefined];
  }));
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faulty = new Set(result.error.issues.map(issue => String(issue.path[0])));
  const lines = [...faulty].map((name) => {
    const fault = given[name] === undefined ? 'is not set' : 'is not valid';
    return `${name} ${fault}. It must be ${schema.shape[name]?.description}.`;
  });
  throw new Failure('invalid-settings', lines.join('\n'));
}
