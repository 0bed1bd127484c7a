import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { isWithin, nameOf, ROOT, trailTo } from '@shellhaul/workbench/files/remote-path';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { Fragment, useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useAttempt } from '../../ui/action';
import { classes } from '../../ui/classes';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

interface BreadcrumbsProps {
  folder: string;
  home: string | undefined;
  onOpen: (folder: string) => unknown;
}

/** The way to a folder, with its end kept in view. It skips from the root to home. */
export function Breadcrumbs({ folder, home = ROOT, onOpen }: BreadcrumbsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const start = isWithin(folder, home) ? home : ROOT;
  const trail = trailTo(folder).filter(path => path === ROOT || isWithin(path, start));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="navigation"
      aria-label="Path"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={{ alignItems: 'center' }}
    >
      {trail.map(path => (
        <Fragment key={path}>
          {path !== ROOT && <Icon icon={ChevronRight} tone="faint" size={14} />}
          <Crumb
            path={path}
            isHome={path === home && path !== ROOT}
            isLast={path === folder}
            onPress={() => onOpen(path)}
          />
        </Fragment>
      ))}
    </ScrollView>
  );
}

interface CrumbProps {
  path: string;
  isHome: boolean;
  isLast: boolean;
  onPress: Action;
}

function Crumb({ path, isHome, isLast, onPress }: CrumbProps): ReactNode {
  const attempt = useAttempt();
  const name = showName(nameOf(path));
  const tone = isLast ? 'ink' : 'accent';
  return (
    <Pressable
      role="button"
      aria-label={path === ROOT ? 'Root folder' : `${isHome ? 'Home folder' : 'Folder'} ${name}`}
      onPress={() => attempt(onPress)}
      className={classes(
        'min-h-11 min-w-11 max-w-60 flex-row items-center justify-center gap-1.5 rounded-xl px-2',
        'active:bg-well',
      )}
    >
      {isHome && <Icon icon={House} tone={tone} size={16} />}
      <Text mono numberOfLines={1} tone={tone} className={classes('shrink', isLast && 'font-bold')}>
        {name}
      </Text>
    </Pressable>
  );
}
