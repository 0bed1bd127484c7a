import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { showSession } from '../session/show-session';

/** Returns the action that shows the host's terminal and changes its folder to `path`. */
export function useOpenTerminalHere(hostId: string): (path: string) => Promise<void> {
  const { terminals } = useWorkbench();
  const dialogs = useDialogs();

  function confirm(): Promise<boolean> {
    return dialogs.confirm({
      title: 'A program has the terminal',
      message: 'The cd command will be typed into it. That suits a shell in tmux, not an editor.',
      confirmLabel: 'Type it',
    });
  }

  return async (path) => {
    if (!terminals.isFullScreen(hostId) || await confirm()) {
      showSession(hostId, 'terminal');
      await terminals.changeFolder(hostId, path);
    }
  };
}
