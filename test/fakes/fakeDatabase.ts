import { AsyncLocalStorage } from 'node:async_hooks';
import initSqlJs from 'sql.js';
import { createSqlJsDb } from '../../dev/sqlJsDb';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/;

/** Rejects what the native driver would throw on, or would mishandle silently. */
function assertValidStatement(sql, parameters) {
  if (/;\s*\S/.test(sql.replace(/\bBEGIN\b.*\bEND\b/s, ''))) {
    throw new Error(`sql must hold one statement: ${sql}`);
  }
  const placeholderCount = sql.split('?').length - 1;
  if (placeholderCount !== parameters.length) {
    throw new Error(
      `Expected ${placeholderCount} parameters, received ${parameters.length}: ${sql}`,
    );
  }
  if (!parameters.every(value => value === null || ['string', 'number'].includes(typeof value))) {
    throw new Error(`Each parameter must be a string, a number or null: ${sql}`);
  }
}

/** Makes a connection call inside a transaction reject, where the native driver deadlocks. */
function rejectNestedCalls(db) {
  const transactionScope = new AsyncLocalStorage();
  function assertOutsideTransaction() {
    if (transactionScope.getStore()?.isOpen) {
      throw new Error('The connection was called inside a transaction.');
    }
  }
  return {
    async execute(sql, parameters) {
      assertOutsideTransaction();
      return db.execute(sql, parameters);
    },
    async transaction(work) {
      assertOutsideTransaction();
      const scope = { isOpen: true };
      return db.transaction(transaction =>
        transactionScope.run(scope, () => work(transaction)).finally(() => (scope.isOpen = false)),
      );
    },
  };
}

/** A `DatabaseService` on in-memory SQLite, optionally starting from the file `initialBytes`. */
export async function createFakeDatabase(initialBytes?) {
  const { Database } = await initSqlJs();
  const engine = new Database(initialBytes);
  let shouldFail = null;

  function connect() {
    const db = createSqlJsDb(engine, {
      beforeStatement(sql, parameters) {
        assertValidStatement(sql, parameters);
        fake.statements.push({ sql, parameters });
        if (sql !== 'ROLLBACK' && shouldFail?.(sql)) {
          throw new Error('disk I/O error');
        }
      },
    });
    return rejectNestedCalls(db);
  }

  const fake = {
    db: connect(),
    statements: [],

    open: async () => fake.db,
    quarantinedFileCount: 0,
    async quarantine() {
      fake.quarantinedFileCount += 1;
    },
    async deleteQuarantinedFiles() {
      fake.quarantinedFileCount = 0;
    },
    /** Returns the committed file.  It throws on a damaged file and inside a transaction. */
    exportBytes: () => engine.export(),
    /** Fails each statement for which `predicate(sql)` is true. Null ends the failures. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    failNextWrite() {
      shouldFail = sql => {
        const isWrite = WRITE_STATEMENT.test(sql);
        if (isWrite) {
          shouldFail = null;
        }
        return isWrite;
      };
    },
  };
  return fake;
}
