import { listItemSummaries } from '../../db/itemRepository';
import type { ItemsById } from '../../modules/items/item';
import { QUERY_KEYS } from '../data/queryCache';
import { useDbQuery } from '../data/useDbQuery';
import type { DbQueryOptions } from '../data/useDbQuery';
import { useCloseWhenMissing } from '../shared/useCloseWhenMissing';

/** Every item, archived ones included, with its wear count. */
export function useItems(options?: DbQueryOptions<ItemsById>) {
  return useDbQuery<ItemsById>(
    QUERY_KEYS.items,
    async db => new Map((await listItemSummaries(db)).map(item => [item.id, item])),
    options,
  );
}

/** The item that the current screen is about. The screen closes if the item is deleted. */
export function useScreenItem(itemId: string) {
  const query = useItems();
  const item = query.data?.get(itemId);
  useCloseWhenMissing(query.isSuccess && item === undefined);
  return { query, item };
}
