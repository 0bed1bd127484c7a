import type { Terminals } from '../terminal/terminals';
import type { Review, ReviewedTarget } from './review';

/** What review says besides the Runner's own notes. */
export function composerNotes({ targets, order }: Review): string[] {
  const notes: string[] = [];
  if (order === 'one-at-a-time' && targets.length > 1) {
    notes.push(`In this order: ${targets.map(target => target.host.data.label).join(', ')}.`);
  }
  if (targets.some(target => target.text !== target.keptText)) {
    notes.push('This phone keeps no secret value, unless the command prints it. In a terminal, '
      + 'the shell shows it and may keep it in its own history.');
  }
  return notes;
}

/** Why the terminal might not do what review shows. The user confirms these before Send. */
export function doubtsAboutSending(terminals: Terminals, target: ReviewedTarget): string[] {
  const doubts: string[] = [];
  if (terminals.isFullScreen(target.hostId)) {
    doubts.push('A full-screen program, such as vim or tmux, has the terminal and gets the text.');
  }
  if (target.options.workingFolder !== undefined) {
    doubts.push(`Only the Runner starts in ${target.options.workingFolder}. The terminal runs `
      + 'this in whichever folder it is in now.');
  }
  return doubts;
}
