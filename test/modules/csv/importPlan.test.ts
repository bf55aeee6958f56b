import {
  createDuplicateMatcher,
  DEFAULT_DECISIONS,
  listUnknownCategories,
  planImport,
} from '../../../src/modules/csv/importPlan';
import { importText } from './support';

async function planText(text, decisions = {}, existingItems = []) {
  const { rows } = await importText(text);
  return planImport(
    rows,
    { ...DEFAULT_DECISIONS, ...decisions },
    createDuplicateMatcher(existingItems),
  );
}

describe('rows with no price', () => {
  const text = 'Name,Price\nHat,\nBelt,\nCoat,';

  test('are left out until the user decides', async () => {
    const { items, rows } = await planText(text);
    expect(items).toEqual([]);
    expect(rows.map(row => row.status)).toEqual(['noPrice', 'noPrice', 'noPrice']);
  });

  test('take a typed price or become free', async () => {
    const { items } = await planText(text, {
      pricesByRowNumber: new Map([
        [2, 1250],
        [3, 0],
        [4, null],
      ]),
    });
    expect(items).toMatchObject([
      { name: 'Hat', priceMinor: 1250 },
      { name: 'Belt', priceMinor: 0 },
    ]);
  });
});

test('a typed price never replaces a valid price from the file', async () => {
  const { items } = await planText('Name,Price\nHat,5', { pricesByRowNumber: new Map([[2, 0]]) });
  expect(items[0].priceMinor).toBe(500);
});

describe('unknown categories', () => {
  const text = 'Name,Price,Category\nA,1,Knits\nB,1,Shoes\nC,1,KNITS\nD,1,Swim\nE,1,';

  test('are listed once each', async () => {
    expect(listUnknownCategories((await importText(text)).rows)).toEqual([
      { key: 'knits', value: 'Knits', rowNumbers: [2, 4] },
      { key: 'swim', value: 'Swim', rowNumbers: [5] },
    ]);
  });

  test('are Other unless mapped', async () => {
    const { items } = await planText(text, { categoriesByKey: new Map([['knits', 'tops']]) });
    expect(items.map(item => item.category)).toEqual(['tops', 'shoes', 'tops', 'other', 'other']);
  });
});

describe('duplicates', () => {
  const text = 'Name,Brand,Colour,Price,Purchase date\nWool coat,Sézane,Navy,120,2024-10-28';
  const coat = {
    name: 'wool coat',
    brand: 'Sezane',
    colour: 'navy',
    priceMinor: 12000,
    purchaseDate: '2024-10-28',
  };

  test('of an existing item are skipped, whatever the case and accents', async () => {
    expect(await planText(text, {}, [coat])).toMatchObject({ items: [], duplicateCount: 1 });
  });

  test('can be included', async () => {
    expect((await planText(text, { includesDuplicates: true }, [coat])).items).toHaveLength(1);
  });

  test.each([
    { name: 'Coat' },
    { brand: null },
    { colour: 'red' },
    { priceMinor: 1 },
    { purchaseDate: null },
  ])('do not include an item with %j', async difference => {
    expect((await planText(text, {}, [{ ...coat, ...difference }])).items).toHaveLength(1);
  });

  test('within one file are never merged', async () => {
    expect((await planText('Name,Price\nSocks,4\nSocks,4')).items).toHaveLength(2);
  });
});
