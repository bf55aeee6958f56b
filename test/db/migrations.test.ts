import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findItemSummaries } from '../../src/db/itemRepository';
import { MIGRATIONS } from '../../src/db/migrations';
import { classifyDatabaseError, prepareDatabase } from '../../src/db/prepareDatabase';
import { getSettings } from '../../src/db/settingsRepository';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { DEFAULT_SETTINGS } from '../modules/support/records';
import {
  dumpTables,
  getPragma,
  openDatabase,
  recordStatements,
  verifyIntegrity,
  verifyOpenedDatabases,
} from './support/testDatabase';

const LATEST_VERSION = MIGRATIONS.length;
const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

afterEach(verifyOpenedDatabases);

function readFixture(version) {
  return readFileSync(join(__dirname, `../fixtures/databases/version-${version}.sqlite`));
}

function dumpSchema(db) {
  return db.execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
}

/** Version 0 is a new installation. */
function openWithoutUpgrade(version) {
  return createFakeDatabase(version === 0 ? undefined : readFixture(version));
}

describe.each(VERSIONS)('a populated file of version %i', version => {
  test('keeps every row and value through the upgrade', async () => {
    const oldTables = await dumpTables((await openWithoutUpgrade(version)).db);
    const { db } = await openDatabase(readFixture(version));

    expect(oldTables.wears).toHaveLength(6);
    expect(await dumpTables(db)).toMatchObject(oldTables);
  });

  test('upgrades to the schema of a new installation', async () => {
    const upgraded = await openDatabase(readFixture(version));
    const installed = await openDatabase();

    expect(await dumpSchema(upgraded.db)).toEqual(await dumpSchema(installed.db));
    expect(await getPragma(upgraded.db, 'user_version')).toBe(LATEST_VERSION);
  });

  test('is unchanged by a second launch', async () => {
    const upgradedBytes = (await openDatabase(readFixture(version))).exportBytes();
    const relaunched = await openDatabase(upgradedBytes.slice());

    expect(Buffer.compare(relaunched.exportBytes(), upgradedBytes)).toBe(0);
  });
});

test('version 1 settings gain the defaults of the later columns', async () => {
  const { db } = await openDatabase(readFixture(1));

  expect(await getSettings(db, DEFAULT_SETTINGS)).toEqual({
    ...DEFAULT_SETTINGS,
    currencyCode: 'EUR',
    hapticsOn: false,
    onboardingDone: true,
  });
});

test('version 2 items become current items without earlier wears', async () => {
  const { db } = await openDatabase(readFixture(2));

  expect(await findItemSummaries(db, ['tee'])).toMatchObject([
    { priorWearCount: 0, archivedAt: null, wearCount: 2 },
  ]);
});

test.each(VERSIONS.map(version => version - 1))(
  'an upgrade from version %i that fails at any statement leaves a complete version',
  async version => {
    const reference = await openWithoutUpgrade(version);
    const statements = await recordStatements(reference, () => prepareDatabase(reference.db));

    for (const failingIndex of statements.keys()) {
      const { db, failWhen } = await openWithoutUpgrade(version);
      let statementIndex = 0;
      failWhen(() => statementIndex++ >= failingIndex);
      await expect(prepareDatabase(db)).rejects.toThrow('disk I/O error');
      failWhen(null);

      const commitCount = statements
        .slice(0, failingIndex)
        .filter(({ sql }) => sql === 'COMMIT').length;
      const expected = await openWithoutUpgrade(version + commitCount);
      expect(await getPragma(db, 'user_version')).toBe(version + commitCount);
      expect(await dumpSchema(db)).toEqual(await dumpSchema(expected.db));

      await prepareDatabase(db);
      expect(await dumpTables(db)).toEqual(await dumpTables(reference.db));
      await verifyIntegrity(db);
    }
  },
);

test('an older file whose last page is incomplete is reported as damaged, and not upgraded', async () => {
  const { db } = await createFakeDatabase(readFixture(1).subarray(0, -1000));

  expect(await prepareDatabase(db).catch(classifyDatabaseError)).toBe('damaged');
  expect(await getPragma(db, 'user_version')).toBe(1);
});

test('a newer schema is refused and its file is untouched', async () => {
  const database = await openWithoutUpgrade(LATEST_VERSION);
  await database.db.execute(`PRAGMA user_version = ${LATEST_VERSION + 1}`);
  const initialBytes = database.exportBytes();

  const fault = await prepareDatabase(database.db).catch(classifyDatabaseError);

  expect(fault).toBe('newerSchema');
  expect(Buffer.compare(database.exportBytes(), initialBytes)).toBe(0);
});
