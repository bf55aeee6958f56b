import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Db } from '../../db/db';
import { findItemSummaries } from '../../db/itemRepository';
import type { ItemsById } from '../../modules/items/item';
import { recordDatabaseError } from '../../store/databaseHealthStore';

// The default scheduler is a timer, which shows each result a frame after it has arrived.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

export const QUERY_KEYS = {
  connection: ['connection'],
  settings: ['settings'],
  items: ['items'],
  /** The prefix of every other query: wears, outfit logs and presets. */
  records: ['records'],
} as const;

/** What a write changed. With `itemIds`, those items and all `records` queries are read again. */
export type ChangeScope = 'nothing' | 'settings' | 'everything' | { itemIds: readonly string[] };

export function createQueryClient(logError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        logError(error);
        recordDatabaseError(error);
      },
    }),
    // Only this app writes to the database, so data is fresh until a write refreshes it.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Replaces only the given entries, so that the rows of other items do not render again. */
async function refreshItems(queryClient: QueryClient, db: Db, itemIds: readonly string[]) {
  const summaries = await findItemSummaries(db, itemIds);
  const state = queryClient.getQueryState<ItemsById>(QUERY_KEYS.items);
  // Setting the data would mark the other entries as fresh, although they missed an earlier write.
  if (state?.data === undefined || state.isInvalidated) {
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.items });
    return;
  }
  const itemsById = new Map(state.data);
  itemIds.forEach(itemId => itemsById.delete(itemId));
  summaries.forEach(summary => itemsById.set(summary.id, summary));
  queryClient.setQueryData<ItemsById>(QUERY_KEYS.items, itemsById);
}

/** Never rejects: a failed read puts its query in the error state. */
export async function refreshQueries(
  queryClient: QueryClient,
  db: Db,
  scope: ChangeScope,
): Promise<void> {
  const invalidate = (queryKey: readonly string[]) => queryClient.invalidateQueries({ queryKey });
  if (scope === 'settings') {
    await invalidate(QUERY_KEYS.settings);
  } else if (scope === 'everything') {
    await Promise.all([QUERY_KEYS.items, QUERY_KEYS.records, QUERY_KEYS.settings].map(invalidate));
  } else if (scope !== 'nothing') {
    await Promise.all([
      refreshItems(queryClient, db, scope.itemIds).catch(() => invalidate(QUERY_KEYS.items)),
      invalidate(QUERY_KEYS.records),
    ]);
  }
}
