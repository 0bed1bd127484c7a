import type { ReactNode } from 'react';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { isWithin, nameOf, ROOT, trailTo } from '@shellhaul/workbench/files/remote-path';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useAttempt } from '../../ui/action';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';

interface BreadcrumbsProps {
  folder: string;
  home: string | undefined;
  onOpen: (folder: string) => unknown;
}

/** The way to a folder, with its end kept in view. The folders above home fold into `~`. */
export function Breadcrumbs({ folder, home = ROOT, onOpen }: BreadcrumbsProps): ReactNode {
  const attempt = useAttempt();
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
      {trail.map((path) => {
        const { shown, spoken } = crumbLabels(path, home);
        return (
          <Fragment key={path}>
            {path !== ROOT && <Icon icon={ChevronRight} tone="faint" size={14} />}
            <Pressable
              role="button"
              aria-label={spoken}
              onPress={() => attempt(() => onOpen(path))}
              className="min-h-11 min-w-11 max-w-60 justify-center rounded-xl px-2 active:bg-well"
            >
              <Text
                mono
                numberOfLines={1}
                tone={path === folder ? 'ink' : 'accent'}
                className={path === folder ? 'text-center font-bold' : 'text-center'}
              >
                {shown}
              </Text>
            </Pressable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

function crumbLabels(path: string, home: string): { shown: string; spoken: string } {
  if (path === ROOT) {
    return { shown: ROOT, spoken: 'Root folder' };
  }
  if (path === home) {
    return { shown: '~', spoken: 'Home folder' };
  }
  const name = showName(nameOf(path));
  return { shown: name, spoken: name };
}
