import { createContext, use, useRef, useState } from 'react';

/** What a control does. It may be async, and whatever it throws is shown to the user. */
export type Action = () => unknown;

/** How a failed action is shown. The dialog host provides it. */
export const FailureContext = createContext<(error: unknown) => void>((error) => {
  throw error;
});

/** Whether a sheet lies over this part of the app. The dialog host provides it. */
export const CoveredContext = createContext(false);

/** Returns the function that starts an action and shows its failure. */
export function useAttempt(): (action: Action) => void {
  const showFailure = use(FailureContext);
  return (action) => {
    const run = async (): Promise<unknown> => action();
    run().catch(showFailure);
  };
}

/** As `useAttempt`, but a second tap does nothing until the first one's work has ended. */
export function useSingleAttempt(): { attempt: (action: Action) => void; busy: boolean } {
  const attemptAlways = useAttempt();
  // Two taps can arrive before the next render.
  const busyRef = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(action: Action): Promise<void> {
    const work = action();
    if (!(work instanceof Promise)) {
      return;
    }
    busyRef.current = true;
    setBusy(true);
    await work.finally(() => {
      busyRef.current = false;
      setBusy(false);
    });
  }

  function attempt(action: Action): void {
    if (!busyRef.current) {
      attemptAlways(() => run(action));
    }
  }

  // Under a sheet, the work waits for the user and not the user for the work.
  return { attempt, busy: busy && !use(CoveredContext) };
}
