import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { Db } from '../../db/db';
import { QUERY_KEYS } from './queryCache';
import { useDbQuery } from './useDbQuery';

const INITIAL_LIMIT = 50;

/** Reads the start of a long history, doubling the limit each time `loadMore` is called. */
export function usePagedRecords<Row>(
  key: string[],
  read: (db: Db, limit: number) => Promise<Row[]>,
) {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const query = useDbQuery([...QUERY_KEYS.records, ...key, limit], db => read(db, limit), {
    placeholderData: keepPreviousData,
  });
  const rows = query.data ?? [];
  const hasMore = rows.length === limit;
  return {
    query,
    rows,
    isComplete: query.isSuccess && !query.isPlaceholderData && !hasMore,
    loadMore() {
      if (hasMore) {
        setLimit(limit * 2);
      }
    },
  };
}
