import { classifyDatabaseError } from '../../db/prepareDatabase';
import type { DatabaseFault } from '../../db/prepareDatabase';
import { useDatabaseHealthStore } from '../../store/databaseHealthStore';

export type { DatabaseFault };

/** Returns why the database is unusable, given the `startupError` of the first read, or null. */
export function useDatabaseFault(startupError: Error | null): DatabaseFault | null {
  const isDamaged = useDatabaseHealthStore(state => state.isDamaged);
  if (isDamaged) {
    return 'damaged';
  }
  return startupError && classifyDatabaseError(startupError);
}
