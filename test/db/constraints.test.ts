import { CATEGORIES, MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../../src/modules/items/item';
import { MAX_PRICE_MINOR } from '../../src/modules/money/price';
import { MAX_OUTFIT_ITEM_COUNT, MAX_OUTFIT_NAME_LENGTH } from '../../src/modules/outfits/outfit';
import { APPEARANCES } from '../../src/modules/settings/settings';
import { openPopulatedDatabase, verifyOpenedDatabases } from './support/testDatabase';

let db;

beforeEach(async () => {
  ({ db } = await openPopulatedDatabase());
});
afterEach(verifyOpenedDatabases);

function updateFirstRow(tableName, columnName, value) {
  return db.execute(
    `UPDATE ${tableName} SET ${columnName} = ? WHERE rowid = 1 RETURNING ${columnName}`,
    [value],
  );
}

test.each([
  ['items', 'name', '', 'CHECK'],
  ['items', 'name', '   ', 'CHECK'],
  ['items', 'name', null, 'NOT NULL'],
  ['items', 'id', 'tee', 'UNIQUE'],
  ['items', 'priceMinor', -1, 'CHECK'],
  ['items', 'priceMinor', 12.5, 'cannot store REAL'],
  ['items', 'priceMinor', 'free', 'cannot store TEXT'],
  ['items', 'category', 'hats', 'CHECK'],
  ['items', 'purchaseDate', '2025-02-29', 'CHECK'],
  ['items', 'purchaseDate', '15/03/2026', 'CHECK'],
  ['items', 'priorWearCount', -1, 'CHECK'],
  ['wears', 'itemId', 'missing', 'FOREIGN KEY'],
  ['wears', 'outfitLogId', 'missing', 'FOREIGN KEY'],
  ['wears', 'wornOn', '2026-3-5', 'CHECK'],
  ['wears', 'wornOn', '2026-03-05T10:00:00Z', 'CHECK'],
  ['wears', 'wornOn', null, 'NOT NULL'],
  ['outfitPresets', 'name', ' ', 'CHECK'],
  ['outfitPresetItems', 'itemId', 'missing', 'FOREIGN KEY'],
  ['outfitPresetItems', 'itemId', 'coat', 'UNIQUE'],
  ['outfitPresetItems', 'presetId', 'missing', 'FOREIGN KEY'],
  ['outfitLogs', 'presetId', 'missing', 'FOREIGN KEY'],
  ['outfitLogs', 'wornOn', 'today', 'CHECK'],
  ['settings', 'id', 2, 'CHECK'],
  ['settings', 'currencyCode', 'gbp', 'CHECK'],
  ['settings', 'hapticsOn', 2, 'CHECK'],
  ['settings', 'appearance', 'sepia', 'CHECK'],
])('%s.%s rejects %j', async (tableName, columnName, value, message) => {
  await expect(updateFirstRow(tableName, columnName, value)).rejects.toThrow(message);
});

test.each([
  ['items', 'priceMinor', MAX_PRICE_MINOR],
  ['items', 'priorWearCount', MAX_PRIOR_WEAR_COUNT],
  ['outfitPresetItems', 'position', MAX_OUTFIT_ITEM_COUNT - 1],
])('%s.%s has the maximum that the app validates, %i', async (tableName, columnName, maximum) => {
  expect(await updateFirstRow(tableName, columnName, maximum)).toEqual([{ [columnName]: maximum }]);
  await expect(updateFirstRow(tableName, columnName, maximum + 1)).rejects.toThrow('CHECK');
});

test.each([
  ['items', 'name', MAX_ITEM_LENGTHS.name],
  ['items', 'brand', MAX_ITEM_LENGTHS.brand],
  ['items', 'notes', MAX_ITEM_LENGTHS.notes],
  ['outfitPresets', 'name', MAX_OUTFIT_NAME_LENGTH],
])(
  '%s.%s holds the %i code points that the app validates',
  async (tableName, columnName, length) => {
    const text = '🧥'.repeat(length);
    expect(await updateFirstRow(tableName, columnName, text)).toEqual([{ [columnName]: text }]);
    await expect(updateFirstRow(tableName, columnName, `${text}x`)).rejects.toThrow('CHECK');
  },
);

test.each([
  ['items', 'category', CATEGORIES],
  ['settings', 'appearance', APPEARANCES],
])('%s.%s accepts every value that the app offers', async (tableName, columnName, values) => {
  for (const value of values) {
    expect(await updateFirstRow(tableName, columnName, value)).toEqual([{ [columnName]: value }]);
  }
});

test('every table is STRICT', async () => {
  const looseTables = await db.execute(
    "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'",
  );
  expect(looseTables).toEqual([]);
});

test('every foreign key column leads an index', async () => {
  const unindexedColumns = await db.execute(`
    SELECT tables.name, foreignKeys.[from]
    FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreignKeys
    WHERE NOT EXISTS (
      SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS keys
      WHERE keys.seqno = 0 AND keys.name = foreignKeys.[from]
    )`);
  expect(unindexedColumns).toEqual([]);
});
