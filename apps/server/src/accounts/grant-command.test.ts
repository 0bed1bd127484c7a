import { expect, it } from 'vitest';
import { readGrantCommand } from './grant-command';

it('cleans the address as sign-in does', () => {
  expect(readGrantCommand(['grant', 'Ada@Example.org', '--core']).email).toBe('ada@example.org');
});

it.each([
  ['--core', { core: true }],
  ['--no-core', { core: false }],
  ['--seats 5', { seats: 5 }],
  ['--until 2030-12-31', { subscriptionActiveUntil: '2030-12-31T23:59:59.999Z' }],
  ['--until 2030-12-31T12:00:00+02:00', { subscriptionActiveUntil: '2030-12-31T10:00:00.000Z' }],
])('reads %s', (options, changes) => {
  const command = readGrantCommand(['grant', 'ada@example.org', ...options.split(' ')]);

  expect(command.changes).toEqual({ ...changes, source: 'operator' });
});

it.each([
  ['revoke ada@example.org --core', 'The only command is grant'],
  ['grant --core', 'one email address'],
  ['grant ada --core', 'Enter an email address'],
  ['grant ada@example.org', 'Say what to grant'],
  ['grant ada@example.org --until 2030-02-30', '--until takes a date'],
  ['grant ada@example.org --seats many', '--seats takes a number'],
  ['grant ada@example.org --forever', 'Unknown option'],
])('refuses "%s"', (line, cause) => {
  expect(() => readGrantCommand(line.split(' '))).toThrow(cause);
});
