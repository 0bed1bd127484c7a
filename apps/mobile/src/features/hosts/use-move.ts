import type { Destination, Move } from '@shellhaul/workbench/connections/destination';
import type { Dialogs } from '../../ui/dialogs/dialogs';
import { countOf } from '@shellhaul/model/wording';
import { findMove } from '@shellhaul/workbench/connections/destination';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';

type FollowMove = (goOn: () => Promise<unknown>) => Promise<void>;

/** How the host has changed since some work was aimed at it, if it has. */
export function useMove(destination: Destination | undefined): Move | undefined {
  const { library } = useWorkbench();
  useAtomValue(library.all('host'));
  return destination && findMove(library, destination);
}

/** Returns what goes on with earlier work. If its host has moved, it first asks, and redirects. */
export function useFollowMove(
  destination: Destination,
  redirect: (route: string) => Promise<void>,
): FollowMove {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  return async (goOn) => {
    const move = findMove(library, destination);
    if (move) {
      if (!await askToFollow(dialogs, [move])) {
        return;
      }
      await redirect(move.route);
    }
    await goOn();
  };
}

export function askToFollow(dialogs: Dialogs, [move, ...others]: Move[]): Promise<boolean> {
  const rest = others.length > 0 ? ` ${countOf(others.length, 'other host')} changed too.` : '';
  return dialogs.confirm({
    title: 'Use the new address?',
    message: `${move!.message}${rest} The new address may be another machine.`,
    confirmLabel: 'Use new address',
  });
}
