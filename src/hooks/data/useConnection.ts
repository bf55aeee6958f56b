import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Db } from '../../db/db';
import { prepareDatabase } from '../../db/prepareDatabase';
import { useServices } from '../../services/ServicesContext';
import { QUERY_KEYS } from './queryCache';

/** Returns a function that resolves with the migrated database, opening it on first use. */
export function useConnection(): () => Promise<Db> {
  const queryClient = useQueryClient();
  const { database } = useServices();
  return useCallback(
    () =>
      queryClient.ensureQueryData({
        queryKey: QUERY_KEYS.connection,
        gcTime: Infinity,
        async queryFn() {
          const db = await database.open();
          await prepareDatabase(db);
          return db;
        },
      }),
    [database, queryClient],
  );
}
