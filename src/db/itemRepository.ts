import type { Item, ItemFields, ItemSummary } from '../modules/items/item';
import type { Db, ProgressListener, SqlExecutor, WriteContext } from './db';
import { insertRows, JSON_ARRAY_VALUES } from './tables';

const SELECT_SUMMARIES = `
  SELECT items.*,
    priorWearCount + (SELECT count(*) FROM wears WHERE itemId = items.id) AS wearCount,
    (SELECT min(wornOn) FROM wears WHERE itemId = items.id) AS firstWornOn,
    (SELECT max(wornOn) FROM wears WHERE itemId = items.id) AS lastWornOn
  FROM items`;

export function listItemSummaries(executor: SqlExecutor): Promise<ItemSummary[]> {
  return executor.execute(SELECT_SUMMARIES);
}

export function findItemSummaries(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<ItemSummary[]> {
  return executor.execute(`${SELECT_SUMMARIES} WHERE id IN ${JSON_ARRAY_VALUES}`, [
    JSON.stringify(itemIds),
  ]);
}

type NewItem = ItemFields & Partial<Pick<Item, 'archivedAt'>>;

/** Inserts all of `newItems` or none, and returns their ids. */
export async function insertItems(
  db: Db,
  context: WriteContext,
  newItems: readonly NewItem[],
  onProgress?: ProgressListener,
): Promise<string[]> {
  const timestamp = context.clock.getTimestamp();
  const rows = newItems.map(newItem => ({
    ...newItem,
    id: context.createId(),
    archivedAt: newItem.archivedAt ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await db.transaction(transaction => insertRows(transaction, 'items', rows, onProgress));
  return rows.map(row => row.id);
}

export async function updateItem(
  db: Db,
  context: WriteContext,
  itemId: string,
  fields: ItemFields,
): Promise<void> {
  await db.execute(
    `UPDATE items SET name = ?, priceMinor = ?, category = ?, colour = ?, brand = ?, notes = ?,
      purchaseDate = ?, priorWearCount = ?, updatedAt = ?
    WHERE id = ?`,
    [
      fields.name,
      fields.priceMinor,
      fields.category,
      fields.colour,
      fields.brand,
      fields.notes,
      fields.purchaseDate,
      fields.priorWearCount,
      context.clock.getTimestamp(),
      itemId,
    ],
  );
}

export async function setItemArchived(
  db: Db,
  context: WriteContext,
  itemId: string,
  isArchived: boolean,
): Promise<void> {
  const timestamp = context.clock.getTimestamp();
  await db.execute('UPDATE items SET archivedAt = ?, updatedAt = ? WHERE id = ?', [
    isArchived ? timestamp : null,
    timestamp,
    itemId,
  ]);
}

/** The schema also deletes the item's wears, its preset links and any outfit log left empty. */
export async function deleteItem(db: Db, itemId: string): Promise<void> {
  await db.transaction(transaction =>
    transaction.execute('DELETE FROM items WHERE id = ?', [itemId]),
  );
}
