import {
  deleteItem,
  findItemSummaries,
  insertItems,
  listItemSummaries,
  setItemArchived,
  updateItem,
} from '../../src/db/itemRepository';
import { listPresetSummaries } from '../../src/db/outfitRepository';
import { createItemFields, TIMESTAMP } from '../modules/support/records';
import {
  dumpTables,
  listIds,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';

let db;
let context;

beforeEach(async () => {
  ({ db, context } = await openPopulatedDatabase());
});
afterEach(verifyOpenedDatabases);

async function getItem(itemId) {
  const [item] = await findItemSummaries(db, [itemId]);
  return item;
}

test('a summary counts dated and earlier wears, and dates only the former', async () => {
  expect(await getItem('tee')).toMatchObject({
    wearCount: 12,
    firstWornOn: '2026-02-01',
    lastWornOn: '2026-03-01',
  });
});

test('an unworn item has no wear dates', async () => {
  expect(await getItem('scarf')).toMatchObject({
    wearCount: 0,
    firstWornOn: null,
    lastWornOn: null,
  });
});

test('finding summaries skips an id that does not exist', async () => {
  expect(await findItemSummaries(db, ['missing', 'coat'])).toMatchObject([{ id: 'coat' }]);
});

test.each([
  "Robert'); DROP TABLE items;--",
  '"quoted" \\ ? %_',
  '{{name}} $t(key)',
  '🧥👩‍👩‍👧',
  'معطف صوف',
  '0012',
])('the text %s is stored unchanged in every text field', async text => {
  const fields = createItemFields({ name: text, colour: text, brand: text, notes: text });
  const [itemId] = await insertItems(db, context, [fields]);

  expect(await getItem(itemId)).toMatchObject(fields);
});

test('an import of 10,000 items keeps their order and reports progress', async () => {
  const newItems = Array.from({ length: 10_000 }, (_, index) =>
    createItemFields({ priceMinor: index }),
  );
  const onProgress = jest.fn();

  const itemIds = await insertItems(db, context, newItems, onProgress);

  expect((await listIds(db, 'items')).slice(-10_000)).toEqual(itemIds);
  expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test('an import with one invalid last item adds none', async () => {
  const newItems = [...Array(1000).fill(createItemFields()), createItemFields({ priceMinor: -1 })];

  await expect(insertItems(db, context, newItems)).rejects.toThrow('CHECK');

  expect(await listItemSummaries(db)).toHaveLength(5);
});

test('an imported item can be archived', async () => {
  const [itemId] = await insertItems(db, context, [createItemFields({ archivedAt: TIMESTAMP })]);

  expect(await getItem(itemId)).toMatchObject({ archivedAt: TIMESTAMP });
});

test('an edit replaces every field and keeps the wears and creation time', async () => {
  const fields = {
    name: 'Parka',
    priceMinor: 1,
    category: 'tops',
    colour: 'green',
    brand: 'Halden',
    notes: 'Warm',
    purchaseDate: '2025-01-01',
    priorWearCount: 5,
  };

  await updateItem(db, context, 'coat', fields);

  const item = await getItem('coat');
  expect(item).toMatchObject({ ...fields, wearCount: 7, createdAt: TIMESTAMP });
  expect(item.updatedAt).not.toBe(TIMESTAMP);
});

test('archiving keeps the wears, logs and presets of the item', async () => {
  const initialTables = await dumpTables(db);

  await setItemArchived(db, context, 'coat', true);

  expect(await getItem('coat')).toMatchObject({ archivedAt: expect.any(String) });
  expect(await dumpTables(db)).toEqual({ ...initialTables, items: expect.any(Array) });
});

test('an archived item can be restored', async () => {
  await setItemArchived(db, context, 'jeans', false);

  expect(await getItem('jeans')).toMatchObject({ archivedAt: null, wearCount: 1 });
});

describe('deleting an item', () => {
  test('deletes its wears and no others', async () => {
    await deleteItem(db, 'tee');

    expect(await listIds(db, 'wears')).toEqual([
      'coatWear',
      'jeansWear',
      'officeCoatWear',
      'officeBootsWear',
    ]);
  });

  test('deletes only the outfit logs that it leaves empty', async () => {
    await deleteItem(db, 'tee');

    expect(await listIds(db, 'outfitLogs')).toEqual(['officeLog']);
  });

  test('keeps a preset that loses all its items', async () => {
    for (const itemId of ['tee', 'coat', 'boots']) {
      await deleteItem(db, itemId);
    }

    expect(await listPresetSummaries(db)).toMatchObject([{ name: 'Office', itemIds: [] }]);
  });
});
