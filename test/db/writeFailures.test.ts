import initSqlJs from 'sql.js';
import { createSqlJsDb } from '../../dev/sqlJsDb';
import {
  createWriteContext,
  dumpTables,
  openDatabase,
  openPopulatedDatabase,
  recordStatements,
  verifyOpenedDatabases,
} from './support/testDatabase';
import { WRITES } from './support/writes';

afterEach(verifyOpenedDatabases);

async function listStatementIndexes(run) {
  const database = await openPopulatedDatabase();
  const statements = await recordStatements(database, () => run(database));
  return [...statements.keys()];
}

/** Fails each statement whose zero-based index, counted from now, satisfies `predicate`. */
function failStatements(database, predicate) {
  let statementIndex = 0;
  database.failWhen(() => predicate(statementIndex++));
}

/**
 * Runs the write on a connection that executes nothing from `failingIndex` on, not even ROLLBACK.
 * Returns the file as of the last commit.
 */
async function runUntilDisconnection(initialBytes, run, failingIndex) {
  const { Database } = await initSqlJs();
  const engine = new Database(initialBytes.slice());
  engine.run('PRAGMA foreign_keys = ON');
  let committedBytes = initialBytes;
  let statementCount = 0;
  const db = createSqlJsDb(engine, {
    beforeStatement() {
      if (++statementCount > failingIndex) {
        throw new Error('The connection is lost.');
      }
    },
    afterOperation() {
      if (statementCount <= failingIndex) {
        committedBytes = engine.export();
      }
    },
  });
  await expect(run({ db, context: createWriteContext() })).rejects.toThrow('connection is lost');
  engine.close();
  return committedBytes;
}

describe.each(WRITES)('$name', ({ run, lateChange }) => {
  let database;
  let initialTables;

  beforeEach(async () => {
    database = await openPopulatedDatabase();
    initialTables = await dumpTables(database.db);
  });

  async function expectRetryToSucceed() {
    await run(database);
    expect(await dumpTables(database.db)).not.toEqual(initialTables);
  }

  test.each([
    ['once', (index, failingIndex) => index === failingIndex],
    ['persistently', (index, failingIndex) => index >= failingIndex],
  ])('changes nothing when any statement fails %s', async (_mode, shouldFail) => {
    for (const failingIndex of await listStatementIndexes(run)) {
      failStatements(database, index => shouldFail(index, failingIndex));
      await expect(run(database)).rejects.toThrow('disk I/O error');
      database.failWhen(null);
      expect(await dumpTables(database.db)).toEqual(initialTables);
    }
    await expectRetryToSucceed();
  });

  test('leaves the file as it was when the connection is lost before any statement', async () => {
    for (const failingIndex of await listStatementIndexes(run)) {
      const committedBytes = await runUntilDisconnection(database.exportBytes(), run, failingIndex);
      const relaunched = await openDatabase(committedBytes);
      expect(await dumpTables(relaunched.db)).toEqual(initialTables);
    }
  });

  test('changes nothing in a read-only database', async () => {
    await database.db.execute('PRAGMA query_only = ON');
    await expect(run(database)).rejects.toThrow('readonly');
    expect(await dumpTables(database.db)).toEqual(initialTables);

    await database.db.execute('PRAGMA query_only = OFF');
    await expectRetryToSucceed();
  });

  test('changes nothing when a trigger aborts a late row', async () => {
    await database.db.execute(
      `CREATE TEMP TRIGGER abortRow AFTER ${lateChange} BEGIN SELECT RAISE(ABORT, 'aborted'); END`,
    );
    await expect(run(database)).rejects.toThrow('aborted');
    expect(await dumpTables(database.db)).toEqual(initialTables);

    await database.db.execute('DROP TRIGGER abortRow');
    await expectRetryToSucceed();
  });

  test('is in the file as soon as it resolves', async () => {
    await run(database);
    const expectedTables = await dumpTables(database.db);
    const relaunched = await openDatabase(database.exportBytes());
    expect(await dumpTables(relaunched.db)).toEqual(expectedTables);
  });
});
