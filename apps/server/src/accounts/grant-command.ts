import type { Entitlement } from '@shellhaul/model/access';
import { parseArgs } from 'node:util';
import { emailField } from '@shellhaul/model/api/sign-in';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { z } from 'zod';

const USAGE = 'Usage: npm run admin -- grant EMAIL [--core | --no-core] [--until DATE] [--seats N]';

/** A bare date includes that whole day, in UTC. */
const untilField = z.union([
  z.iso.date().transform(date => `${date}T23:59:59.999Z`),
  z.iso.datetime({ offset: true }).transform(time => new Date(time).toISOString()),
], '--until takes a date such as 2030-12-31, or a time such as 2030-12-31T18:00:00Z');

const commandSchema = z.object({
  positionals: z.tuple(
    [z.literal('grant', 'The only command is grant'), emailField],
    'Give the command and one email address',
  ),
  values: z.object({
    core: z.boolean().optional(),
    until: untilField.optional(),
    seats: z.string().regex(/^\d{1,6}$/, '--seats takes a number').transform(Number).optional(),
  }).refine(values => Object.keys(values).length > 0, 'Say what to grant'),
});

function misuse(cause: string): Failure {
  return new Failure('usage', `${cause}\n${USAGE}`);
}

function splitArguments(args: string[]): unknown {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      allowNegative: true,
      options: { core: { type: 'boolean' }, until: { type: 'string' }, seats: { type: 'string' } },
    });
  } catch (error) {
    throw misuse((error as Error).message);
  }
}

export function readGrantCommand(args: string[]): { email: string; changes: Partial<Entitlement> } {
  const command = commandSchema.safeParse(splitArguments(args));
  if (!command.success) {
    throw misuse(`${command.error.issues[0]!.message}.`);
  }
  const [, email] = command.data.positionals;
  const { core, until, seats } = command.data.values;
  return { email, changes: { core, subscriptionActiveUntil: until, seats, source: 'operator' } };
}

export function describeEntitlement({ core, subscriptionActiveUntil, seats }: Entitlement): string {
  const subscription = subscriptionActiveUntil === null
    ? 'no subscription'
    : `a subscription until ${subscriptionActiveUntil}`;
  return `${core ? 'Core' : 'no Core purchase'}, ${subscription} and ${countOf(seats, 'seat')}`;
}
