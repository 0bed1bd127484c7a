import type { Library } from '../library/library';
import type { Run } from './run';
import type { RunRequest } from './run-request';
import { Failure } from '@shellhaul/model/failure';
import { v4 as randomId } from 'uuid';
import { findRouteId } from '../connections/route';
import { runSchema } from './run';
import { MAX_HISTORY_RUNS } from './run-limits';

/** One queued run for each target. If any target is at fault, none is made. */
export function newRuns(library: Library, { source, targets, order }: RunRequest): Run[] {
  if (targets.length === 0 || targets.length > MAX_HISTORY_RUNS) {
    throw new Failure('invalid-run', `Choose between 1 and ${MAX_HISTORY_RUNS} hosts.`);
  }
  const batch = targets.length > 1 ? { id: randomId(), order } : undefined;

  return targets.map(({ hostId, text, keptText, options }) => {
    const host = library.get('host', hostId);
    if (!host) {
      throw new Failure('host-missing', 'One of the hosts was deleted. Choose the hosts again.');
    }
    if (text.includes('\0')) {
      throw new Failure('invalid-run', 'A shell cannot be given a NUL character. Remove it.');
    }
    const parsed = runSchema.safeParse({
      id: randomId(),
      hostId,
      hostLabel: host.data.label,
      route: findRouteId(library, hostId),
      batch,
      source,
      commandText: keptText,
      holdsSecret: text !== keptText,
      options,
      state: 'queued',
      cancelRequested: false,
      createdAt: Date.now(),
      artifact: { state: 'none' },
    } satisfies Run);
    if (!parsed.success) {
      throw new Failure('invalid-run', `${host.data.label}: ${parsed.error.issues[0]!.message}.`);
    }
    return parsed.data;
  });
}
