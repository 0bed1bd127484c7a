import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { MenuItem } from './menu';
import type { Selection } from './selection';
import { clsx } from 'clsx';
import { MenuButton } from './menu';

export const ROW_PIXELS = 46;
/** In a window as narrow as a phone, the name has a line of its own above the other cells. */
const CELLS = 'flex min-w-0 flex-1 max-sm:flex-wrap max-sm:content-center';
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
  return clsx(
    'flex min-w-0 basis-0 items-center gap-1.5 overflow-hidden px-2 max-sm:first:basis-full',
    isMinor && 'max-md:hidden',
  );
}

export function HeaderRow<Item>(props: RowOptions<Item> & { items: readonly Item[] }): ReactNode {
  const { columns, menuOf, selection, items } = props;
  return (
    <div
      role="row"
      aria-rowindex={1}
      className="sticky top-0 z-10 flex border-b bg-card text-xs font-medium text-faint sm:px-2"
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
      <div className={CELLS}>
        {columns.map(column => (
          <div
            key={column.title}
            role="columnheader"
            className={cellLook(column)}
            style={{ flexGrow: column.share }}
          >
            <span className="truncate">{column.title}</span>
          </div>
        ))}
      </div>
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
        'absolute inset-x-0 flex cursor-default border-b border-rule/60 sm:px-2',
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
      <div className={CELLS} onClick={props.onOpen}>
        {columns.map((column, place) => (
          <Cell
            key={column.title}
            column={column}
            item={item}
            icon={place === 0 ? props.iconOf(item) : undefined}
          />
        ))}
      </div>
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

interface CellProps<Item> {
  column: Column<Item>;
  item: Item;
  /** Only the cell that names the row has one. */
  icon: LucideIcon | undefined;
}

function Cell<Item>({ column, item, icon: Icon }: CellProps<Item>): ReactNode {
  const content = column.cell(item);
  // Long names often differ only at their end, so a name may take two lines.
  const fit = Icon ? 'break-words leading-[18px] max-sm:truncate sm:line-clamp-2' : 'truncate';
  return (
    <div
      role={Icon ? 'rowheader' : 'gridcell'}
      className={clsx(cellLook(column), Icon ? 'font-medium' : 'text-detail text-soft')}
      style={{ flexGrow: column.share }}
    >
      {Icon && (
        <span className="mr-1 rounded-lg text-accent sm:bg-tint sm:p-1.5"><Icon size={14} /></span>
      )}
      {typeof content === 'string'
        ? <span title={content} className={clsx(fit, column.isCode && 'font-mono')}>{content}</span>
        : content}
    </div>
  );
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
