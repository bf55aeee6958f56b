import { createSample } from '../../dev/samples';
import { deleteItem, insertItems, updateItem } from '../../src/db/itemRepository';
import { insertPreset } from '../../src/db/outfitRepository';
import { restoreSnapshot } from '../../src/db/snapshotRepository';
import { createItemFields, TODAY } from '../modules/support/records';
import {
  dumpTables,
  getPragma,
  listIds,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';
import { logItem, logOfficeOutfit } from './support/writes';

const MAX_ATTEMPT_COUNT = 500;
const LARGE_PAGE_COUNT = 1_000_000;

afterEach(verifyOpenedDatabases);

async function openFullDatabase() {
  const database = await openPopulatedDatabase();
  await database.db.execute(
    `PRAGMA max_page_count = ${await getPragma(database.db, 'page_count')}`,
  );
  return database;
}

/** Repeats `run` until it needs a new page. Returns its error and the tables from just before. */
async function repeatUntilFailure(database, run) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const tables = await dumpTables(database.db);
    try {
      await run(database);
    } catch (error) {
      return { error, tables };
    }
  }
  throw new Error(`The write succeeded ${MAX_ATTEMPT_COUNT} times.`);
}

test.each([
  ['adding an item', ({ db, context }) => insertItems(db, context, [createItemFields()])],
  [
    'importing items',
    ({ db, context }) => insertItems(db, context, Array(1500).fill(createItemFields())),
  ],
  [
    'editing an item',
    ({ db, context }) =>
      updateItem(db, context, 'coat', createItemFields({ colour: 'x'.repeat(5000) })),
  ],
  ['logging a wear', database => logItem(database, 'coat', { allowsRepeat: true })],
  ['logging an outfit', database => logOfficeOutfit(database, { allowsRepeat: true })],
  [
    'adding a preset',
    ({ db, context }) => insertPreset(db, context, { name: 'Walk', itemIds: ['coat', 'tee'] }),
  ],
  ['restoring a backup', ({ db }) => restoreSnapshot(db, createSample('demo', TODAY))],
])('%s on a full disk changes nothing, and succeeds once there is space', async (_name, run) => {
  const database = await openFullDatabase();

  const { error, tables } = await repeatUntilFailure(database, run);
  expect(error.message).toBe('database or disk is full');
  expect(await dumpTables(database.db)).toEqual(tables);

  await database.db.execute(`PRAGMA max_page_count = ${LARGE_PAGE_COUNT}`);
  await run(database);
  expect(await dumpTables(database.db)).not.toEqual(tables);
});

test('an item can be deleted when the file cannot grow', async () => {
  const database = await openFullDatabase();
  await repeatUntilFailure(database, () => logItem(database, 'coat', { allowsRepeat: true }));

  await deleteItem(database.db, 'coat');

  expect(await listIds(database.db, 'items')).not.toContain('coat');
});
