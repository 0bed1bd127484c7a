import type { ComponentProps, ReactNode } from 'react';
import { useIsCramped } from './room';
import { Screen } from './screen';

/** A `Screen` with a search above a list. Short of room, its footer makes way for the matches. */
export function SearchableScreen(props: ComponentProps<typeof Screen>): ReactNode {
  const cramped = useIsCramped();
  return <Screen {...props} footer={!cramped && props.footer} />;
}
