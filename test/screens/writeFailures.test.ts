import { screen } from '@testing-library/react-native';
import { dumpTables, getPragma, verifyIntegrity } from '../db/support/testDatabase';
import { SAVE_FAILED } from './support/flows';
import { performWrite, prepareWrite, readOutcome, WRITES } from './support/writes';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/;

/** Fails every write statement. Returns the function that ends the failures. */
async function failStatements(database) {
  database.failWhen(sql => WRITE_STATEMENT.test(sql));
  return async () => database.failWhen(null);
}

/**
 * Stops the file from growing. Triggers make each changed row need new pages, as the real driver's
 * journal does, so that updates and deletions fail too. Returns the function that makes space.
 */
async function fillDisk({ db }) {
  const tableNames = Object.keys(await dumpTables(db));
  await db.execute('CREATE TABLE padding (bytes BLOB)');
  for (const tableName of tableNames) {
    for (const operation of ['INSERT', 'UPDATE', 'DELETE']) {
      await db.execute(
        `CREATE TEMP TRIGGER ${tableName}_${operation} AFTER ${operation} ON ${tableName}
         BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END`,
      );
    }
  }
  await db.execute(`PRAGMA max_page_count = ${await getPragma(db, 'page_count')}`);
  return () => db.execute('PRAGMA max_page_count = 1000000');
}

describe.each([
  ['disk I/O error', failStatements],
  ['database or disk is full', fillDisk],
])('on "%s"', (errorMessage, startFailures) => {
  test.each(WRITES)('$name shows the toast, changes nothing and can be retried', async write => {
    const services = await prepareWrite(write);
    const { database, logError } = services;
    const endFailures = await startFailures(database);
    const tables = await dumpTables(database.db);

    await performWrite(write);
    expect(logError.mock.calls).toEqual([[new Error(errorMessage)]]);
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(await dumpTables(database.db)).toEqual(tables);

    await endFailures();
    await performWrite(write);
    expect(await readOutcome(services, write)).toBe(write.expected);
    await verifyIntegrity(database.db);
  });
});
