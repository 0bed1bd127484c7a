import type { OutputBlock } from '@shellhaul/workbench/runner/output/output-text';
import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { textOf } from '@shellhaul/workbench/runner/output/output-text';
import { isLive } from '@shellhaul/workbench/runner/run';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';
import { useCopy } from '../../ui/copy';
import { goBack } from '../../ui/leaving';
import { MenuButton } from '../../ui/menu';
import { routeOfBatch } from './routes';
import { useRunActions } from './use-run-actions';

const CONTROL_D = '\x04';

interface RunMenuProps {
  run: Run;
  blocks: OutputBlock[];
  wraps: boolean;
  onWrapsChange: (wraps: boolean) => void;
}

export function RunMenu({ run, blocks, wraps, onWrapsChange }: RunMenuProps): ReactNode {
  const { runner, services } = useWorkbench();
  const { remove } = useRunActions();
  const copy = useCopy();
  const { batch } = run;
  const disabled = blocks.length === 0;

  function share(): Promise<void> {
    const name = `run-${dayjs(run.createdAt).format('YYYY-MM-DD-HHmmss')}.txt`;
    return services.documents.share(name, textOf(blocks));
  }

  const items: MenuItem[] = [
    { label: 'Wrap lines', checked: wraps, onPress: () => onWrapsChange(!wraps) },
    { label: 'Copy output', disabled, onPress: () => copy('Output', textOf(blocks)) },
    { label: 'Share output', disabled, onPress: share },
    { label: 'Copy command', onPress: () => copy('Command', run.commandText) },
  ];
  if (batch) {
    const results = routeOfBatch(batch.id);
    items.push({ label: 'Show all hosts', onPress: () => router.dismissTo(results) });
  }
  if (run.state === 'running' && run.options.needsTerminal) {
    items.push({ label: 'End input (Ctrl-D)', onPress: () => runner.type(run.id, CONTROL_D) });
  }
  if (!isLive(run)) {
    items.push({ label: 'Delete', destructive: true, onPress: () => remove([run], goBack) });
  }
  return <MenuButton label="Run menu" items={items} />;
}
