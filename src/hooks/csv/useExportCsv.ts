import { useTranslation } from 'react-i18next';
import type { SqlExecutor } from '../../db/db';
import { listItemSummaries } from '../../db/itemRepository';
import { listPresetSummaries } from '../../db/outfitRepository';
import { listRows } from '../../db/tables';
import { serializeItems, serializeOutfits, serializeWears } from '../../modules/csv/exportCsv';
import type { ExportKind } from '../../modules/csv/exportCsv';
import { resolveOutfit } from '../../modules/outfits/outfit';
import { useServices } from '../../services/ServicesContext';
import type { ExportFile } from '../../services/services';
import { runWithProgress } from '../../store/progressStore';
import { useConnection } from '../data/useConnection';
import { useShareFile } from '../files/useShareFile';
import { useSingleFlight } from '../shared/useSingleFlight';

const CSV_READERS: Record<ExportKind, (executor: SqlExecutor) => Promise<string>> = {
  async items(executor) {
    return serializeItems(await listItemSummaries(executor));
  },
  async wears(executor) {
    return serializeWears(
      await listRows(executor, 'wears'),
      await listRows(executor, 'items'),
      await listRows(executor, 'outfitLogs'),
    );
  },
  async outfits(executor) {
    const itemsById = new Map((await listItemSummaries(executor)).map(item => [item.id, item]));
    const presets = await listPresetSummaries(executor);
    return serializeOutfits(presets.map(preset => resolveOutfit(preset, itemsById)));
  },
};

/** Returns a function that writes one kind of CSV file and opens the share sheet for it. */
export function useExportCsv(): (kind: ExportKind) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getDb = useConnection();
  const shareFile = useShareFile();

  async function createFile(kind: ExportKind): Promise<ExportFile> {
    const db = await getDb();
    return {
      name: `wearworth-${kind}-${clock.getToday()}.csv`,
      mimeType: 'text/csv',
      content: await db.transaction(CSV_READERS[kind]),
      encoding: 'utf8',
    };
  }

  return useSingleFlight((kind: ExportKind) =>
    runWithProgress(t('csv.export.progress'), () =>
      shareFile(() => createFile(kind), t('csv.export.failed')),
    ),
  );
}
