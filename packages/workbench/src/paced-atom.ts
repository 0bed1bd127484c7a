import type { Atom } from 'jotai/vanilla';
import type { Store } from './core';
import { atom } from 'jotai/vanilla';

const PAUSE_MS = 250;

/**
 * Follows `source` for a screen that is costly to draw. A change shows at once, and those that come
 * close behind it show together after a pause.
 */
export function paced<Value extends object>(store: Store, source: Atom<Value>): Atom<Value> {
  const shown = atom<Value | undefined>(undefined);

  shown.onMount = (show) => {
    let pause: ReturnType<typeof setTimeout> | undefined;

    function catchUp(): void {
      if (pause === undefined && store.get(source) !== store.get(shown)) {
        pause = setTimeout(endPause, PAUSE_MS);
        show(store.get(source));
      }
    }

    function endPause(): void {
      pause = undefined;
      catchUp();
    }

    show(store.get(source));
    const stopFollowing = store.sub(source, catchUp);
    return () => {
      stopFollowing();
      clearTimeout(pause);
      show(undefined);
    };
  };
  return atom(get => get(shown) ?? get(source));
}
