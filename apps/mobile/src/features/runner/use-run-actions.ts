import type { Run } from '@shellhaul/workbench/runner/run';
import { Failure } from '@shellhaul/model/failure';
import { countOf, listNames } from '@shellhaul/model/wording';
import { findMove } from '@shellhaul/workbench/connections/destination';
import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { askToFollow } from '../hosts/use-move';

interface RunActions {
  /** Takes the runs' draft back through review, for their hosts. */
  runAgain: (runs: Run[]) => Promise<void>;
  cancel: (runs: Run[]) => Promise<void>;
  stopWatching: (run: Run) => Promise<void>;
  /** `onConfirmed` comes just before the runs go, for a screen that shows one of them. */
  remove: (runs: Run[], onConfirmed?: () => void) => Promise<void>;
}

/** "this run on web-1", "3 runs on web-1 and web-2". */
function describe(runs: Run[]): string {
  const hosts = listNames([...new Set(runs.map(run => run.hostLabel))]);
  return `${runs.length === 1 ? 'this run' : countOf(runs.length, 'run')} on ${hosts}`;
}

function commandOfOnly(runs: Run[]): string | undefined {
  return runs.length === 1 ? runs[0]!.commandText : undefined;
}

export function useRunActions(): RunActions {
  const { composer, library, runner } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  return {
    async runAgain(runs) {
      if (runs[0]!.isSealed) {
        throw new Failure('sealed', 'This command can only be read on the phone that ran it.');
      }
      const moves = runs.flatMap(run => findMove(library, run) ?? []);
      if (moves.length > 0 && !await askToFollow(dialogs, moves)) {
        return;
      }
      const { source, batch } = runs[0]!;
      await composer.reviewAgain(source, runs.map(run => run.hostId), batch?.order ?? 'together');
      router.push('/composer/review');
    },

    async cancel(runs) {
      const confirmed = await dialogs.confirm({
        title: `Cancel ${describe(runs)}?`,
        message: 'A command that has started is stopped where it is. Nothing is undone.',
        code: commandOfOnly(runs),
        confirmLabel: runs.length === 1 ? 'Cancel it' : 'Cancel them',
        cancelLabel: 'Keep going',
        destructive: true,
      });
      if (confirmed) {
        await runner.cancel(runs.map(run => run.id));
      }
    },

    async stopWatching(run) {
      const confirmed = await dialogs.confirm({
        title: `Stop watching ${describe([run])}?`,
        message: 'This frees its slot. It does not stop the command, and you will not learn how '
          + 'that ends.',
        code: run.commandText,
        confirmLabel: 'Stop watching',
        cancelLabel: 'Keep waiting',
        destructive: true,
      });
      if (confirmed) {
        await runner.stopWatching(run.id);
      }
    },

    async remove(runs, onConfirmed) {
      const confirmed = await dialogs.confirm({
        title: `Delete ${describe(runs)}?`,
        message: 'The output is deleted from this phone too. Files on the host are not touched.',
        code: commandOfOnly(runs),
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (confirmed) {
        onConfirmed?.();
        await runner.delete(runs.map(run => run.id));
        toast(`${countOf(runs.length, 'run')} deleted`);
      }
    },
  };
}
