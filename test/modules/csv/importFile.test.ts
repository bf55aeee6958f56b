import { parseImportFile } from '../../../src/modules/csv/importFile';
import { importText, readFixture } from './support';

const CLEAN_TEXT = readFixture('clean.csv');
const EXPECTED_ITEMS = [
  [
    'Camel overcoat',
    118000,
    'outerwear',
    'Halden',
    'camel',
    '2023-11-18',
    'Dry clean, once a year',
    64,
  ],
  ['Breton top', 3450, 'tops', 'Sézane', 'Navy, cream', '2025-04-06', null, 21],
  ['Canvas tote', 0, 'bags', null, null, null, 'From a bookshop', 0],
].map(([name, priceMinor, category, brand, colour, purchaseDate, notes, priorWearCount]) => ({
  name,
  priceMinor,
  category,
  brand,
  colour,
  purchaseDate,
  notes,
  priorWearCount,
  isArchived: false,
}));

describe('a file as people save it', () => {
  test.each([
    ['a clean file', CLEAN_TEXT],
    ['a European spreadsheet', readFixture('european-spreadsheet.csv')],
    ['an American tab-separated file', readFixture('american-tabs.csv')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['a separator hint', `sep=,\n${CLEAN_TEXT}`],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00a0')],
    ['a space after each comma', CLEAN_TEXT.replace(/,(?! )/g, ', ')],
    ['a delimiter after each data row', CLEAN_TEXT.replace(/(\d)\n/g, '$1,\n')],
    ['a repeated header row', `${CLEAN_TEXT}${CLEAN_TEXT.split('\n')[0]}`],
    ['a total label outside the name column', `${CLEAN_TEXT},1214.50,Grand total:`],
  ])('%s gives the same items and no problem', async (_, text) => {
    const { items, problems, dateQuestion } = await importText(text);
    expect(items).toEqual(EXPECTED_ITEMS);
    expect({ problems, dateQuestion }).toEqual({ problems: [], dateQuestion: null });
  });

  test('row numbers count title rows and empty rows, but not line breaks in a cell', async () => {
    const { problems } = await importText('My clothes\n\nName,Price,Notes\nHat,5,"a\nb"\n\nBelt,,');
    expect(problems).toEqual([[6, 'priceMissing']]);
  });

  test('total rows are named for the review', async () => {
    const { totalRowNumbers } = await importText('Name,Price\nHat,5\nHats total,5\nTOTAL (1),5');
    expect(totalRowNumbers).toEqual([3, 4]);
  });

  test('a name that only starts like a total is an item', async () => {
    const { items } = await importText('Name,Price\nTotal 90 boots,5\nSummer hat,5');
    expect(items).toHaveLength(2);
  });

  test('a row shifted by an unquoted comma is reported, not misread', async () => {
    const { items, problems } = await importText('Name,Price,Brand\nCoat,1,249.00,\nHat,5,Alba');
    expect(items.map(item => item.name)).toEqual(['Hat']);
    expect(problems).toEqual([[2, 'extraCells']]);
  });
});

describe('default columns', () => {
  test.each([
    ['price', 'Name,Cost per wear,Cost\nHat,1.00,5', 2],
    ['price', 'Name,Cost (per wear)\nHat,1.00', null],
    ['price', 'Name,Price,Cost\nHat,high,5', 2],
    ['price', 'Name,Price,Price paid\nHat,9,5', 2],
    ['price', 'Name,price_in_EUR\nHat,5', 1],
    ['purchaseDate', 'Name,Bought\nHat,Online', null],
    ['purchaseDate', 'name,purchaseDate\nHat,2025-01-02', 1],
    ['category', 'Name,Category,Type\nHat,beanie,Accessories', 2],
    ['wearCount', 'Name,Wears 2026,Wears\nHat,2,9', 2],
    ['name', 'Item #,Description\n1,Hat', 1],
    ['notes', 'Description,Name\nSoft,Hat', 0],
  ])('%s of %j is column %j', (field, text, expectedIndex) => {
    expect(parseImportFile(text).columns[field]).toBe(expectedIndex);
  });
});

describe('a rejected file', () => {
  test.each([
    ['empty', '\ufeff \n'],
    ['workbook', 'PK\u0003\u0004\ufffd\0'],
    ['notUtf8', Buffer.from('Name\nSézane top', 'latin1').toString()],
    ['notUtf8', Buffer.from('Name\nHat', 'utf16le').toString()],
    ['noNames', 'Price,Brand\n5,Alba'],
    ['noNames', 'Name,Price\n,5'],
    ['noRows', 'Name,Price\n,\n'],
  ])('gives %s for %j', (kind, text) => {
    expect(parseImportFile(text).error).toEqual({ kind });
  });

  test('names the row of an unclosed quote', () => {
    const { error } = parseImportFile('Name,Price\nHat,5\n"Belt,6\nCoat,7');
    expect(error).toEqual({ kind: 'unclosedQuote', rowNumber: 3 });
  });

  test('has more than 10,000 rows, not counting empty ones', () => {
    const text = `Name,Price\n${'Hat,5\n,\n'.repeat(10_000)}`;
    expect(parseImportFile(text).table.rows).toHaveLength(10_000);
    expect(parseImportFile(`${text}Belt,6`).error).toEqual({
      kind: 'tooManyRows',
      maxRowCount: 10_000,
    });
  });
});
