import type { KeyboardEvent, ReactNode, RefObject } from 'react';
import type { RowOptions } from './table-row';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useId, useLayoutEffect } from 'react';
import { attempt } from './action';
import { useRowCursor } from './row-cursor';
import { HeaderRow, ROW_PIXELS, TableRow } from './table-row';

const ROWS_IN_A_PAGE = 15;
const MOVES: Record<string, number> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -ROWS_IN_A_PAGE,
  PageDown: ROWS_IN_A_PAGE,
  Home: -Infinity,
  End: Infinity,
};

export interface TableProps<Item> extends RowOptions<Item> {
  ref: RefObject<HTMLDivElement | null>;
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The key of the item whose panel is open. */
  openKey: string | undefined;
  /** When this changes, as a search does, the table starts again from its top. */
  resetOn: string;
  onOpen: (item: Item) => unknown;
  onDelete?: (items: Item[]) => unknown;
}

/** Draws only the rows in view. It is one stop for Tab, and the arrow keys move within it. */
export function Table<Item>(props: TableProps<Item>): ReactNode {
  const { ref, label, items, keyOf, openKey, resetOn, onOpen, onDelete, ...rowOptions } = props;
  const { selection } = rowOptions;
  const id = useId();
  const [cursor, setCursor] = useRowCursor(items, keyOf, resetOn);
  const rows = useVirtualizer({
    count: items.length,
    getScrollElement: () => ref.current,
    estimateSize: () => ROW_PIXELS,
    overscan: 6,
    scrollMargin: ROW_PIXELS,
    scrollPaddingStart: ROW_PIXELS,
  });
  useLayoutEffect(() => void ref.current?.scrollTo({ top: 0 }), [ref, resetOn]);

  function moveTo(wanted: number, extendsSelection: boolean): void {
    const index = Math.max(0, Math.min(wanted, items.length - 1));
    if (extendsSelection) {
      selection?.set(items.slice(Math.min(cursor, index), Math.max(cursor, index) + 1), true);
    }
    setCursor(index);
    rows.scrollToIndex(index);
  }

  function toggle(index: number, asRange: boolean): void {
    moveTo(index, asRange);
    if (!asRange) {
      selection?.set([items[index]!], !selection.has(items[index]!));
    }
  }

  function open(index: number): void {
    moveTo(index, false);
    attempt(() => onOpen(items[index]!));
  }

  function onKeyDown(event: KeyboardEvent): void {
    const { key, shiftKey } = event;
    if (event.target !== event.currentTarget) {
      return;
    }
    if (key in MOVES) {
      moveTo(cursor + MOVES[key]!, shiftKey);
    } else if (key === 'Enter') {
      open(cursor);
    } else if (key === ' ') {
      toggle(cursor, false);
    } else if (key === 'a' && (event.ctrlKey || event.metaKey)) {
      selection?.set(items, true);
    } else if (key === 'Escape') {
      selection?.clear();
    } else if (key === 'Delete' || key === 'Backspace') {
      attempt(() => onDelete?.(selection?.items.length ? selection.items : [items[cursor]!]));
    } else {
      return;
    }
    event.preventDefault();
  }

  const drawn = rows.getVirtualItems();
  return (
    <div
      ref={ref}
      role="grid"
      aria-label={label}
      aria-rowcount={items.length + 1}
      aria-multiselectable={selection !== undefined}
      aria-activedescendant={drawn.some(row => row.index === cursor) ? id + cursor : undefined}
      tabIndex={0}
      onKeyDown={onKeyDown}
      className="group min-h-0 flex-1 overflow-auto outline-none"
    >
      <HeaderRow {...rowOptions} items={items} />
      <div role="rowgroup" className="relative" style={{ height: rows.getTotalSize() }}>
        {drawn.map(({ index }) => (
          <TableRow
            key={keyOf(items[index]!)}
            {...rowOptions}
            id={id + index}
            item={items[index]!}
            index={index}
            isAtCursor={index === cursor}
            isOpen={keyOf(items[index]!) === openKey}
            onOpen={() => open(index)}
            onToggle={(asRange) => {
              toggle(index, asRange);
              ref.current?.focus();
            }}
          />
        ))}
      </div>
    </div>
  );
}
