import type { Started } from '@shellhaul/workbench/runner/run-request';

export function routeOfRun(runId: string): string {
  return `/runs/${runId}`;
}

export function routeOfBatch(batchId: string): string {
  return `/batches/${batchId}`;
}

export function routeOfStarted(started: Started): string {
  return started.kind === 'run' ? routeOfRun(started.runId) : routeOfBatch(started.batchId);
}

export function routeOfNewRun(hostId: string | undefined): string {
  return hostId === undefined ? '/composer' : `/composer?hostId=${hostId}`;
}
