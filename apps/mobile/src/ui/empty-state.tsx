import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from './theme';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { classes } from './classes';
import { Tile } from './icon';
import { useIsCramped, useIsLandscapePhone, useIsTextLarge } from './room';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  /** `danger` makes it an error state. */
  tone?: Tone;
  title: string;
  message: string;
  /** The next step: a button or two. */
  children?: ReactNode;
}

/** Fills its space. Put it in a `ScrollArea` or a list, so that it holds in landscape. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  const isLandscape = useIsLandscapePhone();
  const isCramped = useIsCramped();
  const isTextLarge = useIsTextLarge();
  // Without room, the tile would push the words or the next step out of sight.
  const isRoomy = !isLandscape && !isCramped && !isTextLarge;
  return (
    <View className={classes('grow items-center justify-center px-4', isRoomy ? 'py-10' : 'pb-4')}>
      {isRoomy && <Tile icon={icon} tone={tone} size={60} />}
      <Text role="heading" variant="heading" className="mt-4 text-center">{title}</Text>
      <Text tone="soft" className="mt-1 w-full max-w-80 text-center">{message}</Text>
      {Boolean(children) && <View className="mt-6 w-full max-w-72 gap-2">{children}</View>}
    </View>
  );
}

export function NoMatches({ query }: { query: string }): ReactNode {
  const message = `Nothing here matches “${query.trim()}”. Try fewer words.`;
  return <EmptyState icon={SearchX} tone="soft" title="No matches" message={message} />;
}
