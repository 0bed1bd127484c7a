import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { MenuItem } from './menu';
import type { Selection } from './selection';
import { clsx } from 'clsx';
import { MenuButton } from './menu';

export const ROW_PIXELS = 40;
/** In less room, the table scrolls sideways. */
export const LEAST_WIDTH = 'min-w-[28rem]';
const EDGE_CELL = 'flex w-10 shrink-0 items-center justify-center';

export interface Column<Item> {
  title: string;
  /** Its part of the table's width, against the other columns'. */
  share: number;
  /** Whether it gives way to an open panel, and in a narrow window. */
  isMinor?: boolean;
  isCode?: boolean;
  cell: (item: Item) => ReactNode;
}

export interface RowOptions<Item> {
  columns: Column<Item>[];
  nameOf: (item: Item) => string;
  iconOf: (item: Item) => LucideIcon;
  menuOf?: (item: Item) => MenuItem[];
  selection?: Selection<Item>;
}

function cellLook({ isMinor }: { isMinor?: boolean }): string {
  return clsx('flex min-w-0 items-center gap-1.5 overflow-hidden px-2', isMinor && 'max-md:hidden');
}

export function HeaderRow<Item>(props: RowOptions<Item> & { items: readonly Item[] }): ReactNode {
  const { columns, menuOf, selection, items } = props;
  return (
    <div
      role="row"
      aria-rowindex={1}
      className={clsx(
        'sticky top-0 z-10 flex border-b bg-card px-2 text-xs font-medium text-faint',
        LEAST_WIDTH,
      )}
      style={{ height: ROW_PIXELS }}
    >
      {selection && (
        <div role="columnheader" className={EDGE_CELL}>
          <Tick
            label="Select all"
            isTicked={selection.items.length === items.length}
            onToggle={() => selection.set(items, selection.items.length < items.length)}
          />
        </div>
      )}
      {columns.map(column => (
        <div
          key={column.title}
          role="columnheader"
          className={cellLook(column)}
          style={{ flex: column.share }}
        >
          {column.title}
        </div>
      ))}
      {menuOf && (
        <div role="columnheader" className={EDGE_CELL}><span className="sr-only">More</span></div>
      )}
    </div>
  );
}

interface TableRowProps<Item> extends RowOptions<Item> {
  id: string;
  item: Item;
  index: number;
  isAtCursor: boolean;
  isOpen: boolean;
  onOpen: () => void;
  onToggle: (asRange: boolean) => void;
}

export function TableRow<Item>(props: TableRowProps<Item>): ReactNode {
  const { id, item, index, columns, menuOf, selection, isAtCursor, isOpen } = props;
  const name = props.nameOf(item);
  const isSelected = selection?.has(item);
  return (
    <div
      id={id}
      role="row"
      aria-rowindex={index + 2}
      aria-selected={isSelected}
      className={clsx(
        'absolute inset-x-0 flex cursor-default border-b border-rule/60 px-2',
        isSelected || isOpen ? 'bg-tint/60' : 'hover:bg-page/60',
        isAtCursor && 'ring-inset ring-accent group-focus-visible:ring-2',
      )}
      style={{ top: index * ROW_PIXELS, height: ROW_PIXELS }}
    >
      {isSelected !== undefined && (
        <div role="gridcell" className={EDGE_CELL}>
          <Tick label={`Select ${name}`} isTicked={isSelected} onToggle={props.onToggle} />
        </div>
      )}
      {columns.map((column, place) => (
        <div
          key={column.title}
          role={place === 0 ? 'rowheader' : 'gridcell'}
          className={clsx(cellLook(column), place === 0 ? 'font-medium' : 'text-detail text-soft')}
          style={{ flex: column.share }}
          onClick={props.onOpen}
        >
          {place === 0 && <Tile icon={props.iconOf(item)} />}
          <CellContent isCode={column.isCode}>{column.cell(item)}</CellContent>
        </div>
      ))}
      {menuOf && (
        <div role="gridcell" className={EDGE_CELL}>
          <MenuButton
            label={`More for ${name}`}
            items={menuOf(item)}
            tabIndex={isAtCursor ? 0 : -1}
          />
        </div>
      )}
    </div>
  );
}

function Tile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  return <span className="mr-1 rounded-lg bg-tint p-1.5 text-accent"><Icon size={14} /></span>;
}

function CellContent({ isCode, children }: { isCode?: boolean; children: ReactNode }): ReactNode {
  return typeof children === 'string'
    ? <span title={children} className={clsx('truncate', isCode && 'font-mono')}>{children}</span>
    : children;
}

interface TickProps {
  label: string;
  isTicked: boolean;
  onToggle: (withShift: boolean) => void;
}

/** A checkbox that takes a click anywhere in its cell. */
function Tick({ label, isTicked, onToggle }: TickProps): ReactNode {
  return (
    <label className="flex size-full select-none items-center justify-center">
      <span className="sr-only">{label}</span>
      <input
        type="checkbox"
        tabIndex={-1}
        checked={isTicked}
        onChange={event => onToggle((event.nativeEvent as MouseEvent).shiftKey)}
        className="size-4"
      />
    </label>
  );
}
