import type { Snapshot } from '../modules/backup/snapshot';
import type { ProgressListener, SqlExecutor, SqlValue } from './db';

type TableName = Exclude<keyof Snapshot, 'settings'>;
type TableRow<Name extends TableName> = Snapshot[Name][number];

/** The columns of each record table. Parent tables precede the tables that reference them. */
const TABLE_COLUMNS: { [Name in TableName]: (keyof TableRow<Name> & string)[] } = {
  items: [
    'id',
    'name',
    'priceMinor',
    'category',
    'colour',
    'brand',
    'notes',
    'purchaseDate',
    'priorWearCount',
    'archivedAt',
    'createdAt',
    'updatedAt',
  ],
  outfitPresets: ['id', 'name', 'createdAt', 'updatedAt'],
  outfitPresetItems: ['presetId', 'itemId', 'position'],
  outfitLogs: ['id', 'presetId', 'presetName', 'wornOn', 'createdAt'],
  wears: ['id', 'itemId', 'wornOn', 'outfitLogId', 'createdAt'],
};

export const TABLE_NAMES = Object.keys(TABLE_COLUMNS) as TableName[];

/** Keeps the widest table's statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 1000;

/** A subquery over the elements of one JSON array parameter: `id IN ${JSON_ARRAY_VALUES}`. */
export const JSON_ARRAY_VALUES = '(SELECT value FROM json_each(?))';

export async function insertRows<Name extends TableName>(
  transaction: SqlExecutor,
  tableName: Name,
  rows: readonly TableRow<Name>[],
  onProgress?: ProgressListener,
): Promise<void> {
  const columns = TABLE_COLUMNS[tableName];
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await transaction.execute(
      `INSERT INTO ${tableName} (${columns.join()}) VALUES ${batch.map(() => rowPlaceholder).join()}`,
      batch.flatMap(row => columns.map(column => row[column] as SqlValue)),
    );
    onProgress?.((startIndex + batch.length) / rows.length);
  }
}

/** Returns every row of `tableName`, in insertion order. */
export function listRows<Name extends TableName>(
  executor: SqlExecutor,
  tableName: Name,
): Promise<TableRow<Name>[]> {
  return executor.execute(
    `SELECT ${TABLE_COLUMNS[tableName].join()} FROM ${tableName} ORDER BY rowid`,
  );
}
