import type { Entry } from '@shellhaul/workbench/files/entry';
import type { ReactNode } from 'react';
import type { EntryCommands } from './use-entry-commands';
import { seenThrough } from '@shellhaul/workbench/files/entry';
import { summarize, warningOf } from '@shellhaul/workbench/files/file-words';
import { showMode, showOctal } from '@shellhaul/workbench/files/mode';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { lookOf } from './entry-look';
import { entryMenu } from './entry-menus';

/** In less than this, `rw-r--r--` leaves the time no room, and `644` takes its place. */
const MIN_POINTS_FOR_MODE_LETTERS = 360;

interface EntryRowProps {
  entry: Entry;
  commands: EntryCommands;
  /** `undefined` outside selection mode. */
  selected: boolean | undefined;
  marked: boolean;
  now: number;
}

export function EntryRow({ entry, commands, selected, marked, now }: EntryRowProps): ReactNode {
  const { icon, tone } = lookOf(entry);
  const selecting = selected !== undefined;
  return (
    <View className={marked && !selecting ? 'bg-tint/50' : 'bg-card'}>
      <Row
        title={showName(entry.name)}
        subtitle={<EntryFacts entry={entry} now={now} />}
        icon={icon}
        iconTone={tone}
        checked={selected}
        menu={selecting ? undefined : entryMenu(entry, commands)}
        onPress={() => selecting ? commands.toggle(entry) : commands.open(entry)}
      />
    </View>
  );
}

function EntryFacts({ entry, now }: { entry: Entry; now: number }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= MIN_POINTS_FOR_MODE_LETTERS;
  const attributes = seenThrough(entry);
  const warning = warningOf(entry);
  return (
    <>
      {entry.link && (
        <Text variant="detail" mono numberOfLines={1} ellipsizeMode="middle">
          → {showName(entry.link.target)}
        </Text>
      )}
      {warning !== undefined && <Text variant="detail" tone="warn">{warning}</Text>}
      {attributes.kind !== 'link' && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="detail">{summarize(attributes, now)}</Text>
          <Text variant="detail" tone="faint" mono className="text-[12px] leading-[18px]">
            {isRoomy ? showMode(attributes.mode) : showOctal(attributes.mode)}
          </Text>
        </View>
      )}
    </>
  );
}
