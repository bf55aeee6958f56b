import { suggestColumns } from './columnMapping';
import type { ColumnMapping } from './columnMapping';
import { getCell, parseTable } from './table';
import type { Table, TableError } from './table';

export const MAX_CSV_MEGABYTES = 5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export type ImportError = TableError | { kind: 'tooLarge' | 'unreadable' };

export type OpenedFile =
  | { table: Table; columns: ColumnMapping; error: null }
  | { table: null; columns: null; error: ImportError };

type FileSource = { byteCount: number | null; readText(): Promise<string> };

function createError(error: ImportError): OpenedFile {
  return { table: null, columns: null, error };
}

function isTooLarge(byteCount: number): boolean {
  return byteCount > MAX_CSV_MEGABYTES * BYTES_PER_MEGABYTE;
}

/** Reads `file` and suggests its columns. A file whose `byteCount` is too large is never read. */
export async function openImportFile(file: FileSource): Promise<OpenedFile> {
  if (isTooLarge(file.byteCount ?? 0)) {
    return createError({ kind: 'tooLarge' });
  }
  const text = await file.readText();
  // Covers a null `byteCount`: UTF-8 takes at least one byte for each code unit.
  if (isTooLarge(text.length)) {
    return createError({ kind: 'tooLarge' });
  }
  const { table, error } = parseTable(text);
  if (error) {
    return createError(error);
  }
  const columns = suggestColumns(table);
  const hasNames = table.rows.some(row => getCell(row, columns.name) !== '');
  return hasNames ? { table, columns, error: null } : createError({ kind: 'noNames' });
}
