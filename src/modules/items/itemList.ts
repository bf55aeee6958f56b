import { compareNames, createSearchMatcher } from '../text/text';
import { getExactCostPerWear } from './costPerWear';
import { isArchived, isWorn } from './item';
import type { Category, ItemSummary } from './item';

export const SORT_ORDERS = [
  'highestCost',
  'lowestCost',
  'mostWorn',
  'leastWorn',
  'newest',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];
type ItemOrder = SortOrder | 'recentlyWorn' | 'leastRecentlyWorn';

export type ItemFilter = {
  query: string;
  category: Category | null;
  isUnwornOnly: boolean;
  /** Selects the archived items instead of the current ones. */
  isArchivedOnly: boolean;
};

export const EMPTY_FILTER: ItemFilter = {
  query: '',
  category: null,
  isUnwornOnly: false,
  isArchivedOnly: false,
};

type SortKey = string | number;
type SortRule = { getKey: (item: ItemSummary) => SortKey | null; direction: 1 | -1 };

const SORT_RULES: Record<ItemOrder, SortRule> = {
  highestCost: { getKey: getExactCostPerWear, direction: -1 },
  lowestCost: { getKey: getExactCostPerWear, direction: 1 },
  mostWorn: { getKey: item => item.wearCount, direction: -1 },
  leastWorn: { getKey: item => item.wearCount, direction: 1 },
  newest: { getKey: item => item.createdAt, direction: -1 },
  recentlyWorn: { getKey: item => item.lastWornOn, direction: -1 },
  leastRecentlyWorn: { getKey: item => item.lastWornOn, direction: 1 },
};

/** Returns a sorted copy. Items with a null key go last in both directions; ties go by name. */
export function sortItems(items: readonly ItemSummary[], order: ItemOrder): ItemSummary[] {
  const { getKey, direction } = SORT_RULES[order];
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) {
        return compareNames(first.item.name, second.item.name);
      }
      if (first.key === null || second.key === null) {
        return first.key === null ? 1 : -1;
      }
      return first.key < second.key ? -direction : direction;
    })
    .map(entry => entry.item);
}

export function searchItems(items: readonly ItemSummary[], query: string): ItemSummary[] {
  const matchesQuery = createSearchMatcher(query);
  return items.filter(item => matchesQuery(`${item.name} ${item.brand ?? ''}`));
}

export function filterItems(items: readonly ItemSummary[], filter: ItemFilter): ItemSummary[] {
  const candidates = items.filter(
    item =>
      isArchived(item) === filter.isArchivedOnly &&
      (filter.category === null || item.category === filter.category) &&
      !(filter.isUnwornOnly && isWorn(item)),
  );
  return searchItems(candidates, filter.query);
}
