import { filesByPath, registerNativeModules } from './support/nativeModules';
import { hybridObjects as mockHybridObjects, nativeSqlite } from './support/nativeSqlite';
import { MIGRATIONS } from '../../src/db/migrations';
import { classifyDatabaseError, prepareDatabase } from '../../src/db/prepareDatabase';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: name => mockHybridObjects[name] },
}));

const DATABASE_PATH = '/documents/wearworth.db';
const DAMAGED_BYTES = Buffer.from('not SQLite '.repeat(100));

/** Loads the adapter and the library's queue afresh, as a launch or a JavaScript reload does. */
function loadDatabaseService() {
  jest.resetModules();
  registerNativeModules();
  return require('../../src/services/native/database').createDatabaseService();
}

async function createNoteTable(database = loadDatabaseService()) {
  const db = await database.open();
  await db.execute('CREATE TABLE note (text TEXT, rank INTEGER)');
  return db;
}

function insertNote(executor, text) {
  return executor.execute('INSERT INTO note (text) VALUES (?)', [text]);
}

async function listNotes(db) {
  const rows = await db.execute('SELECT text FROM note ORDER BY rowid');
  return rows.map(row => row.text);
}

afterEach(() => jest.restoreAllMocks());

describe('open', () => {
  test('returns a connection that accepts every migration', async () => {
    const db = await loadDatabaseService().open();
    await prepareDatabase(db);
    expect(await db.execute('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });

  test('reuses the connection when called again', async () => {
    const database = loadDatabaseService();
    await insertNote(await createNoteTable(database), 'kept');
    expect(await listNotes(await database.open())).toEqual(['kept']);
  });

  test('replaces the native handle left by a JavaScript reload', async () => {
    await insertNote(await createNoteTable(), 'kept');
    expect(await listNotes(await loadDatabaseService().open())).toEqual(['kept']);
  });

  test('can be retried after a native failure', async () => {
    const database = loadDatabaseService();
    jest.spyOn(nativeSqlite, 'open').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.open()).rejects.toThrow('unable to open database file');
    expect(await listNotes(await createNoteTable(database))).toEqual([]);
  });
});

describe('execute', () => {
  test('binds strings, numbers and null, and returns plain rows', async () => {
    const db = await loadDatabaseService().open();
    const rows = await db.execute('SELECT ? AS name, ? AS price, ? AS brand', ['Coat', 120, null]);
    expect(rows).toEqual([{ name: 'Coat', price: 120, brand: null }]);
  });

  test('waits for a running transaction', async () => {
    const db = await createNoteTable();
    const write = db.transaction(transaction => insertNote(transaction, 'first'));
    expect(await listNotes(db)).toEqual(['first']);
    await write;
  });

  test('reports a damaged file with a message that the app classifies', async () => {
    filesByPath.set(DATABASE_PATH, DAMAGED_BYTES);
    const db = await loadDatabaseService().open();
    expect(await prepareDatabase(db).catch(classifyDatabaseError)).toBe('damaged');
  });
});

describe('transaction', () => {
  const workError = new RangeError('work failed');

  test('resolves with the result of the work', async () => {
    const db = await createNoteTable();
    expect(await db.transaction(async () => 42)).toBe(42);
  });

  test('rolls back and rejects with the original error', async () => {
    const db = await createNoteTable();
    const result = db.transaction(async transaction => {
      await insertNote(transaction, 'discarded');
      throw workError;
    });
    await expect(result).rejects.toBe(workError);
    expect(await listNotes(db)).toEqual([]);
  });

  test('keeps the original error when SQLite has already rolled back', async () => {
    const db = await createNoteTable();
    const result = db.transaction(async transaction => {
      await transaction.execute('ROLLBACK');
      throw workError;
    });
    await expect(result).rejects.toBe(workError);
  });

  test('rejects when BEGIN fails', async () => {
    const db = await createNoteTable();
    jest.spyOn(nativeSqlite, 'executeAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(db.transaction(async () => 42)).rejects.toBeInstanceOf(Error);
  });

  test('rolls back a failed COMMIT before the next queued write runs', async () => {
    const db = await createNoteTable();
    await db.execute('PRAGMA foreign_keys = ON');
    await db.execute(
      'CREATE TABLE node (id PRIMARY KEY, parentId REFERENCES node DEFERRABLE INITIALLY DEFERRED)',
    );
    const failingWrite = db.transaction(async transaction => {
      await insertNote(transaction, 'discarded');
      await transaction.execute('INSERT INTO node VALUES (1, 2)');
    });
    const nextWrite = insertNote(db, 'kept');
    await expect(failingWrite).rejects.toThrow('FOREIGN KEY constraint failed');
    await nextWrite;
    expect(await listNotes(db)).toEqual(['kept']);
  });
});

describe('quarantine', () => {
  async function quarantineDamagedFile(database = loadDatabaseService()) {
    filesByPath.set(DATABASE_PATH, DAMAGED_BYTES);
    await database.open();
    await database.quarantine();
  }

  test('keeps the damaged bytes under a new name', async () => {
    await quarantineDamagedFile();
    const [[path, bytes]] = filesByPath;
    expect(path).toMatch(/^\/documents\/damaged-[\w-]+\.db$/);
    expect(DAMAGED_BYTES.equals(bytes)).toBe(true);
  });

  test('keeps the journal beside the renamed file', async () => {
    filesByPath.set(`${DATABASE_PATH}-journal`, Buffer.from('journal'));
    await quarantineDamagedFile();
    const [newPath, journalPath] = [...filesByPath.keys()].sort();
    expect(journalPath).toBe(`${newPath}-journal`);
  });

  test('keeps an earlier quarantined file', async () => {
    const database = loadDatabaseService();
    await quarantineDamagedFile(database);
    await quarantineDamagedFile(database);
    expect(filesByPath.size).toBe(2);
  });

  test('makes the next open create an empty database', async () => {
    const database = loadDatabaseService();
    await quarantineDamagedFile(database);
    const db = await database.open();
    expect(await db.execute('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  test('waits for queued operations', async () => {
    const database = loadDatabaseService();
    const write = insertNote(await createNoteTable(database), 'queued');
    await database.quarantine();
    await expect(write).resolves.toEqual([]);
  });

  test('renames a file that was never opened', async () => {
    filesByPath.set(DATABASE_PATH, DAMAGED_BYTES);
    await loadDatabaseService().quarantine();
    expect([...filesByPath.keys()]).toEqual([expect.stringContaining('/damaged-')]);
  });
});

test('deleteQuarantinedFiles deletes the quarantined files and keeps the database', async () => {
  for (const name of ['wearworth.db', 'damaged-1.db', 'damaged-1.db-journal']) {
    filesByPath.set(`/documents/${name}`, DAMAGED_BYTES);
  }
  await loadDatabaseService().deleteQuarantinedFiles();
  expect([...filesByPath.keys()]).toEqual([DATABASE_PATH]);
});
