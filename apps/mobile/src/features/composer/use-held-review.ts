import type { Review } from '@shellhaul/workbench/composer/review';
import { isBlank } from '@shellhaul/workbench/composer/draft';
import { isSameReview } from '@shellhaul/workbench/composer/review';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';

interface HeldReview {
  review: Review;
  /** A variable or a host has changed since. */
  isOutdated: boolean;
  update: () => void;
}

/** A review that follows the user's own changes to the draft, and never moves under a sync. */
export function useHeldReview(): HeldReview {
  const { composer, store } = useWorkbench();
  const latest = useAtomValue(composer.review);
  const draft = useAtomValue(composer.drafts.current);
  const [held, setHeld] = useState({ draft, review: latest });
  const update = (): void => setHeld({ draft, review: store.get(composer.review) });

  // Sending empties the draft while this screen is still on its way out.
  const wasSent = isBlank(draft);
  if (draft !== held.draft && !wasSent) {
    update();
  }
  const isOutdated = !wasSent && !isSameReview(held.review, latest);
  return { review: held.review, isOutdated, update };
}
