import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { artifactStatusOf } from '@shellhaul/workbench/runner/artifact-wording';
import Package from 'lucide-react-native/icons/package';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useFollowRun } from './use-follow-run';

const TONES = { none: 'soft', available: 'accent', retrieved: 'ok', missing: 'warn' } as const;

export function ArtifactCard({ run }: { run: Run }): ReactNode {
  const { artifacts } = useWorkbench().runner;
  const follow = useFollowRun(run);
  const check = (): Promise<void> => follow(() => artifacts.check(run.id));
  const { artifact, options } = run;
  if (options.artifactPath === undefined) {
    return null;
  }

  const { label, detail, warning } = artifactStatusOf(run);
  const path = artifact.state === 'none' ? options.artifactPath : artifact.path;
  const subtitle = (
    <>
      <Text mono selectable variant="detail">{showName(path)}</Text>
      {detail !== undefined && <Text variant="detail" tone="faint">{detail}</Text>}
      {warning !== undefined && <Text variant="detail" tone="warn">{warning}</Text>}
    </>
  );
  const lookAgain = run.state === 'succeeded' && (
    <IconButton icon={RefreshCw} label="Look again" onPress={check} />
  );
  return (
    <Card>
      <Row
        title={label}
        subtitle={subtitle}
        icon={Package}
        iconTone={TONES[artifact.state]}
        control={lookAgain}
      />
    </Card>
  );
}
