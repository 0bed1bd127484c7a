import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useBottomClearance } from './bottom-clearance';
import { SectionTitle } from './card';
import { classes } from './classes';
import { GUTTER_POINTS } from './theme';

/** It grows, so that an empty state is centred as on any other screen. */
const CONTENT = { flexGrow: 1, paddingHorizontal: GUTTER_POINTS, paddingTop: 4 };
const AS_TYPED = 'text-[13px] normal-case leading-[18px] tracking-[0px]';

type ScrollProps = Pick<
  FlashListProps<unknown>,
  'extraData' | 'onEndReached' | 'onRefresh' | 'onScroll' | 'refreshing'
>;

interface ListProps<Item> extends ScrollProps {
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown below the header when there are no rows. */
  empty?: ReactElement;
}

interface CardListProps<Item> extends ListProps<Item> {
  items: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

/** Any number of rows as one card. Only the visible ones are drawn. */
export function CardList<Item>({ items, renderRow, ...list }: CardListProps<Item>): ReactNode {
  return (
    <PageList
      {...list}
      items={items}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
    />
  );
}

/** Any number of cards, one below another. Only the visible ones are drawn. */
export function CardStack<Item>({ renderRow, ...list }: CardListProps<Item>): ReactNode {
  return (
    <PageList
      {...list}
      renderItem={({ item, index }) => (
        // FlashList reuses a card for another item. The key keeps its state from going with it.
        <View key={list.keyOf(item)} className={classes(index > 0 && 'pt-3')}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}

export interface Group<Item> {
  title: string;
  items: readonly Item[];
}

type Line<Item>
  = | { kind: 'title'; key: string; title: string }
    | { kind: 'row'; key: string; item: Item; first: boolean; last: boolean };

interface GroupedListProps<Item> extends ListProps<Item> {
  groups: Group<Item>[];
  /** For titles that hold the user's own text, which is never set in capitals. */
  keepsCase?: boolean;
}

/** As `CardList`, with a titled card for each group. An item may be in several. */
export function GroupedList<Item>(props: GroupedListProps<Item>): ReactNode {
  const { groups, keepsCase, keyOf, renderRow, ...list } = props;
  const lines = useMemo(() => linesOf(groups, keyOf), [groups, keyOf]);
  const look = classes('py-2', keepsCase && AS_TYPED);
  return (
    <PageList
      {...list}
      items={lines}
      keyOf={line => line.key}
      getItemType={line => line.kind}
      renderItem={({ item: line, index }) => line.kind === 'title'
        ? <SectionTitle className={classes(look, index > 0 && 'pt-5')}>{line.title}</SectionTitle>
        : <CardSlice first={line.first} last={line.last}>{renderRow(line.item)}</CardSlice>}
    />
  );
}

function linesOf<Item>(groups: Group<Item>[], keyOf: (item: Item) => string): Line<Item>[] {
  return groups.filter(group => group.items.length > 0).flatMap(({ title, items }, place) => [
    { kind: 'title', key: String(place), title },
    ...items.map((item, index): Line<Item> => ({
      kind: 'row',
      key: `${place}/${keyOf(item)}`,
      item,
      first: index === 0,
      last: index === items.length - 1,
    })),
  ]);
}

function CardSlice(props: { first: boolean; last: boolean; children: ReactNode }): ReactNode {
  const corners = { 'rounded-t-2xl border-t': props.first, 'rounded-b-2xl border-b': props.last };
  return (
    <View className={classes('overflow-hidden border-x border-rule/60 bg-card', corners)}>
      {/* The card's border adds no height: FlashList would ignore a change of one point. */}
      <View className={classes({ '-mt-px': props.first, '-mb-px': props.last })}>
        {props.children}
      </View>
    </View>
  );
}

type PageListProps<Item> = Omit<CardListProps<Item>, 'renderRow'>
  & Pick<FlashListProps<Item>, 'getItemType' | 'renderItem'>;

function PageList<Item>(props: PageListProps<Item>): ReactNode {
  const { items, keyOf, header, footer, empty, ...list } = props;
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={footer && <View className="gap-3 pt-3">{footer}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={{ ...CONTENT, paddingBottom }}
      // By default FlashList scrolls so as to hide a row that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
