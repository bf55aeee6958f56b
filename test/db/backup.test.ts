import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSample } from '../../dev/samples';
import { findItemSummaries } from '../../src/db/itemRepository';
import { updateSettings } from '../../src/db/settingsRepository';
import {
  compactDatabase,
  deleteAllData,
  readSnapshot,
  restoreSnapshot,
} from '../../src/db/snapshotRepository';
import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from '../../src/modules/backup/backupFile';
import { createWardrobe, DEFAULT_SETTINGS, TIMESTAMP, TODAY } from '../modules/support/records';
import { actionSequence, applyActions } from './support/actions';
import {
  dumpTables,
  openDatabase,
  openPopulatedDatabase,
  verifyOpenedDatabases,
} from './support/testDatabase';
import { logOfficeOutfit } from './support/writes';

afterEach(verifyOpenedDatabases);

async function createBackupText(db) {
  return serializeBackup({ ...(await readSnapshot(db, DEFAULT_SETTINGS)), createdAt: TIMESTAMP });
}

async function restoreBackupText(db, text) {
  const { backup, error } = parseBackup(text);
  expect(error).toBeNull();
  await restoreSnapshot(db, backup);
}

/** Backs up, deletes all data and restores. Returns the text of the backup. */
async function runRoundTrip(db) {
  const text = await createBackupText(db);
  await deleteAllData(db);
  await compactDatabase(db);
  await restoreBackupText(db, text);
  return text;
}

test('backup, delete all and restore gives identical tables after any actions', () => {
  const property = fc.asyncProperty(actionSequence, async actions => {
    const database = await openDatabase();
    await applyActions(database, actions);
    await updateSettings(database.db, DEFAULT_SETTINGS, { onboardingDone: true });
    const expectedTables = await dumpTables(database.db);

    await runRoundTrip(database.db);

    expect(await dumpTables(database.db)).toEqual(expectedTables);
  });
  return fc.assert(property, { seed: 6, numRuns: 40, endOnFailure: true });
});

test.each(['extremes', 'stress'])(
  'backup, delete all and restore gives identical tables on the %s sample',
  async sampleName => {
    const { db } = await openPopulatedDatabase(createSample(sampleName, TODAY));
    const expectedJson = JSON.stringify(await dumpTables(db));

    const text = await runRoundTrip(db);

    // A boolean keeps Jest from printing a difference of 20 MB.
    expect(JSON.stringify(await dumpTables(db)) === expectedJson).toBe(true);
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_MEGABYTES * 1_000_000);
  },
);

test('a backup holds every column of every table', async () => {
  const { db } = await openPopulatedDatabase();
  const { backup } = parseBackup(await createBackupText(db));
  const { settings, ...recordTables } = await dumpTables(db);

  expect(backup).toMatchObject(recordTables);
  expect(['id', ...Object.keys(backup.settings)].sort()).toEqual(Object.keys(settings[0]).sort());
});

test('a backup holds none of an outfit that is logged while it is read', async () => {
  const database = await openPopulatedDatabase();

  const [snapshot] = await Promise.all([
    readSnapshot(database.db, DEFAULT_SETTINGS),
    logOfficeOutfit(database),
  ]);

  expect(snapshot).toEqual(createWardrobe());
});

test('a restore replaces the records and settings on the phone', async () => {
  const { db } = await openPopulatedDatabase(createSample('demo', TODAY));

  await restoreSnapshot(db, createWardrobe());

  expect(await readSnapshot(db, DEFAULT_SETTINGS)).toEqual(createWardrobe());
});

test('restoring twice duplicates nothing', async () => {
  const { db } = await openPopulatedDatabase();
  const expectedTables = await dumpTables(db);

  await restoreSnapshot(db, createWardrobe());

  expect(await dumpTables(db)).toEqual(expectedTables);
});

test('restore progress rises to 1', async () => {
  const { db } = await openDatabase();
  const fractions = [];

  await restoreSnapshot(db, createSample('typical', TODAY), fraction => fractions.push(fraction));

  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.at(0)).toBeLessThan(0.1);
  expect(fractions.at(-1)).toBe(1);
});

test('a version 1 backup file restores', async () => {
  const text = readFileSync(join(__dirname, '../fixtures/backups/version-1.json'), 'utf8');
  const { settings, items, outfitPresets, outfitPresetItems, outfitLogs, wears } = JSON.parse(text);
  const { db } = await openDatabase();

  await restoreBackupText(db, text);

  expect(await readSnapshot(db, DEFAULT_SETTINGS)).toMatchObject({
    settings,
    items,
    outfitPresets,
    outfitPresetItems,
    outfitLogs,
    wears,
  });
  expect(await findItemSummaries(db, ['tee'])).toMatchObject([{ wearCount: 12 }]);
});
