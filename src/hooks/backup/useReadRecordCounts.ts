import { listItemSummaries } from '../../db/itemRepository';
import { listPresetSummaries } from '../../db/outfitRepository';
import type { RecordCounts } from '../../modules/backup/snapshot';
import { getTotals } from '../../modules/stats/stats';
import { useConnection } from '../data/useConnection';

/** Returns a function that counts what is on this phone, or resolves with null if it is unreadable. */
export function useReadRecordCounts(): () => Promise<RecordCounts | null> {
  const getDb = useConnection();
  return async () => {
    try {
      const db = await getDb();
      const { itemCount, wearCount } = getTotals(await listItemSummaries(db));
      return { itemCount, wearCount, outfitCount: (await listPresetSummaries(db)).length };
    } catch {
      return null;
    }
  };
}
