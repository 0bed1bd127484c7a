import { pause } from '@shellhaul/model/cancellation';
import { isSshFailure } from './failure';

/** The process that a lost attempt started must exit first, or it would undo the next one too. */
const PAUSES_MS = [50, 150, 400, 1000];

/**
 * Whenever one command exits, Dropbear 2022.83 closes every session that is still being set up,
 * and then starts what that session asked for all the same, with no input. So use this only for
 * what does nothing until it is given input: a shell, SFTP, or `sh -s`.
 */
export async function retryIfClosedEarly<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  for (const pauseMs of PAUSES_MS) {
    try {
      return await open();
    } catch (error) {
      if (!isSshFailure(error, 'closed-early')) {
        throw error;
      }
    }
    await pause(pauseMs);
  }
  return open();
}
