import type { Review } from '@shellhaul/workbench/composer/review';
import type { ReactNode } from 'react';
import { composerNotes } from '@shellhaul/workbench/composer/review-notes';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Notice } from '../../ui/notice';

export function ReviewNotes({ review }: { review: Review }): ReactNode {
  const { runner } = useWorkbench();
  // Whether this would be queued changes as other runs start and end.
  useAtomValue(runner.liveCount);
  const notes = [...composerNotes(review), ...runner.notesBefore(review).map(note => note.text)];
  return notes.length > 0 && (
    <View className="gap-2">{notes.map(note => <Notice key={note} message={note} />)}</View>
  );
}
