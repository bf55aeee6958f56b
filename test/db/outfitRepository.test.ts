import {
  deleteOutfitLog,
  deletePreset,
  insertPreset,
  listPresetLogs,
  listPresetSummaries,
  updatePreset,
} from '../../src/db/outfitRepository';
import { TODAY } from '../modules/support/records';
import {
  dumpTables,
  listIds,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';
import { logOfficeOutfit } from './support/writes';

let db;
let context;

beforeEach(async () => {
  ({ db, context } = await openPopulatedDatabase());
});
afterEach(verifyOpenedDatabases);

test('presets are listed newest first, with their items in order and their logs', async () => {
  await insertPreset(db, context, { name: 'Walk', itemIds: ['scarf', 'boots'] });

  expect(await listPresetSummaries(db)).toMatchObject([
    { name: 'Walk', itemIds: ['scarf', 'boots'], logCount: 0, lastLoggedOn: null },
    { name: 'Office', itemIds: ['tee', 'coat', 'boots'], logCount: 1, lastLoggedOn: '2026-03-01' },
  ]);
});

test('a preset with a deleted item is not saved', async () => {
  await expect(
    insertPreset(db, context, { name: 'Walk', itemIds: ['coat', 'missing'] }),
  ).rejects.toThrow('FOREIGN KEY');

  expect(await listIds(db, 'outfitPresets')).toEqual(['office']);
});

test('an edit replaces the name and the items', async () => {
  const fields = { name: 'Studio', itemIds: ['boots', 'scarf'] };

  await updatePreset(db, context, 'office', fields);

  expect(await listPresetSummaries(db)).toMatchObject([fields]);
});

test('an edit leaves past logs and wears as they were', async () => {
  const { outfitLogs, wears } = await dumpTables(db);

  await updatePreset(db, context, 'office', { name: 'Studio', itemIds: ['boots', 'scarf'] });

  expect(await dumpTables(db)).toMatchObject({ outfitLogs, wears });
});

test('deleting a preset keeps its logs, their names and their wears', async () => {
  const { items, wears } = await dumpTables(db);

  await deletePreset(db, 'office');

  expect(await dumpTables(db)).toMatchObject({
    items,
    wears,
    outfitPresets: [],
    outfitPresetItems: [],
    outfitLogs: [{ presetName: 'Festival' }, { presetId: null, presetName: 'Office' }],
  });
});

test('the logs of a preset are listed by date, newest first, up to the limit', async () => {
  await logOfficeOutfit({ db, context });
  await logOfficeOutfit({ db, context }, { wornOn: '2026-01-05' });

  expect(await listPresetLogs(db, 'office', 2)).toMatchObject([
    { wornOn: TODAY },
    { wornOn: '2026-03-01' },
  ]);
});

test('deleting a log deletes its wears and returns their items', async () => {
  const itemIds = await deleteOutfitLog(db, 'officeLog');

  expect(itemIds.sort()).toEqual(['boots', 'coat', 'tee']);
  expect(await listIds(db, 'wears')).toEqual(['coatWear', 'jeansWear', 'festivalTeeWear']);
});
