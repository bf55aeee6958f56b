import type { Day } from '../dates/day';
import type { ColumnMapping } from './columnMapping';
import { detectDateOrder, readDateCell } from './dateCell';
import type { DateCell, DateOrder } from './dateCell';
import type { ImportField } from './headers';
import { readImportRow } from './importRow';
import type { ImportRow } from './importRow';
import { detectDecimalMark } from './numberCell';
import { getCell } from './table';
import type { Table, TableRow } from './table';
import { readCategoryCell } from './wordCell';

export type DraftOptions = {
  columns: ColumnMapping;
  /** Applies only when the file's own dates do not settle the order. */
  dateOrder: DateOrder;
  today: Day;
};

/** An ambiguous date from the file, with its reading in each order. */
type DateQuestion = { value: string; days: Record<DateOrder, Day> };

/** A table read with one set of options, before the user's decisions apply. */
export type ImportDraft = {
  rows: ImportRow[];
  totalRowNumbers: number[];
  dateQuestion: DateQuestion | null;
};

export const ROWS_PER_BATCH = 500;
const TOTAL_LABEL =
  /^((grand |sub-? ?)?totals?( (spent|cost|value|price|wears|items))?|sum|average|\S+ (sub)?total) ?(:.*|\(.*\))?$/i;

/** A row with a valid category is an item even if it is called `Total`. */
function isTotalRow(row: TableRow, columns: ColumnMapping): boolean {
  const name = getCell(row, columns.name);
  const labels = /^[\d.,]*$/.test(name) ? row.cells : [name];
  return (
    labels.some(label => TOTAL_LABEL.test(label)) &&
    readCategoryCell(getCell(row, columns.category)) === null
  );
}

/** Parses each distinct value once, since purchases share dates. */
function readDates(values: string[]): Map<string, DateCell> {
  return new Map(Array.from(new Set(values), value => [value, readDateCell(value)]));
}

function findDateQuestion(datesByValue: Map<string, DateCell>): DateQuestion | null {
  for (const [value, date] of datesByValue) {
    if (date.kind === 'ambiguous') {
      return { value, days: date.days };
    }
  }
  return null;
}

/**
 * Reads every row of `table`, in time linear in its size. `onProgress` receives the completed
 * fraction and is awaited between batches, so that the caller can let a frame render.
 */
export async function createImportDraft(
  table: Table,
  { columns, dateOrder, today }: DraftOptions,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<ImportDraft> {
  const totalRows = new Set(table.rows.filter(row => isTotalRow(row, columns)));
  const itemRows = table.rows.filter(row => !totalRows.has(row));
  const alignedRows = itemRows.filter(row => !row.hasExtraCells);
  const listCells = (field: ImportField) => alignedRows.map(row => getCell(row, columns[field]));
  const datesByValue = readDates(listCells('purchaseDate'));
  const provenOrder = detectDateOrder(Array.from(datesByValue.values()));
  const context = {
    columns,
    today,
    datesByValue,
    dateOrder: provenOrder ?? dateOrder,
    priceDecimalMark: detectDecimalMark(listCells('price')),
    countDecimalMark: detectDecimalMark(listCells('wearCount')),
  };

  const rows: ImportRow[] = [];
  for (const row of itemRows) {
    rows.push(readImportRow(row, context));
    if (rows.length % ROWS_PER_BATCH === 0) {
      await onProgress?.(rows.length / itemRows.length);
    }
  }

  return {
    rows,
    totalRowNumbers: Array.from(totalRows, row => row.rowNumber),
    dateQuestion: provenOrder ? null : findDateQuestion(datesByValue),
  };
}
