import { runOptionsSchema } from '@shellhaul/model/saved-command';
import { z } from 'zod';
import { runOrderSchema, runSourceSchema } from './run-request';

const endingSchema = z.discriminatedUnion('kind', [
  /** A shell reports a signal as a code above 128, but a program may exit with that code too. */
  z.object({ kind: z.literal('exit'), code: z.int(), likelySignal: z.string().optional() }),
  z.object({ kind: z.literal('signal'), signal: z.string() }),
  /** Unless `confirmed`, the command may still be running. */
  z.object({ kind: z.literal('timeout'), confirmed: z.boolean() }),
  z.object({ kind: z.literal('cancelled'), confirmed: z.boolean() }),
  /** An earlier host of a one-at-a-time batch did not succeed. */
  z.object({ kind: z.literal('skipped') }),
  z.object({ kind: z.literal('not-connected'), message: z.string() }),
  z.object({ kind: z.literal('not-started'), message: z.string() }),
  z.object({ kind: z.literal('lost') }),
  z.object({ kind: z.literal('unknown'), message: z.string() }),
]);

const artifactSchema = z.discriminatedUnion('state', [
  /** None is declared, or it has not been looked for. `problem` is why looking failed. */
  z.object({ state: z.literal('none'), problem: z.string().optional() }),
  z.object({ state: z.literal('missing'), path: z.string(), reason: z.string() }),
  z.object({
    state: z.enum(['available', 'retrieved']),
    path: z.string(),
    size: z.number(),
    modifiedSeconds: z.number(),
    olderThanRun: z.boolean(),
    transferId: z.string().optional(),
  }),
]);

/** What the user wrote. People type passwords into commands, so it is stored sealed. */
export const runTextSchema = z.object({ source: runSourceSchema, commandText: z.string() });

/** Times are milliseconds since 1970 by the phone's clock, unless their name says otherwise. */
export const runFactsSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  hostLabel: z.string(),
  /** The account and machine that were reviewed. Only the user points the run at another. */
  route: z.string().optional(),
  batch: z.object({ id: z.string(), order: runOrderSchema }).optional(),
  /** Whether `commandText` has a placeholder where the host gets a secret value. */
  holdsSecret: z.boolean(),
  options: runOptionsSchema,
  state: z.enum(['queued', 'connecting', 'running', 'succeeded', 'failed', 'cancelled']),
  /** A `plain` run has no supervisor on the host, so it needs its connection. */
  mode: z.enum(['supervised', 'plain']).optional(),
  cancelRequested: z.boolean(),
  createdAt: z.number(),
  startedAt: z.number().optional(),
  /** By the host's clock. It is there once the host has confirmed the start. */
  hostStartedSeconds: z.number().optional(),
  /** When the run was last known to be in contact. */
  heardAt: z.number().optional(),
  endedAt: z.number().optional(),
  ending: endingSchema.optional(),
  /** The host could not record all of the output. */
  diskFilled: z.boolean().optional(),
  artifact: artifactSchema,
});

export const runSchema = runFactsSchema.extend(runTextSchema.shape);

export type RunEnding = z.infer<typeof endingSchema>;
export type RunText = z.infer<typeof runTextSchema>;
export type Artifact = z.infer<typeof artifactSchema>;

/** What a live run is waiting for, beyond what its state says. */
export type RunWait
  = | { kind: 'tap' }
    | { kind: 'channel' }
    | { kind: 'contact'; message?: string }
    /** `prompt` is the unfinished last line. It is empty when the run has only gone quiet. */
    | { kind: 'answer'; prompt: string };

export type Run = z.infer<typeof runSchema> & {
  wait?: RunWait;
  /** Its text is a stand-in: the app is not yet on the screen, or another phone sealed it. */
  isSealed?: boolean;
};
export type RunState = Run['state'];

export function isLive(run: Run): boolean {
  return run.ending === undefined;
}

export function stateAfter(ending: RunEnding): RunState {
  if (ending.kind === 'cancelled' || ending.kind === 'skipped') {
    return 'cancelled';
  }
  return ending.kind === 'exit' && ending.code === 0 ? 'succeeded' : 'failed';
}
