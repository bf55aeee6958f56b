import { parsePriorWearCount } from '../items/itemForm';
import { parsePrice } from '../money/price';
import { readDateCell } from './dateCell';
import { IMPORT_FIELDS, matchHeader } from './headers';
import type { ImportField } from './headers';
import { readNumberCell } from './numberCell';
import { getCell } from './table';
import type { Table } from './table';
import { readBooleanCell, readCategoryCell } from './wordCell';

/** The index of the column that feeds each field, or null for none. */
export type ColumnMapping = Record<ImportField, number | null>;

const SAMPLE_SIZE = 100;

const VALUE_CHECKS: Partial<Record<ImportField, (cell: string) => boolean>> = {
  name: cell => !/^\d+$/.test(cell),
  price: cell => parsePrice(readNumberCell(cell, null).text).error !== 'invalid',
  category: cell => readCategoryCell(cell) !== null,
  purchaseDate: cell => readDateCell(cell).kind !== 'invalid',
  wearCount: cell => parsePriorWearCount(readNumberCell(cell, null).text) !== null,
  archived: cell => readBooleanCell(cell) !== null,
};

/** How well the values of a column suit a field. Lower is better. */
const FIT = { mostValid: 0, someValid: 1, noneValid: 2, empty: 3 };

/** Returns the first `maxCount` non-empty values of the column. */
export function sampleColumn(table: Table, columnIndex: number, maxCount: number): string[] {
  const values = [];
  for (const row of table.rows) {
    const cell = getCell(row, columnIndex);
    if (cell !== '' && values.push(cell) === maxCount) {
      break;
    }
  }
  return values;
}

function getFit(field: ImportField, values: string[]): number {
  if (values.length === 0) {
    return FIT.empty;
  }
  const validCount = values.filter(VALUE_CHECKS[field] ?? Boolean).length;
  if (validCount === 0) {
    return FIT.noneValid;
  }
  return validCount * 2 >= values.length ? FIT.mostValid : FIT.someValid;
}

/** Among the columns whose header names a field, prefers valid values, then the header's rank. */
export function suggestColumns(table: Table): ColumnMapping {
  const candidates = table.headers
    .flatMap((header, columnIndex) =>
      matchHeader(header).map(match => ({
        ...match,
        columnIndex,
        fit: getFit(match.field, sampleColumn(table, columnIndex, SAMPLE_SIZE)),
      })),
    )
    .filter(({ needsValidValues, fit }) => !needsValidValues || fit !== FIT.noneValid)
    .sort((first, second) => first.fit - second.fit || first.rank - second.rank);
  const columns = {} as ColumnMapping;
  for (const field of IMPORT_FIELDS) {
    const usedIndexes = Object.values(columns);
    const best = candidates.find(
      candidate => candidate.field === field && !usedIndexes.includes(candidate.columnIndex),
    );
    columns[field] = best?.columnIndex ?? null;
  }
  return columns;
}
