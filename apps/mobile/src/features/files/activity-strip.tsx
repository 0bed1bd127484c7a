import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Activity } from '@shellhaul/workbench/files/file-actions';
import type { ReactNode } from 'react';
import { countOf, formatCount } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';

const TITLES: Record<Activity['kind'], string> = {
  'counting': 'Counting',
  'checking': 'Checking names',
  'deleting': 'Deleting',
  'moving': 'Moving',
  'changing-mode': 'Changing',
};

/** The progress of a count, delete, move or change of permissions. */
export function ActivityStrip({ browser }: { browser: Browser }): ReactNode {
  const activity = useAtomValue(browser.actions.activity);
  if (!activity) {
    return null;
  }
  const { kind, done, total, stop } = activity;
  const progress = total === undefined
    ? `${countOf(done, 'item')} so far`
    : `${formatCount(done)} of ${countOf(total, 'item')}`;

  return (
    <View className="flex-row items-center gap-3">
      {total === undefined && <Spinner />}
      <View className="flex-1 gap-1.5">
        <Text variant="detail" tone="ink">{TITLES[kind]}: {progress}</Text>
        {total !== undefined && <ProgressBar label={TITLES[kind]} fraction={done / total} />}
      </View>
      <Button variant="secondary" label="Stop" onPress={stop} />
    </View>
  );
}
