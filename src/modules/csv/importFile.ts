import { suggestColumns } from './columnMapping';
import type { ColumnMapping } from './columnMapping';
import { getCell, parseTable } from './table';
import type { Table, TableError } from './table';

export const MAX_CSV_MEGABYTES = 5;

type ParsedImportFile =
  | { table: Table; columns: ColumnMapping; error: null }
  | { table: null; columns: null; error: TableError };

function createError(error: TableError): ParsedImportFile {
  return { table: null, columns: null, error };
}

/** Parses the decoded `text` of a file, once, and suggests a column for each field. */
export function parseImportFile(text: string): ParsedImportFile {
  const { table, error } = parseTable(text);
  if (error) {
    return createError(error);
  }
  const columns = suggestColumns(table);
  const hasNames = table.rows.some(row => getCell(row, columns.name) !== '');
  return hasNames ? { table, columns, error: null } : createError({ kind: 'noNames' });
}
