import { isSshFailure } from '@shellhaul/ssh/failure';

/** Whether the server answered a request with a no, as opposed to not answering. */
export function isRefusal(error: unknown): boolean {
  return isSshFailure(error, 'not-found', 'permission-denied', 'unsupported', 'sftp-failure');
}

/** For what is only good to know: the answer to `request`, or `undefined` if that is a no. */
export async function unlessRefused<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
  try {
    return await request;
  } catch (error) {
    if (isRefusal(error)) {
      return undefined;
    }
    throw error;
  }
}
