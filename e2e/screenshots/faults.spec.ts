import initSqlJs from 'sql.js';
import { prepareDatabase } from '../../src/db/prepareDatabase';
import { restoreSnapshot } from '../../src/db/snapshotRepository';
import { toDay } from '../../src/modules/dates/day';
import { createSample } from '../../dev/samples';
import { createSqlJsDb } from '../../dev/sqlJsDb';
import { SAVE_WAIT_MS } from '../support/preview';
import { defineScene } from './scene';

/** Returns the file of the demo wardrobe after running `sql` on it. */
async function createDatabaseFile(sql) {
  const engine = new (await initSqlJs()).Database();
  const db = createSqlJsDb(engine);
  await prepareDatabase(db);
  await restoreSnapshot(db, createSample('demo', toDay(new Date())));
  engine.run(sql);
  return engine.export();
}

/** Replaces the preview's stored database with `bytes`, and reloads. */
async function loadDatabaseFile(page, bytes) {
  await page.evaluate(async base64 => {
    const store = await new Promise(resolve => {
      indexedDB.open('keyval-store').onsuccess = ({ target }) => resolve(target.result);
    });
    const transaction = store.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put(
      Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)),
      'wearworth',
    );
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, Buffer.from(bytes).toString('base64'));
  await page.reload();
}

const REJECT_WEARS =
  "CREATE TRIGGER reject BEFORE INSERT ON wears BEGIN SELECT RAISE(ABORT, 'rejected'); END";

defineScene(
  'faults',
  async ({ page, open, find, tap, capture }) => {
    await open();
    await page.waitForTimeout(SAVE_WAIT_MS);
    await loadDatabaseFile(page, await createDatabaseFile(REJECT_WEARS));
    await tap('+1 wear: Training vest');
    await capture('fault-save');

    const unreadableFiles = {
      'fault-load': await createDatabaseFile('DROP TABLE wears'),
      'fault-newer': await createDatabaseFile('PRAGMA user_version = 99'),
      'fault-damaged': Buffer.alloc(4096, 'damaged'),
    };
    for (const [name, bytes] of Object.entries(unreadableFiles)) {
      await loadDatabaseFile(page, bytes);
      await find('Retry').waitFor();
      await capture(name);
    }
  },
  { allowsConsoleErrors: true },
);

defineScene('loading', async ({ page, find, capture }) => {
  await page.goto('/?sample=demo&latency=3000');
  await find('Loading').waitFor();
  await capture('loading-launch');
  await find('Outfits').waitFor();
  await capture('loading-list');
});
