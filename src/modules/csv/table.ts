import Papa from 'papaparse';
import { removeFormulaGuard } from './formulaGuard';
import { matchHeader } from './headers';

const MAX_CSV_ROW_COUNT = 10_000;

export type TableRow = {
  /** The row's number in a spreadsheet, from 1. Title and empty rows count. */
  rowNumber: number;
  cells: string[];
  /** True when an unquoted delimiter has split a cell, and so shifted the cells after it. */
  hasExtraCells: boolean;
};

export type Table = { headers: string[]; rows: TableRow[] };

export type TableError =
  | { kind: 'empty' | 'workbook' | 'notUtf8' | 'noNames' | 'noRows' }
  | { kind: 'tooManyRows'; maxRowCount: number }
  | { kind: 'unclosedQuote'; rowNumber: number };

type ParsedTable = { table: Table; error: null } | { table: null; error: TableError };

type Header = { delimiter: string; rowNumber: number; cells: string[]; fieldCount: number };

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 50_000;
const HEADER_SEARCH_ROW_COUNT = 50;
/** The signature of a ZIP archive, which .xlsx, .ods and .numbers files are. */
const WORKBOOK_SIGNATURE = 'PK\u0003\u0004';
/** Also matches a ruled line, such as `-----`. */
const BLANK_CELL = /^[\s`=_*-]*$/;

function createError(error: TableError): ParsedTable {
  return { table: null, error };
}

function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC');
}

/** Returns the first row, under any delimiter, that names the most fields, the name among them. */
function findHeader(text: string): Header | null {
  let header: Header | null = null;
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      const fields = new Set(cells.flatMap(matchHeader).map(match => match.field));
      if (fields.has('name') && fields.size > (header?.fieldCount ?? 0)) {
        header = { delimiter, rowNumber: rowIndex + 1, cells, fieldCount: fields.size };
      }
    }
  }
  return header;
}

/** papaparse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, { delimiter, cells }: Header): string {
  const isPadded = cells[1]?.startsWith(' ');
  return isPadded ? text.replace(new RegExp(`${delimiter} +"(?!")`, 'g'), `${delimiter}"`) : text;
}

function cleanCell(cell: string): string {
  return removeFormulaGuard(cell.trim());
}

/** An empty extra cell is harmless only where every row ends with a delimiter. */
function markExtraCells(rows: Omit<TableRow, 'hasExtraCells'>[], columnCount: number): TableRow[] {
  const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells,
    hasExtraCells:
      cells.length > Math.max(columnCount, minCellCount) || cells.slice(columnCount).some(Boolean),
  }));
}

function parseRows(text: string, header: Header): ParsedTable {
  const headers = header.cells.map(cleanCell);
  const rows: Omit<TableRow, 'hasExtraCells'>[] = [];
  let rowNumber = 0;
  let error: TableError | null = null;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, header), {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      const isDataRow =
        rowNumber > header.rowNumber &&
        !cells.every(cell => BLANK_CELL.test(cell)) &&
        !headers.every((headerCell, index) => headerCell === cells[index]);
      if (errors.length > 0) {
        error = { kind: 'unclosedQuote', rowNumber };
      } else if (isDataRow && rows.push({ rowNumber, cells }) > MAX_CSV_ROW_COUNT) {
        error = { kind: 'tooManyRows', maxRowCount: MAX_CSV_ROW_COUNT };
      }
      if (error) {
        parser.abort();
      }
    },
  });
  if (error || rows.length === 0) {
    return createError(error ?? { kind: 'noRows' });
  }
  return { table: { headers, rows: markExtraCells(rows, headers.length) }, error: null };
}

/** Splits decoded file text into trimmed cells, without title, empty or repeated header rows. */
export function parseTable(fileText: string): ParsedTable {
  if (fileText.startsWith(WORKBOOK_SIGNATURE)) {
    return createError({ kind: 'workbook' });
  }
  if (fileText.includes('\ufffd') || fileText.includes('\0')) {
    return createError({ kind: 'notUtf8' });
  }
  if (fileText.trim() === '') {
    return createError({ kind: 'empty' });
  }
  const text = normalizeText(fileText);
  const header = findHeader(text);
  return header ? parseRows(text, header) : createError({ kind: 'noNames' });
}

/** Returns an empty string for an unmapped column, and for a row that ends before the column. */
export function getCell(row: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}
