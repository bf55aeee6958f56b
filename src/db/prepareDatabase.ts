import type { Db } from './db';
import { MIGRATIONS } from './migrations';

export type DatabaseFault = 'damaged' | 'newerSchema' | 'unavailable';

const NEWER_SCHEMA_ERROR_NAME = 'NewerSchemaError';

async function enableForeignKeys(db: Db): Promise<void> {
  await db.execute('PRAGMA foreign_keys = ON');
  const [row] = await db.execute<{ foreign_keys: number }>('PRAGMA foreign_keys');
  if (row?.foreign_keys !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${row?.foreign_keys}; expected 1.`);
  }
}

/** Reads the whole file, so it runs only before an upgrade writes to it. */
async function assertFileIsIntact(db: Db): Promise<void> {
  const [row] = await db.execute<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') {
    throw new Error(`The database is malformed: ${row?.quick_check}`);
  }
}

async function applyMigrations(db: Db): Promise<void> {
  const [row] = await db.execute<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    const message = `user_version is ${storedVersion}; the maximum is ${MIGRATIONS.length}.`;
    throw Object.assign(new Error(message), { name: NEWER_SCHEMA_ERROR_NAME });
  }
  if (storedVersion < MIGRATIONS.length) {
    await assertFileIsIntact(db);
  }
  for (const [index, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await db.transaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}

/** Enables foreign keys and upgrades the schema. Call it on every newly opened connection. */
export async function prepareDatabase(db: Db): Promise<void> {
  await enableForeignKeys(db);
  await applyMigrations(db);
}

/** The native driver reports no SQLite result code, so corruption is detected by message. */
export function classifyDatabaseError(error: unknown): DatabaseFault {
  if (error instanceof Error && error.name === NEWER_SCHEMA_ERROR_NAME) {
    return 'newerSchema';
  }
  return /malformed|not a database/.test(String(error)) ? 'damaged' : 'unavailable';
}
