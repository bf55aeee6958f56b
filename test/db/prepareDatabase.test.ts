import { createSample } from '../../dev/samples';
import { listItemSummaries } from '../../src/db/itemRepository';
import { classifyDatabaseError, prepareDatabase } from '../../src/db/prepareDatabase';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { TODAY } from '../modules/support/records';
import { getPragma, openPopulatedDatabase, verifyOpenedDatabases } from './support/testDatabase';

const PAGE_SIZE = 4096;
const READ_ONLY_STATEMENT =
  /^\s*(SELECT\b|PRAGMA (foreign_keys|quick_check)\b|PRAGMA user_version$)/;

afterEach(verifyOpenedDatabases);

async function launchApp(db) {
  await prepareDatabase(db);
  await listItemSummaries(db);
}

test('foreign keys are switched on', async () => {
  const { db } = await createFakeDatabase();
  expect(await getPragma(db, 'foreign_keys')).toBe(0);

  await prepareDatabase(db);

  expect(await getPragma(db, 'foreign_keys')).toBe(1);
});

test('a connection that ignores the foreign key pragma is refused', async () => {
  const { db } = await createFakeDatabase();
  // SQLite ignores the pragma inside a transaction.
  await db.execute('BEGIN');

  await expect(prepareDatabase(db)).rejects.toThrow('PRAGMA foreign_keys is 0; expected 1.');
});

test('an I/O error is not reported as damage', async () => {
  const { db, failWhen } = await createFakeDatabase();
  failWhen(() => true);

  expect(await launchApp(db).catch(classifyDatabaseError)).toBe('unavailable');
});

test.each([
  ['cut inside its header', bytes => bytes.slice(0, 50)],
  ['cut after its first page', bytes => bytes.slice(0, PAGE_SIZE)],
  ['cut in half', bytes => bytes.slice(0, bytes.length / 2)],
  ['missing its last page', bytes => bytes.slice(0, -PAGE_SIZE)],
  ['with an erased header', bytes => bytes.fill(0, 0, 100)],
  ['with an erased items table', bytes => bytes.fill(0, PAGE_SIZE, 2 * PAGE_SIZE)],
  ['of another format', bytes => bytes.fill('x'.charCodeAt(0))],
])('a file %s is reported as damaged and never written to', async (_name, damageFile) => {
  const source = await openPopulatedDatabase(createSample('demo', TODAY));
  const { db, statements } = await createFakeDatabase(damageFile(source.exportBytes()));

  expect(await launchApp(db).catch(classifyDatabaseError)).toBe('damaged');
  // sql.js cannot export a damaged file, so the statements stand in for a comparison of bytes.
  expect(statements.filter(({ sql }) => !READ_ONLY_STATEMENT.test(sql))).toEqual([]);
});
