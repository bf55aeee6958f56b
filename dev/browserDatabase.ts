import { del, delMany, get, keys, set } from 'idb-keyval';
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

function exportDatabase(engine: Database): Uint8Array {
  const bytes = engine.export();
  // `export` reopens the connection, which resets its pragmas.
  engine.run('PRAGMA foreign_keys = ON');
  return bytes;
}

/** Copies the database to IndexedDB shortly after each write, off the path of the tap. */
function createPersistentDb(engine: Database, storageKey: string): Db {
  let isDirty = false;
  let saveTimer: number | undefined;

  function save() {
    isDirty = false;
    set(storageKey, exportDatabase(engine));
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

/** Delays each statement outside a transaction, which keeps loading states on screen. */
function addLatency(db: Db, latencyMs: number): Db {
  return {
    ...db,
    async execute(sql, parameters) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
      return db.execute(sql, parameters);
    },
  };
}

/**
 * sql.js, saved in IndexedDB. Each `requestedSample` has its own database, filled on first use.
 * The URL parameter `seed` selects the sample's seed, `transient` discards every change, and
 * `latency` delays reads by that many milliseconds.
 */
export function createBrowserDatabase(requestedSample: string | null): DatabaseService {
  const sampleName = SAMPLE_NAMES.find(name => name === requestedSample);
  if (requestedSample !== null && !sampleName) {
    throw new Error(
      `Unknown sample "${requestedSample}"; expected one of ${SAMPLE_NAMES.join(', ')}.`,
    );
  }
  const urlParameters = new URLSearchParams(location.search);
  const seedText = urlParameters.get('seed');
  if (seedText !== null && !/^\d+$/.test(seedText)) {
    throw new Error(`seed is "${seedText}"; expected a non-negative integer.`);
  }
  const seed = seedText === null ? undefined : Number(seedText);
  const storageKey = ['wearworth', sampleName, seedText].filter(Boolean).join('-');
  const quarantinePrefix = `${storageKey}-damaged-`;
  let db: Db | undefined;

  async function loadDb(): Promise<Db> {
    const startTime = performance.now();
    const sqlJs = await initSqlJs({ locateFile: () => '/sql-wasm.wasm' });
    const bytes = await get<Uint8Array>(storageKey);
    const engine = new sqlJs.Database(bytes);
    const transientDb = createSqlJsDb(engine);
    if (sampleName && !bytes) {
      await prepareDatabase(transientDb);
      await restoreSnapshot(transientDb, createSample(sampleName, toDay(new Date()), seed));
      await set(storageKey, exportDatabase(engine));
    }
    // The benchmark subtracts this entry from the launch time.
    performance.measure('database-load', { start: startTime });
    return urlParameters.has('transient') ? transientDb : createPersistentDb(engine, storageKey);
  }

  return {
    async open() {
      db ??= await loadDb();
      return urlParameters.has('latency')
        ? addLatency(db, Number(urlParameters.get('latency')))
        : db;
    },
    async quarantine() {
      await set(`${quarantinePrefix}${Date.now()}`, await get(storageKey));
      await del(storageKey);
      db = undefined;
    },
    async deleteQuarantinedFiles() {
      const storedKeys = await keys<string>();
      await delMany(storedKeys.filter(key => key.startsWith(quarantinePrefix)));
    },
  };
}
