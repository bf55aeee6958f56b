import type { OutfitLog, PresetFields, PresetSummary } from '../modules/outfits/outfit';
import type { Db, SqlExecutor, WriteContext } from './db';
import { insertRows } from './tables';

type PresetRow = Omit<PresetSummary, 'itemIds'> & { itemIdsJson: string };

/** Returns every preset, newest first. */
export async function listPresetSummaries(executor: SqlExecutor): Promise<PresetSummary[]> {
  const rows = await executor.execute<PresetRow>(`
    SELECT presets.*,
      (SELECT json_group_array(itemId ORDER BY position) FROM outfitPresetItems
        WHERE presetId = presets.id) AS itemIdsJson,
      (SELECT count(*) FROM outfitLogs WHERE presetId = presets.id) AS logCount,
      (SELECT max(wornOn) FROM outfitLogs WHERE presetId = presets.id) AS lastLoggedOn
    FROM outfitPresets AS presets ORDER BY rowid DESC`);
  return rows.map(({ itemIdsJson, ...row }) => ({ ...row, itemIds: JSON.parse(itemIdsJson) }));
}

function insertMembers(transaction: SqlExecutor, presetId: string, itemIds: readonly string[]) {
  const rows = itemIds.map((itemId, position) => ({ presetId, itemId, position }));
  return insertRows(transaction, 'outfitPresetItems', rows);
}

/** Returns the id of the new preset. */
export async function insertPreset(
  db: Db,
  context: WriteContext,
  { name, itemIds }: PresetFields,
): Promise<string> {
  const id = context.createId();
  const createdAt = context.clock.getTimestamp();
  await db.transaction(async transaction => {
    await insertRows(transaction, 'outfitPresets', [{ id, name, createdAt, updatedAt: createdAt }]);
    await insertMembers(transaction, id, itemIds);
  });
  return id;
}

export function updatePreset(
  db: Db,
  context: WriteContext,
  presetId: string,
  { name, itemIds }: PresetFields,
): Promise<void> {
  return db.transaction(async transaction => {
    await transaction.execute('UPDATE outfitPresets SET name = ?, updatedAt = ? WHERE id = ?', [
      name,
      context.clock.getTimestamp(),
      presetId,
    ]);
    await transaction.execute('DELETE FROM outfitPresetItems WHERE presetId = ?', [presetId]);
    await insertMembers(transaction, presetId, itemIds);
  });
}

/** The preset's logs and wears remain. */
export async function deletePreset(db: Db, presetId: string): Promise<void> {
  await db.execute('DELETE FROM outfitPresets WHERE id = ?', [presetId]);
}

/** Returns the newest `limit` logs of the preset. */
export function listPresetLogs(db: Db, presetId: string, limit: number): Promise<OutfitLog[]> {
  return db.execute(
    'SELECT * FROM outfitLogs WHERE presetId = ? ORDER BY wornOn DESC, rowid DESC LIMIT ?',
    [presetId, limit],
  );
}

/** Deletes the log with its wears, and returns the ids of the items that lost a wear. */
export function deleteOutfitLog(db: Db, outfitLogId: string): Promise<string[]> {
  return db.transaction(async transaction => {
    const wears = await transaction.execute<{ itemId: string }>(
      'SELECT itemId FROM wears WHERE outfitLogId = ?',
      [outfitLogId],
    );
    await transaction.execute('DELETE FROM outfitLogs WHERE id = ?', [outfitLogId]);
    return wears.map(wear => wear.itemId);
  });
}
