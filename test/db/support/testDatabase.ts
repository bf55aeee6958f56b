import { prepareDatabase } from '../../../src/db/prepareDatabase';
import { restoreSnapshot } from '../../../src/db/snapshotRepository';
import { createFakeDatabase } from '../../fakes/fakeDatabase';
import { createWardrobe } from '../../modules/support/records';

/** Each query returns the rows that violate an invariant which no constraint enforces. */
const INVARIANT_QUERIES = {
  emptyOutfitLogs: `SELECT id FROM outfitLogs
    WHERE NOT EXISTS (SELECT 1 FROM wears WHERE outfitLogId = outfitLogs.id)`,
  wearsOnAnotherDayThanTheirLog: `SELECT wears.id FROM wears
    JOIN outfitLogs ON outfitLogs.id = outfitLogId WHERE wears.wornOn <> outfitLogs.wornOn`,
  repeatedPresetPositions: `SELECT presetId FROM outfitPresetItems
    GROUP BY presetId, position HAVING count(*) > 1`,
};

const openedDatabases = [];

/** Returns a `WriteContext` with sequential ids, and a clock that advances a second per reading. */
export function createWriteContext() {
  let idCount = 0;
  let secondCount = 0;
  return {
    createId: () => `id-${++idCount}`,
    clock: {
      getTimestamp: () => new Date(Date.UTC(2026, 2, 15, 9, 0, ++secondCount)).toISOString(),
    },
  };
}

/** Opens and prepares a database, and registers it for `verifyOpenedDatabases`. */
export async function openDatabase(initialBytes?) {
  const database = await createFakeDatabase(initialBytes);
  await prepareDatabase(database.db);
  openedDatabases.push(database);
  return Object.assign(database, { context: createWriteContext() });
}

export async function openPopulatedDatabase(snapshot = createWardrobe()) {
  const database = await openDatabase();
  await restoreSnapshot(database.db, snapshot);
  return database;
}

/** Returns every row of every table, by table name, without going through the repositories. */
export async function dumpTables(db) {
  const tables = await db.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await db.execute(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

export async function listIds(db, tableName) {
  const rows = await db.execute(`SELECT id FROM ${tableName} ORDER BY rowid`);
  return rows.map(row => row.id);
}

export async function getPragma(db, pragmaName) {
  const [row] = await db.execute(`PRAGMA ${pragmaName}`);
  return row[pragmaName];
}

/** Runs `operation`, and returns the statements that it executed. */
export async function recordStatements(database, operation) {
  const startIndex = database.statements.length;
  await operation();
  return database.statements.slice(startIndex);
}

export async function verifyIntegrity(db) {
  expect(await getPragma(db, 'integrity_check')).toBe('ok');
  expect(await db.execute('PRAGMA foreign_key_check')).toEqual([]);
  for (const [invariantName, sql] of Object.entries(INVARIANT_QUERIES)) {
    expect({ [invariantName]: await db.execute(sql) }).toEqual({ [invariantName]: [] });
  }
  // BEGIN rejects if an earlier transaction was left open.
  await db.transaction(async () => undefined);
}

/** Verifies each database opened since the last call. Pass it to `afterEach`. */
export async function verifyOpenedDatabases() {
  for (const database of openedDatabases.splice(0)) {
    database.failWhen(null);
    await verifyIntegrity(database.db);
  }
}
