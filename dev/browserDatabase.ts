import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import type { Db } from '../src/db/db';
import { prepareDatabase } from '../src/db/prepareDatabase';
import { restoreSnapshot } from '../src/db/snapshotRepository';
import { toDay } from '../src/modules/dates/day';
import type { DatabaseService } from '../src/services/services';
import { createSample, SAMPLE_NAMES } from './samples';
import { createSqlJsDb } from './sqlJsDb';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|VACUUM)\b/;
const SAVE_DELAY_MS = 300;

/** Copies the database to IndexedDB shortly after each write, off the path of the tap. */
function createPersistentDb(engine: Database, storageKey: string): Db {
  let isDirty = false;
  let saveTimer: number | undefined;

  function save() {
    isDirty = false;
    const bytes = engine.export();
    // `export` reopens the connection, which resets its pragmas.
    engine.run('PRAGMA foreign_keys = ON');
    set(storageKey, bytes);
  }

  return createSqlJsDb(engine, {
    beforeStatement(sql) {
      window.clearTimeout(saveTimer);
      isDirty ||= WRITE_STATEMENT.test(sql);
    },
    afterOperation() {
      if (isDirty) {
        saveTimer = window.setTimeout(save, SAVE_DELAY_MS);
      }
    },
  });
}

/** sql.js, saved in IndexedDB. Each `requestedSample` has its own database, filled on first use. */
export function createBrowserDatabase(requestedSample: string | null): DatabaseService {
  const sampleName = SAMPLE_NAMES.find(name => name === requestedSample);
  if (requestedSample !== null && !sampleName) {
    throw new Error(
      `Unknown sample "${requestedSample}"; expected one of ${SAMPLE_NAMES.join(', ')}.`,
    );
  }
  const storageKey = sampleName ? `wearworth-${sampleName}` : 'wearworth';
  let db: Db | undefined;

  async function loadDb(): Promise<Db> {
    const sqlJs = await initSqlJs({ locateFile: () => '/sql-wasm.wasm' });
    const bytes = await get<Uint8Array>(storageKey);
    const loadedDb = createPersistentDb(new sqlJs.Database(bytes), storageKey);
    if (sampleName && !bytes) {
      await prepareDatabase(loadedDb);
      await restoreSnapshot(loadedDb, createSample(sampleName, toDay(new Date())));
    }
    return loadedDb;
  }

  return {
    async open() {
      db ??= await loadDb();
      return db;
    },
    async quarantine() {
      await set(`${storageKey}-damaged-${Date.now()}`, await get(storageKey));
      await del(storageKey);
      db = undefined;
    },
  };
}
