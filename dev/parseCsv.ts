import { readFile, stat } from 'node:fs/promises';
import { formatTableError } from '../src/hooks/csv/formatTableError';
import { createI18n } from '../src/i18n/createI18n';
import { createImportDraft } from '../src/modules/csv/importDraft';
import type { ImportDraft } from '../src/modules/csv/importDraft';
import { getDeviceDateOrder } from '../src/modules/csv/dateCell';
import { MAX_CSV_MEGABYTES, parseImportFile } from '../src/modules/csv/importFile';
import { listUnknownCategories } from '../src/modules/csv/importPlan';
import { toDay } from '../src/modules/dates/day';

const systemLocale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
const dateOrder = getDeviceDateOrder({ countryCode: systemLocale.maximize().region ?? '' });
const { t } = createI18n('en');

/** Includes the two questions that the review screen would ask: categories and date order. */
function listProblems({ rows, dateQuestion }: ImportDraft): object[] {
  const rowProblems = rows.flatMap(({ rowNumber, problems }) =>
    problems.map(problem => ({ rowNumber, ...problem })),
  );
  const categoryProblems = listUnknownCategories(rows).map(({ value, rowNumbers }) => ({
    rowNumbers,
    cause: 'categoryUnknown',
    field: 'category',
    value,
  }));
  const dateProblems = dateQuestion
    ? [{ cause: 'dateOrderAmbiguous', field: 'purchaseDate', value: dateQuestion.value, dateOrder }]
    : [];
  return [...rowProblems, ...categoryProblems, ...dateProblems];
}

async function printImport(path: string | undefined): Promise<void> {
  if (path === undefined) {
    throw new Error('Usage: npm run --silent parse-csv -- FILE');
  }
  if ((await stat(path)).size > MAX_CSV_MEGABYTES * 1024 * 1024) {
    throw new Error(t('common.fileTooLarge', { maxMegabytes: MAX_CSV_MEGABYTES }));
  }
  const { table, columns, error } = parseImportFile(await readFile(path, 'utf8'));
  if (error) {
    throw new Error(formatTableError(t, error));
  }
  const draft = await createImportDraft(table, { columns, dateOrder, today: toDay(new Date()) });
  const items = draft.rows.flatMap(row => row.item ?? []);
  console.log(JSON.stringify({ items, problems: listProblems(draft) }, null, 2));
}

printImport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
