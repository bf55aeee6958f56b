import type { Day } from '../dates/day';

export const CATEGORIES = [
  'tops',
  'bottoms',
  'dresses',
  'outerwear',
  'shoes',
  'bags',
  'accessories',
  'activewear',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];
export const DEFAULT_CATEGORY: Category = 'other';

/** Maximum text lengths, in code points. */
export const MAX_ITEM_LENGTHS = { name: 60, brand: 40, notes: 500 } as const;
export const MAX_PRIOR_WEAR_COUNT = 9_999;

/** The fields that the user edits. */
export type ItemFields = {
  name: string;
  priceMinor: number;
  category: Category;
  /** A palette key such as `navy`, or free text. */
  colour: string | null;
  brand: string | null;
  notes: string | null;
  purchaseDate: Day | null;
  /** Undated wears from before tracking began. */
  priorWearCount: number;
};

export type Item = ItemFields & {
  id: string;
  archivedAt: string | null;
  createdAt: string;
  updatedAt: string;
};

export type ItemSummary = Item & {
  /** Dated wears plus `priorWearCount`. */
  wearCount: number;
  firstWornOn: Day | null;
  lastWornOn: Day | null;
};

export type ItemsById = ReadonlyMap<string, ItemSummary>;

export function isArchived(item: Pick<Item, 'archivedAt'>): boolean {
  return item.archivedAt !== null;
}

export function isFree(item: Pick<Item, 'priceMinor'>): boolean {
  return item.priceMinor === 0;
}

export function isWorn(item: Pick<ItemSummary, 'wearCount'>): boolean {
  return item.wearCount > 0;
}

/** Returns the items for `itemIds` in that order, without those that no longer exist. */
export function pickItems(itemsById: ItemsById, itemIds: readonly string[]): ItemSummary[] {
  return itemIds.map(itemId => itemsById.get(itemId)).filter(item => item !== undefined);
}

export function listCurrentItems(itemsById: ItemsById): ItemSummary[] {
  return Array.from(itemsById.values()).filter(item => !isArchived(item));
}

export function listItemsInScope(itemsById: ItemsById, includesArchived: boolean): ItemSummary[] {
  return includesArchived ? Array.from(itemsById.values()) : listCurrentItems(itemsById);
}
