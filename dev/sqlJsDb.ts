import type { Database } from 'sql.js';
import type { Db, SqlExecutor, SqlValue } from '../src/db/db';

type Listeners = {
  /** Called before every statement, including BEGIN and COMMIT. Throwing fails the statement. */
  beforeStatement?(sql: string, parameters: readonly SqlValue[]): void;
  /** Called after each top-level statement or transaction, when no transaction is open. */
  afterOperation?(): void;
};

/** Implements `Db` on sql.js, for the browser preview, the tests and the benchmarks. */
export function createSqlJsDb(database: Database, listeners: Listeners = {}): Db {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation).finally(listeners.afterOperation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const executor: SqlExecutor = {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      listeners.beforeStatement?.(sql, parameters);
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((columnName, index) => (row[columnName] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };

  return {
    execute: (sql, parameters) => enqueue(() => executor.execute(sql, parameters)),
    transaction: work =>
      enqueue(async () => {
        await executor.execute('BEGIN');
        try {
          const result = await work(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
          await executor.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
