import type { Snapshot } from '../modules/backup/snapshot';
import type { Settings } from '../modules/settings/settings';
import type { Db, ProgressListener, SqlExecutor } from './db';
import { getSettings, replaceSettings } from './settingsRepository';
import { insertRows, listRows, TABLE_NAMES } from './tables';

/** With the default of 2 MiB, a large restore keeps evicting the index pages that it updates. */
const RESTORE_PAGE_CACHE_KIB = 32_768;

export function readSnapshot(db: Db, defaultSettings: Settings): Promise<Snapshot> {
  return db.transaction(async transaction => ({
    settings: await getSettings(transaction, defaultSettings),
    items: await listRows(transaction, 'items'),
    outfitPresets: await listRows(transaction, 'outfitPresets'),
    outfitPresetItems: await listRows(transaction, 'outfitPresetItems'),
    outfitLogs: await listRows(transaction, 'outfitLogs'),
    wears: await listRows(transaction, 'wears'),
  }));
}

async function clearTables(transaction: SqlExecutor): Promise<void> {
  for (const tableName of ['settings', ...[...TABLE_NAMES].reverse()]) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
}

/** Replaces every record and the settings with `snapshot`, in one transaction. */
export function restoreSnapshot(
  db: Db,
  snapshot: Snapshot,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalRowCount = TABLE_NAMES.reduce((sum, tableName) => sum + snapshot[tableName].length, 0);
  return db.transaction(async transaction => {
    await transaction.execute(`PRAGMA cache_size = -${RESTORE_PAGE_CACHE_KIB}`);
    await clearTables(transaction);
    await replaceSettings(transaction, snapshot.settings);
    let insertedRowCount = 0;
    for (const tableName of TABLE_NAMES) {
      const rows = snapshot[tableName];
      await insertRows(transaction, tableName, rows, fraction =>
        onProgress?.((insertedRowCount + fraction * rows.length) / totalRowCount),
      );
      insertedRowCount += rows.length;
    }
  });
}

export function deleteAllData(db: Db): Promise<void> {
  return db.transaction(clearTables);
}

/** Rewrites the file without its free pages, which still hold the text of deleted rows. */
export async function compactDatabase(db: Db): Promise<void> {
  await db.execute('VACUUM');
}
