import { getFirstDay, getLastDay } from '../modules/dates/day';
import type { Day, Month } from '../modules/dates/day';
import type { ItemSummary } from '../modules/items/item';
import type { DailyWearCount, WearEntry } from '../modules/wears/wear';
import type { Db, SqlExecutor, WriteContext } from './db';
import { findItemSummaries } from './itemRepository';
import { insertRows, JSON_ARRAY_VALUES } from './tables';

export type WearRequest = {
  itemIds: readonly string[];
  wornOn: Day;
  /** When given, the wears are logged as this outfit. */
  preset?: { id: string; name: string };
  /** Whether to log an item that already has a wear on `wornOn`. */
  allowsRepeat: boolean;
};

export type LoggedWears = { status: 'logged'; wearIds: string[]; items: ItemSummary[] };
type WearResult = LoggedWears | { status: 'alreadyWorn'; itemIds: string[] };

const SELECT_ENTRIES = `
  SELECT wears.id, itemId, wears.wornOn, outfitLogId, presetName AS outfitName
  FROM wears LEFT JOIN outfitLogs ON outfitLogs.id = outfitLogId`;

async function findWornItemIds(executor: SqlExecutor, { itemIds, wornOn }: WearRequest) {
  const rows = await executor.execute<{ itemId: string }>(
    `SELECT DISTINCT itemId FROM wears WHERE wornOn = ? AND itemId IN ${JSON_ARRAY_VALUES}`,
    [wornOn, JSON.stringify(itemIds)],
  );
  return rows.map(row => row.itemId);
}

/**
 * Inserts one wear for each item, and an outfit log if there is a `preset`. The repeat check shares
 * their transaction, so the second of two overlapping calls sees the wears of the first.
 */
export function logWears(db: Db, context: WriteContext, request: WearRequest): Promise<WearResult> {
  const { itemIds, wornOn, preset, allowsRepeat } = request;
  return db.transaction(async transaction => {
    if (itemIds.length === 0) {
      throw new Error('itemIds must not be empty.');
    }
    const wornItemIds = allowsRepeat ? [] : await findWornItemIds(transaction, request);
    if (wornItemIds.length > 0) {
      return { status: 'alreadyWorn', itemIds: wornItemIds };
    }
    const createdAt = context.clock.getTimestamp();
    let outfitLogId: string | null = null;
    if (preset) {
      outfitLogId = context.createId();
      await insertRows(transaction, 'outfitLogs', [
        { id: outfitLogId, presetId: preset.id, presetName: preset.name, wornOn, createdAt },
      ]);
    }
    const wears = itemIds.map(itemId => ({
      id: context.createId(),
      itemId,
      wornOn,
      outfitLogId,
      createdAt,
    }));
    await insertRows(transaction, 'wears', wears);
    const items = await findItemSummaries(transaction, itemIds);
    return { status: 'logged', wearIds: wears.map(wear => wear.id), items };
  });
}

/** Ignores ids that no longer exist. The schema deletes an outfit log with its last wear. */
export async function deleteWears(db: Db, wearIds: readonly string[]): Promise<void> {
  await db.execute(`DELETE FROM wears WHERE id IN ${JSON_ARRAY_VALUES}`, [JSON.stringify(wearIds)]);
}

/** Returns the newest `limit` wears of the item. */
export function listItemWears(db: Db, itemId: string, limit: number): Promise<WearEntry[]> {
  return db.execute(
    `${SELECT_ENTRIES} WHERE itemId = ? ORDER BY wears.wornOn DESC, wears.rowid DESC LIMIT ?`,
    [itemId, limit],
  );
}

export function listDayWears(db: Db, day: Day): Promise<WearEntry[]> {
  return db.execute(`${SELECT_ENTRIES} WHERE wears.wornOn = ? ORDER BY wears.rowid`, [day]);
}

/** Returns the item's wear count for each day that has a wear, oldest first. */
export function countItemWearsByDay(db: Db, itemId: string): Promise<DailyWearCount[]> {
  return db.execute(
    'SELECT wornOn, count(*) AS wearCount FROM wears WHERE itemId = ? GROUP BY wornOn ORDER BY wornOn',
    [itemId],
  );
}

type CalendarDay = DailyWearCount & { firstItemId: string };

/** Returns each day of `month` that has a wear, with the item that was logged first. */
export function listCalendarDays(db: Db, month: Month): Promise<CalendarDay[]> {
  // SQLite takes the bare column `itemId` from the row that `min` selects.
  return db.execute(
    `SELECT wornOn, count(*) AS wearCount, itemId AS firstItemId, min(rowid) AS firstRowId
    FROM wears WHERE wornOn BETWEEN ? AND ? GROUP BY wornOn`,
    [getFirstDay(month), getLastDay(month)],
  );
}

export async function countMonthWears(
  db: Db,
  month: Month,
  includesArchived: boolean,
): Promise<number> {
  const scopeCondition = includesArchived
    ? ''
    : 'AND itemId NOT IN (SELECT id FROM items WHERE archivedAt IS NOT NULL)';
  const [row] = await db.execute<{ wearCount: number }>(
    `SELECT count(*) AS wearCount FROM wears WHERE wornOn BETWEEN ? AND ? ${scopeCondition}`,
    [getFirstDay(month), getLastDay(month)],
  );
  return row?.wearCount ?? 0;
}
