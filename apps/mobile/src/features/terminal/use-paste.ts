import type { TerminalInput } from '@shellhaul/workbench/terminal/terminal-input';
import { useDialogs } from '../../ui/dialogs/dialogs';

const MAX_CHARACTERS_SHOWN = 2000;

/** Returns the function that pastes, after asking if a line would run at once. */
export function usePaste(input: TerminalInput, hostLabel: string): (text: string) => Promise<void> {
  const dialogs = useDialogs();

  function confirm(text: string): Promise<boolean> {
    return dialogs.confirm({
      title: `Paste and run on ${hostLabel}?`,
      message: 'This text has line breaks, and the terminal will take each one as Enter.',
      code: text.length > MAX_CHARACTERS_SHOWN ? `${text.slice(0, MAX_CHARACTERS_SHOWN)}…` : text,
      confirmLabel: 'Paste',
    });
  }

  return async (text) => {
    if (!input.wouldRunOnPaste(text) || await confirm(text)) {
      input.paste(text);
    }
  };
}
