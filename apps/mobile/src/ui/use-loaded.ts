import { describeError } from '@shellhaul/model/failure';
import { useCallback, useEffect, useRef, useState } from 'react';

export type Loaded<Value>
  = | { kind: 'loading'; value?: never }
    | { kind: 'loaded'; value: Value }
    | { kind: 'failed'; message: string; value?: never };

/**
 * Runs `load`, and again whenever it or `revision` changes. What was loaded stays on the screen
 * meanwhile. The second result loads again on demand.
 */
export function useLoaded<Value>(
  load: () => Promise<Value>,
  revision?: number,
): [Loaded<Value>, () => Promise<void>] {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ kind: 'loading' });
  const latestRef = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++latestRef.current;
    const outcome = await load().then(
      (value): Loaded<Value> => ({ kind: 'loaded', value }),
      (error): Loaded<Value> => ({ kind: 'failed', message: describeError(error) }),
    );
    if (turn === latestRef.current) {
      setLoaded(outcome);
    }
  }, [load]);

  useEffect(() => void reload(), [reload, revision]);
  return [loaded, reload];
}
