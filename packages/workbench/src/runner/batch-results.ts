import type { Atom } from 'jotai/vanilla';
import type { RunnerParts } from './active-run';
import type { RunOutputs } from './output/run-outputs';
import type { Run, RunState } from './run';
import { describeError } from '@shellhaul/model/failure';
import { fromByteArray } from 'base64-js';
import { atom } from 'jotai/vanilla';
import { unwrap } from 'jotai/vanilla/utils';
import pLimit from 'p-limit';
import { paced } from '../paced-atom';
import { readableText } from './output/output-text';
import { isLive } from './run';
import { statusOf } from './run-wording';

const EXCERPT_BYTES = 400;
const EXCERPT_LINES = 6;
const MOST_URGENT_FIRST: RunState[]
  = ['failed', 'running', 'connecting', 'queued', 'cancelled', 'succeeded'];

/** Hosts whose runs have the same outcome, artifact state and output. */
export interface ResultGroup {
  key: string;
  runs: [Run, ...Run[]];
  /** The last lines of that output. */
  excerpt: string;
}

export interface BatchResults {
  runs: Run[];
  groups: ResultGroup[];
}

interface OutputSummary {
  digest: string;
  excerpt: string;
}

/** The runs that "Retry failed" takes: those that failed, and those that a failure kept back. */
export function runsToRetry(runs: Run[]): Run[] {
  return runs.filter(run => run.state === 'failed' || run.ending?.kind === 'skipped');
}

/** A batch's result table. It has no value until the outputs have first been compared. */
export function batchResults(parts: RunnerParts, batchId: string): Atom<BatchResults | undefined> {
  const summaries = new Map<string, Promise<OutputSummary>>();
  const inTurn = pLimit(1);
  const all = paced(parts.core.store, parts.log.all);

  async function summaryOf(run: Run): Promise<OutputSummary> {
    if (isLive(run)) {
      return { digest: '', excerpt: '' };
    }
    const summary = summaries.get(run.id) ?? inTurn(() => summarize(parts.outputs, run.id));
    summaries.set(run.id, summary);
    return summary;
  }

  const results = atom(async (get) => {
    const runs = get(all).filter(run => run.batch?.id === batchId);
    return { runs, groups: groupRuns(runs, await Promise.all(runs.map(summaryOf))) };
  });
  return unwrap(results, previous => previous);
}

async function summarize(outputs: RunOutputs, runId: string): Promise<OutputSummary> {
  try {
    const tail = await outputs.read(runId);
    const hash = await crypto.subtle.digest('SHA-256', new Uint8Array(tail.since(0)));
    const lines = readableText(tail.since(tail.end - EXCERPT_BYTES)).trimEnd().split('\n');
    const isCut = lines.length > EXCERPT_LINES || tail.end > EXCERPT_BYTES;
    return {
      digest: `${tail.end} ${fromByteArray(new Uint8Array(hash))}`,
      excerpt: (isCut ? '…\n' : '') + lines.slice(-EXCERPT_LINES).join('\n'),
    };
  } catch (error) {
    return { digest: runId, excerpt: describeError(error) };
  }
}

function groupRuns(runs: Run[], summaries: OutputSummary[]): ResultGroup[] {
  const groups = new Map<string, ResultGroup>();
  runs.forEach((run, index) => {
    const { digest, excerpt } = summaries[index]!;
    const key = `${run.state} ${statusOf(run).label} ${run.artifact.state} ${digest}`;
    const group = groups.get(key);
    if (group) {
      group.runs.push(run);
    } else {
      groups.set(key, { key, runs: [run], excerpt });
    }
  });
  const urgency = (group: ResultGroup): number => MOST_URGENT_FIRST.indexOf(group.runs[0].state);
  // Within a state the odd ones out come first, since they are what the user is looking for.
  return [...groups.values()]
    .sort((left, right) => urgency(left) - urgency(right) || left.runs.length - right.runs.length);
}
