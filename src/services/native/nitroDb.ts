import { NitroSQLite } from 'react-native-nitro-sqlite';
import type { NitroSQLiteConnection, Transaction } from 'react-native-nitro-sqlite';
import type { Db, SqlExecutor, SqlValue } from '../../db/db';

function createExecutor(driver: Pick<Transaction, 'executeAsync'>): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const { rows } = await driver.executeAsync(sql, [...parameters]);
      return rows._array as Row[];
    },
  };
}

/**
 * The library leaves the transaction open after a failed COMMIT, and refuses `rollback()` on it.
 * This ROLLBACK bypasses the queue, so that no waiting write runs inside the failed transaction.
 */
function commitOrRollBack(transaction: Transaction, databaseName: string): void {
  try {
    transaction.commit();
  } catch (commitError) {
    try {
      NitroSQLite.native.execute(databaseName, 'ROLLBACK');
    } catch {
      // SQLite has already rolled back, as it does on a full disk.
    }
    throw commitError;
  }
}

/** Implements `Db` on a connection, whose own queue runs the operations in call order. */
export function createNitroDb(connection: NitroSQLiteConnection, databaseName: string): Db {
  return {
    ...createExecutor(connection),
    async transaction(work) {
      // The library replaces the callback's error with a NitroSQLiteError.
      let originalError: unknown;
      try {
        return await connection.transaction(async transaction => {
          try {
            const result = await work(createExecutor(transaction));
            commitOrRollBack(transaction, databaseName);
            return result;
          } catch (error) {
            originalError = error;
            throw error;
          }
        });
      } catch (libraryError) {
        throw originalError ?? libraryError;
      }
    },
  };
}
