import { useTranslation } from 'react-i18next';
import { createImportDraft, ROWS_PER_BATCH } from '../../modules/csv/importDraft';
import type { DraftOptions, ImportDraft } from '../../modules/csv/importDraft';
import type { Table } from '../../modules/csv/table';
import { runWithProgress } from '../../store/progressStore';

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Returns `createImportDraft`, with a progress overlay for a table of more than one batch. */
export function useCreateDraft(): (table: Table, options: DraftOptions) => Promise<ImportDraft> {
  const { t } = useTranslation();
  return (table, options) => {
    if (table.rows.length <= ROWS_PER_BATCH) {
      return createImportDraft(table, options);
    }
    return runWithProgress(t('csv.review.progress'), onProgress =>
      createImportDraft(table, options, fraction => {
        onProgress(fraction);
        return yieldToEventLoop();
      }),
    );
  };
}
