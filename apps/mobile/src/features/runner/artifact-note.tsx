import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

/** " · artifact missing", to follow a run's status on its line. */
export function ArtifactNote({ run }: { run: Run }): ReactNode {
  const { state } = run.artifact;
  return state !== 'none' && (
    <Text variant="detail" tone={state === 'missing' ? 'warn' : 'soft'}>
      {` · artifact ${state}`}
    </Text>
  );
}
