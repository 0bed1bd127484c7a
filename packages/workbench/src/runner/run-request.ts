import type { RunOptions } from '@shellhaul/model/saved-command';
import { oneTimeValueSchema } from '@shellhaul/model/one-time-value';
import { runOptionsSchema } from '@shellhaul/model/saved-command';
import { z } from 'zod';

/** The Composer's draft, its variables unresolved. "Run again" takes it back through review. */
export const runSourceSchema = z.object({
  /** The saved command's title, when the draft came from one. */
  title: z.string().optional(),
  body: z.string(),
  options: runOptionsSchema,
  oneTimeValues: z.array(oneTimeValueSchema).optional(),
});

/** `one-at-a-time` goes in the order of the targets, and stops at the first failure. */
export const runOrderSchema = z.enum(['together', 'one-at-a-time']);

export type RunSource = z.infer<typeof runSourceSchema>;
export type RunOrder = z.infer<typeof runOrderSchema>;

/** What the user reviewed for one host. */
export interface RunTarget {
  hostId: string;
  /** Exactly what the host runs. Where it differs from `keptText`, it stays in memory only. */
  text: string;
  /** What history shows: `text`, with each secret value left as its placeholder. */
  keptText: string;
  /** With variables resolved. These are stored, so they must hold no secret value. */
  options: RunOptions;
}

export interface RunRequest {
  source: RunSource;
  targets: RunTarget[];
  order: RunOrder;
}

/** One host gives a run. Several give a batch, which has a result table. */
export type Started = { kind: 'run'; runId: string } | { kind: 'batch'; batchId: string };

/** Something that review tells the user before a run starts. */
export interface RunNote {
  kind: 'queued' | 'one-at-a-time' | 'first-run' | 'needs-connection';
  text: string;
}
