// Usage: npx tsx test/db/support/writeSchemaFixture.ts VERSION
import { writeFileSync } from 'node:fs';
import { MIGRATIONS } from '../../../src/db/migrations';
import { createFakeDatabase } from '../../fakes/fakeDatabase';
import { createWardrobe } from '../../modules/support/records';

/** Inserts those properties of `record` that `tableName` has a column for. */
async function insertRecord(db, tableName, record) {
  const columns = await db.execute(`PRAGMA table_info(${tableName})`);
  const columnNames = columns.map(column => column.name).filter(name => name in record);
  await db.execute(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${columnNames.map(() => '?').join()})`,
    columnNames.map(name =>
      typeof record[name] === 'boolean' ? Number(record[name]) : record[name],
    ),
  );
}

async function writeSchemaFixture(version) {
  if (MIGRATIONS[version - 1] === undefined) {
    throw new Error(`VERSION must be an integer from 1 to ${MIGRATIONS.length}.`);
  }
  const { db, exportBytes } = await createFakeDatabase();
  for (const statement of MIGRATIONS.slice(0, version).flat()) {
    await db.execute(statement);
  }
  await db.execute(`PRAGMA user_version = ${version}`);
  for (const [tableName, records] of Object.entries(createWardrobe())) {
    for (const record of [records].flat()) {
      await insertRecord(db, tableName, record);
    }
  }
  // The `wx` flag refuses to replace the fixture of a released version.
  writeFileSync(`test/fixtures/databases/version-${version}.sqlite`, exportBytes(), { flag: 'wx' });
}

writeSchemaFixture(Number(process.argv[2]));
