import type { Run } from './run';
import prettyBytes from 'pretty-bytes';
import { isLive } from './run';
import { MAX_ARTIFACT_BYTES } from './run-limits';
import { formatMoment } from './run-wording';

interface ArtifactStatus {
  label: string;
  detail?: string;
  warning?: string;
}

const TOO_LARGE = `Retrieve stops at ${prettyBytes(MAX_ARTIFACT_BYTES)}. Download this in Files.`;
const OLDER = 'This file is older than the run, so the run may not have made it.';

/** What to say of the artifact that a run declares. */
export function artifactStatusOf(run: Run): ArtifactStatus {
  const { artifact } = run;
  if (artifact.state === 'none') {
    return artifact.problem === undefined
      ? { label: 'Artifact', detail: whyUnknown(run) }
      : { label: 'Artifact not checked', warning: artifact.problem };
  }
  const label = `Artifact ${artifact.state}`;
  if (artifact.state === 'missing') {
    return { label, warning: artifact.reason };
  }
  const modified = formatMoment(artifact.modifiedSeconds * 1000);
  const isTooLarge = artifact.size > MAX_ARTIFACT_BYTES;
  const warnings = [artifact.olderThanRun && OLDER, isTooLarge && TOO_LARGE];
  return {
    label,
    detail: `${prettyBytes(artifact.size)} · modified ${modified}`,
    warning: warnings.filter(Boolean).join(' ') || undefined,
  };
}

function whyUnknown(run: Run): string {
  if (isLive(run)) {
    return 'Looked for once the run succeeds.';
  }
  return run.state === 'succeeded' ? 'Not looked for yet.' : 'Only a successful run has one.';
}
