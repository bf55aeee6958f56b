import { getDeviceDateOrder } from '../../../src/modules/csv/dateCell';
import { createImportDraft } from '../../../src/modules/csv/importDraft';
import { parseImportFile } from '../../../src/modules/csv/importFile';
import { importColumn, importText, TODAY } from './support';

describe('prices', () => {
  test.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    ['.99', 99],
    ['£ 1,249.00', 124900],
    ['1.249,00 €', 124900],
    ['1 249,5 zł', 124950],
    ["CHF 1'249.50", 124950],
    ['US$80', 8000],
    ['Rs. 1,00,000', 10000000],
    ['kr. 249,-', 24900],
    ['19.9900', 1999],
    ['1.2E+03', 120000],
    ['１２', 1200],
    ['Gift', 0],
  ])('%s is %i', async (cell, expectedMinor) => {
    const { items, problems } = await importColumn('Price', [cell, '5']);
    expect(items[0].priceMinor).toBe(expectedMinor);
    expect(problems).toEqual([]);
  });

  test.each([
    ['', 'priceMissing'],
    ['-', 'priceMissing'],
    ['about 20', 'priceInvalid'],
    ['10-15', 'priceInvalid'],
    ['2k', 'priceInvalid'],
    [`1${' '.repeat(60)}2`, 'priceInvalid'],
    ['50p', 'priceInvalid'],
    ['12 50', 'priceInvalid'],
    ['(12.00)', 'priceInvalid'],
    ['-12', 'priceNegative'],
    ['19.9875', 'priceTooManyDecimals'],
    ['100000.01', 'priceTooLarge'],
  ])('%j gives no price, with %s', async (cell, cause) => {
    const { items, problems } = await importColumn('Price', [cell, '5']);
    expect(items[0].priceMinor).toBeNull();
    expect(problems).toEqual([[2, cause]]);
  });

  test('1.249 is thousands in a column with decimal commas', async () => {
    const { items, problems } = await importColumn('Price', ['1.249', '5,50']);
    expect(items[0].priceMinor).toBe(124900);
    expect(problems).toEqual([]);
  });

  test('1.249 has too many decimals in a column with decimal points', async () => {
    const { problems } = await importColumn('Price', ['1.249', '5.50']);
    expect(problems).toEqual([[2, 'priceTooManyDecimals']]);
  });

  test('1.249 is reported where no other price shows the decimal mark', async () => {
    const { items, problems } = await importColumn('Price', ['1.249', '5']);
    expect(items[0].priceMinor).toBe(124900);
    expect(problems).toEqual([[2, 'priceAmbiguous']]);
  });
});

describe('purchase dates', () => {
  test.each([
    '2024-02-15',
    '2024/2/15',
    '20240215',
    '2024-02-15T09:30:00Z',
    '15.02.2024',
    '2/15/24 9:30 AM',
    '15-Feb-24',
    'Feb. 15, 2024',
    'Thursday, 15th of February 2024',
    '2024年2月15日',
    '45337',
  ])('%s is 15 February 2024', async cell => {
    const { items, problems } = await importColumn('Purchase date', [cell]);
    expect(items[0].purchaseDate).toBe('2024-02-15');
    expect(problems).toEqual([]);
  });

  test.each([
    ['11/2022', 'dateIncomplete'],
    ['Nov-22', 'dateIncomplete'],
    ['2022', 'dateIncomplete'],
    ['2025-02-29', 'dateInvalid'],
    ['31/31/2024', 'dateInvalid'],
    ['last spring', 'dateInvalid'],
    ['2027-01-18', 'dateInFuture'],
  ])('%s gives no date, with %s', async (cell, cause) => {
    const { items, problems } = await importColumn('Purchase date', [cell]);
    expect(items[0].purchaseDate).toBeNull();
    expect(problems).toEqual([[2, cause]]);
  });

  test('one unambiguous date settles the order of the column', async () => {
    const { items, dateQuestion } = await importColumn('Purchase date', ['8/9/25', '2/15/24']);
    expect(items[0].purchaseDate).toBe('2025-08-09');
    expect(dateQuestion).toBeNull();
  });

  test('an unsettled order is a question, and the given order applies', async () => {
    const { items, dateQuestion } = await importColumn('Purchase date', ['8/9/25'], 'monthFirst');
    expect(items[0].purchaseDate).toBe('2025-08-09');
    expect(dateQuestion).toEqual({
      value: '8/9/25',
      days: { dayFirst: '2025-09-08', monthFirst: '2025-08-09' },
    });
  });

  test('a column that holds both orders is a question too', async () => {
    const { dateQuestion } = await importColumn('Purchase date', ['15/2/24', '2/15/24', '8/9/25']);
    expect(dateQuestion.value).toBe('8/9/25');
  });

  test.each([
    ['US', 'monthFirst'],
    ['GB', 'dayFirst'],
  ])('the order in %s is %s', (countryCode, expectedOrder) => {
    expect(getDeviceDateOrder({ countryCode })).toBe(expectedOrder);
  });
});

describe('wear counts', () => {
  test.each([
    ['12.0', 12],
    ['12,00', 12],
    ['12x', 12],
    ['3 times', 3],
    ['never', 0],
    ['', 0],
  ])('%j is %i', async (cell, expectedCount) => {
    const { items, problems } = await importColumn('Wears', [cell]);
    expect(items[0].priorWearCount).toBe(expectedCount);
    expect(problems).toEqual([]);
  });

  test.each(['12.5', '-1', '10000', 'lots'])('%s is reported and gives 0', async cell => {
    const { items, problems } = await importColumn('Wears', [cell]);
    expect(items[0].priorWearCount).toBe(0);
    expect(problems).toEqual([[2, 'wearCountInvalid']]);
  });
});

describe('text', () => {
  test.each([
    ['Brand', 'brand', 40],
    ['Notes', 'notes', 500],
  ])('a long %s is shortened by characters and reported', async (header, field, maxLength) => {
    const { items, problems } = await importColumn(header, ['👗'.repeat(maxLength + 1)]);
    expect(items[0][field]).toBe('👗'.repeat(maxLength));
    expect(problems).toEqual([[2, `${field}TooLong`]]);
  });

  test('a long name is shortened and reported', async () => {
    const { items, problems } = await importText(`Name,Price\n${'a'.repeat(61)},5`);
    expect(items[0].name).toHaveLength(60);
    expect(problems).toEqual([[2, 'nameTooLong']]);
  });

  test('a row with no name is reported and gives no item', async () => {
    const { items, problems } = await importText('Name,Price\nHat,5\n,6');
    expect(items).toHaveLength(1);
    expect(problems).toEqual([[3, 'nameMissing']]);
  });

  test('an apostrophe that guards no formula stays', async () => {
    const { items } = await importText("Name,Price\n'90s jeans,5");
    expect(items[0].name).toBe("'90s jeans");
  });

  test('an unknown archived value is reported and leaves the item current', async () => {
    const { items, problems } = await importColumn('Archived', ['maybe']);
    expect(items[0].isArchived).toBe(false);
    expect(problems).toEqual([[2, 'archivedInvalid']]);
  });
});

test('a long table reports progress between batches', async () => {
  const { table, columns } = parseImportFile(`Name,Price\n${'Hat,5\n'.repeat(2000)}`);
  const onProgress = jest.fn();
  await createImportDraft(table, { columns, dateOrder: 'dayFirst', today: TODAY }, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
