import { expect, it } from 'vitest';
import { readSettings, settingsSchema } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://shellhaul@127.0.0.1/shellhaul',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Shellhaul <codes@shellhaul.test>',
  PUBLIC_URL: 'https://sync.shellhaul.test',
  AUTH_SECRET: 'x'.repeat(32),
};

function read(changes) {
  return readSettings(settingsSchema, { ...REQUIRED, ...changes });
}

it('listens on loopback and trusts no proxy unless told otherwise', () => {
  expect(read({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080, TRUST_PROXY: 0 });
});

it('names every setting that is missing', () => {
  expect(() => read({ SMTP_URL: undefined, AUTH_SECRET: '' }))
    .toThrow(/^SMTP_URL is not set\..*\nAUTH_SECRET is not set\./);
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/shellhaul'],
  ['DATABASE_URL', 'postgres://me:pass#word@127.0.0.1/shellhaul'],
  ['SMTP_URL', 'mail.shellhaul.test'],
  ['AUTH_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('refuses %s=%s', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} is not valid. It must be`);
});

it.each([
  'postgres:///shellhaul?host=/run/postgresql',
  'postgresql://shellhaul@/shellhaul?host=/run/postgresql',
])('takes the socket address %s', (DATABASE_URL) => {
  expect(read({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

it.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s', (text, value) => {
  expect(read({ TRUST_PROXY: text }).TRUST_PROXY).toEqual(value);
});
