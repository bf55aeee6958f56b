import { useQuery } from '@tanstack/react-query';
import type { QueryKey, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import type { Db } from '../../db/db';
import { useConnection } from './useConnection';

/** A hidden tab passes `subscribed: false`, so that writes elsewhere do not render it. */
export type DbQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'subscribed' | 'placeholderData'>;

export function useDbQuery<Data>(
  queryKey: QueryKey,
  read: (db: Db) => Promise<Data>,
  options?: DbQueryOptions<Data>,
): UseQueryResult<Data> {
  const getDb = useConnection();
  return useQuery({ queryKey, queryFn: async () => read(await getDb()), ...options });
}
