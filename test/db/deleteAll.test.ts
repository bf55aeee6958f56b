import { createSample } from '../../dev/samples';
import { getSettings } from '../../src/db/settingsRepository';
import { compactDatabase, deleteAllData } from '../../src/db/snapshotRepository';
import { DEFAULT_SETTINGS, TODAY } from '../modules/support/records';
import {
  dumpTables,
  getPragma,
  openDatabase,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';

const DEMO = createSample('demo', TODAY);

let database;

beforeEach(async () => {
  database = await openPopulatedDatabase(DEMO);
  await deleteAllData(database.db);
});
afterEach(verifyOpenedDatabases);

function findItemNamesInFile() {
  const file = Buffer.from(database.exportBytes());
  return DEMO.items.map(item => item.name).filter(name => file.includes(name));
}

test('every table is empty', async () => {
  expect(Object.values(await dumpTables(database.db)).flat()).toEqual([]);
});

test('onboarding returns', async () => {
  expect(await getSettings(database.db, DEFAULT_SETTINGS)).toMatchObject({ onboardingDone: false });
});

test('compaction removes the text of deleted rows from the file', async () => {
  expect(findItemNamesInFile()).not.toEqual([]);

  await compactDatabase(database.db);

  expect(findItemNamesInFile()).toEqual([]);
});

test('compaction leaves a file with the size and version of a new installation', async () => {
  const installed = await openDatabase();

  await compactDatabase(database.db);

  for (const pragmaName of ['page_count', 'user_version']) {
    expect(await getPragma(database.db, pragmaName)).toBe(
      await getPragma(installed.db, pragmaName),
    );
  }
});
