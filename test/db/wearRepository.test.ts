import { deleteItem } from '../../src/db/itemRepository';
import {
  countItemWearsByDay,
  countMonthWears,
  deleteWears,
  listCalendarDays,
  listDayWears,
  listItemWears,
} from '../../src/db/wearRepository';
import { TODAY } from '../modules/support/records';
import {
  dumpTables,
  listIds,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';
import { logItem, logOfficeOutfit } from './support/writes';

let database;
let db;
let initialTables;

beforeEach(async () => {
  database = await openPopulatedDatabase();
  db = database.db;
  initialTables = await dumpTables(db);
});
afterEach(verifyOpenedDatabases);

describe('logging', () => {
  test('returns the new figures of the item', async () => {
    expect(await logItem(database, 'coat')).toMatchObject({
      status: 'logged',
      items: [{ id: 'coat', wearCount: 3, lastWornOn: TODAY }],
    });
  });

  test('an outfit adds one log, and one wear for each member', async () => {
    await logOfficeOutfit(database);

    const [, , outfitLogId] = await listIds(db, 'outfitLogs');
    expect(await listDayWears(db, TODAY)).toMatchObject(
      ['tee', 'coat', 'boots'].map(itemId => ({ itemId, outfitLogId, outfitName: 'Office' })),
    );
  });

  test('an outfit names the members already worn that day, and adds nothing', async () => {
    const result = await logOfficeOutfit(database, { wornOn: '2026-01-31' });

    expect(result).toEqual({ status: 'alreadyWorn', itemIds: ['coat'] });
    expect(await dumpTables(db)).toEqual(initialTables);
  });

  test('a confirmed repeat adds a second wear that day', async () => {
    await logItem(database, 'coat');
    await logItem(database, 'coat', { allowsRepeat: true });

    expect(await listDayWears(db, TODAY)).toHaveLength(2);
  });

  test('two overlapping calls add one wear and report one repeat', async () => {
    const results = await Promise.all([logItem(database, 'coat'), logItem(database, 'coat')]);

    expect(results.map(result => result.status)).toEqual(['logged', 'alreadyWorn']);
    expect(await listDayWears(db, TODAY)).toHaveLength(1);
  });

  test('a failed call does not lose the wear queued behind it', async () => {
    database.failNextWrite();

    await Promise.allSettled([logItem(database, 'coat'), logItem(database, 'tee')]);

    expect(await listDayWears(db, TODAY)).toMatchObject([{ itemId: 'tee' }]);
  });

  test('an outfit with a deleted member adds nothing', async () => {
    await expect(logOfficeOutfit(database, { itemIds: ['tee', 'missing'] })).rejects.toThrow(
      'FOREIGN KEY',
    );

    expect(await dumpTables(db)).toEqual(initialTables);
  });

  test('an outfit without items is refused, so no log is left without wears', async () => {
    await expect(logOfficeOutfit(database, { itemIds: [] })).rejects.toThrow('itemIds');

    expect(await dumpTables(db)).toEqual(initialTables);
  });
});

describe('undoing', () => {
  test.each([
    ['a wear', () => logItem(database, 'coat')],
    ['an outfit', () => logOfficeOutfit(database)],
    [
      'a repeated outfit',
      () => logOfficeOutfit(database, { wornOn: '2026-03-01', allowsRepeat: true }),
    ],
  ])('%s restores every table', async (_name, logWears) => {
    const { wearIds } = await logWears();

    await deleteWears(db, wearIds);

    expect(await dumpTables(db)).toEqual(initialTables);
  });

  test('a second time keeps the wear that was logged meanwhile', async () => {
    const first = await logItem(database, 'coat');
    await deleteWears(db, first.wearIds);
    const second = await logItem(database, 'coat');

    await deleteWears(db, first.wearIds);

    expect(await listDayWears(db, TODAY)).toMatchObject([{ id: second.wearIds[0] }]);
  });

  test('a wear whose item was deleted changes nothing', async () => {
    const { wearIds } = await logItem(database, 'coat');
    await deleteItem(db, 'coat');
    const expectedTables = await dumpTables(db);

    await deleteWears(db, wearIds);

    expect(await dumpTables(db)).toEqual(expectedTables);
  });

  test('an outfit with a deleted member removes the other wears and the log', async () => {
    const { wearIds } = await logOfficeOutfit(database);
    await deleteItem(db, 'coat');

    await deleteWears(db, wearIds);

    expect(await listDayWears(db, TODAY)).toEqual([]);
    expect(await listIds(db, 'outfitLogs')).toEqual(['festivalLog', 'officeLog']);
  });
});

describe('deleting a wear of an outfit log', () => {
  test('keeps the other wears of the log', async () => {
    await deleteWears(db, ['officeTeeWear']);

    expect(await listDayWears(db, '2026-03-01')).toMatchObject([
      { itemId: 'coat', outfitName: 'Office' },
      { itemId: 'boots', outfitName: 'Office' },
    ]);
  });

  test('deletes the log with its last wear', async () => {
    await deleteWears(db, ['festivalTeeWear']);

    expect(await listIds(db, 'outfitLogs')).toEqual(['officeLog']);
  });
});

describe('reading', () => {
  test('the history is newest first, by date and then by logging order', async () => {
    await logItem(database, 'tee', { wornOn: '2026-01-02' });
    await logItem(database, 'tee', { wornOn: '2026-03-01', allowsRepeat: true });

    expect(await listItemWears(db, 'tee', 3)).toMatchObject([
      { wornOn: '2026-03-01', outfitName: null },
      { wornOn: '2026-03-01', outfitName: 'Office' },
      { wornOn: '2026-02-01', outfitName: 'Festival' },
    ]);
  });

  test('daily counts are oldest first, and omit earlier wears', async () => {
    await logItem(database, 'tee', { wornOn: '2026-02-01', allowsRepeat: true });

    expect(await countItemWearsByDay(db, 'tee')).toEqual([
      { wornOn: '2026-02-01', wearCount: 2 },
      { wornOn: '2026-03-01', wearCount: 1 },
    ]);
  });

  test('a calendar month includes its first and last day, and archived items', async () => {
    const days = await listCalendarDays(db, '2026-02');

    expect(days.map(day => day.wornOn)).toEqual(['2026-02-01', '2026-02-28']);
  });

  test('a calendar day names the item that was logged first', async () => {
    expect(await listCalendarDays(db, '2026-03')).toMatchObject([
      { wearCount: 3, firstItemId: 'tee' },
    ]);
  });

  test('a monthly count includes archived items only on request', async () => {
    expect(await countMonthWears(db, '2026-02', false)).toBe(1);
    expect(await countMonthWears(db, '2026-02', true)).toBe(2);
  });
});
