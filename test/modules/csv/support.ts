import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createImportDraft } from '../../../src/modules/csv/importDraft';
import { parseImportFile } from '../../../src/modules/csv/importFile';

export const TODAY = '2027-01-17';

export function readFixture(name) {
  return readFileSync(join(__dirname, '../../fixtures/csv', name), 'utf8');
}

/** Runs the importer with its default columns. */
export async function importText(text, dateOrder = 'dayFirst') {
  const { table, columns } = parseImportFile(text);
  const draft = await createImportDraft(table, { columns, dateOrder, today: TODAY });
  return {
    ...draft,
    items: draft.rows.flatMap(row => row.item ?? []),
    problems: draft.rows.flatMap(row => row.problems.map(({ cause }) => [row.rowNumber, cause])),
  };
}

/** Imports one item for each of `cells`, which fill the column `header`. */
export function importColumn(header, cells, dateOrder?) {
  const rows = cells.map(cell => `Coat\t${cell}\t10`);
  const lastHeader = header === 'Price' ? 'Size' : 'Price';
  return importText([`Name\t${header}\t${lastHeader}`, ...rows].join('\n'), dateOrder);
}
