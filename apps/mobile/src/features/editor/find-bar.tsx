import type { ReactNode } from 'react';
import type { FindQuery, MatchCount, PageCommand, PageHandle } from './page/bridge';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../ui/back-button';
import { IconButton } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { useIsCramped } from '../../ui/room';
import { TextField } from '../../ui/text-field';

const NO_QUERY: FindQuery = { text: '', replacement: '', matchCase: false, isRegex: false };

interface FindBarProps {
  page: () => PageHandle | null;
  matches: MatchCount | null;
  onClose: () => void;
}

/** Short of room, the replacement takes the options' place until Find is tapped again. */
export function FindBar({ page, matches, onClose }: FindBarProps): ReactNode {
  const [query, setQuery] = useState(NO_QUERY);
  const [replacing, setReplacing] = useState(false);
  const cramped = useIsCramped();
  const change = (changes: Partial<FindQuery>): void => setQuery({ ...query, ...changes });
  const command = (name: PageCommand): { disabled: boolean; onPress: () => void } => ({
    disabled: matches?.kind !== 'counted' || matches.total === 0,
    onPress: () => page()?.run(name),
  });

  useBackButton(true, onClose);
  useEffect(() => page()?.find(query), [page, query]);
  useEffect(() => () => page()?.find(NO_QUERY), [page]);

  return (
    <View className="-mr-2 flex-row flex-wrap items-end gap-1">
      <View className="grow basis-52 flex-row items-end">
        <View className="flex-1">
          <TextField
            autoFocus
            kind="code"
            label={matches ? `Find · ${describeMatches(matches)}` : 'Find'}
            aria-label="Find"
            enterKeyHint="search"
            submitBehavior="submit"
            value={query.text}
            onFocus={() => setReplacing(replacing && !cramped)}
            onChangeText={text => change({ text })}
            onSubmitEditing={command('findNext').onPress}
          />
        </View>
        <IconButton icon={ChevronUp} label="Previous match" {...command('findPrevious')} />
        <IconButton icon={ChevronDown} label="Next match" {...command('findNext')} />
      </View>
      {replacing && (
        <View className="grow basis-52 flex-row items-end">
          <View className="flex-1">
            <TextField
              autoFocus={cramped}
              kind="code"
              label="Replace with"
              hidesLabel={cramped}
              placeholder={cramped ? 'Replace with' : undefined}
              value={query.replacement}
              onChangeText={replacement => change({ replacement })}
            />
          </View>
          <IconButton icon={Replace} label="Replace this match" {...command('replaceNext')} />
          <IconButton icon={ReplaceAll} label="Replace all" {...command('replaceAll')} />
        </View>
      )}
      {!(cramped && replacing) && (
        <View className="grow basis-72 flex-row">
          <View className="flex-1">
            <ChipRow>
              <Chip label="Replace" selected={replacing} onPress={() => setReplacing(!replacing)} />
              <Chip
                label="Match case"
                selected={query.matchCase}
                onPress={() => change({ matchCase: !query.matchCase })}
              />
              <Chip
                label="Regex"
                selected={query.isRegex}
                onPress={() => change({ isRegex: !query.isRegex })}
              />
            </ChipRow>
          </View>
          <IconButton icon={X} tone="soft" label="Close find" onPress={onClose} />
        </View>
      )}
    </View>
  );
}

function describeMatches(matches: MatchCount): string {
  if (matches.kind === 'bad-pattern') {
    return 'not a valid regex';
  }
  const total = `${matches.total}${matches.hasMore ? '+' : ''}`;
  if (matches.current === null) {
    return matches.total === 0 ? 'no matches' : `${total} found`;
  }
  return `${matches.current} of ${total}`;
}
