import { create } from 'zustand';
import { classifyDatabaseError } from '../db/prepareDatabase';

/** Corruption can surface in any read or write, long after the database has opened. */
export const useDatabaseHealthStore = create(() => ({ isDamaged: false }));

export function recordDatabaseError(error: unknown): void {
  if (classifyDatabaseError(error) === 'damaged') {
    useDatabaseHealthStore.setState({ isDamaged: true });
  }
}

export function resetDatabaseHealth(): void {
  useDatabaseHealthStore.setState({ isDamaged: false });
}
