import { useMemo, useState } from 'react';
import type { DateOrder } from '../../modules/csv/dateCell';
import type { ImportField } from '../../modules/csv/headers';
import type { DraftOptions } from '../../modules/csv/importDraft';
import {
  createDuplicateMatcher,
  DEFAULT_DECISIONS,
  listUnknownCategories,
  planImport,
} from '../../modules/csv/importPlan';
import type { ImportDecisions } from '../../modules/csv/importPlan';
import type { Category, ItemsById } from '../../modules/items/item';
import { useCreateDraft } from './useCreateDraft';
import type { ImportFile } from './useImportFile';

export type ImportReviewState = ReturnType<typeof useImportReview>;

/** Holds the user's choices for `file`, and the plan that follows from them. */
export function useImportReview(file: ImportFile, existingItems: ItemsById) {
  const createDraft = useCreateDraft();
  const [{ options, draft }, setReading] = useState({ options: file.options, draft: file.draft });
  const [decisions, setDecisions] = useState(DEFAULT_DECISIONS);
  // Fixed when the review opens, so that the imported items do not count as their own duplicates.
  const [isDuplicate] = useState(() => createDuplicateMatcher(existingItems.values()));

  const unknownCategories = useMemo(() => listUnknownCategories(draft.rows), [draft]);
  const plan = useMemo(
    () => planImport(draft.rows, decisions, isDuplicate),
    [draft, decisions, isDuplicate],
  );

  async function updateOptions(changes: Partial<DraftOptions>) {
    const nextOptions = { ...options, ...changes };
    setReading({ options: nextOptions, draft: await createDraft(file.table, nextOptions) });
  }

  function updateDecisions(changes: Partial<ImportDecisions>) {
    setDecisions(current => ({ ...current, ...changes }));
  }

  return {
    options,
    draft,
    decisions,
    unknownCategories,
    plan,
    hasChanges: options !== file.options || decisions !== DEFAULT_DECISIONS,
    setColumn(field: ImportField, columnIndex: number | null) {
      updateOptions({ columns: { ...options.columns, [field]: columnIndex } });
    },
    setDateOrder(dateOrder: DateOrder) {
      updateOptions({ dateOrder });
    },
    /** A null `priceMinor` leaves the rows out. */
    setPrices(rowNumbers: number[], priceMinor: number | null) {
      const pricesByRowNumber = new Map(decisions.pricesByRowNumber);
      rowNumbers.forEach(rowNumber => pricesByRowNumber.set(rowNumber, priceMinor));
      updateDecisions({ pricesByRowNumber });
    },
    setCategory(key: string, category: Category) {
      updateDecisions({ categoriesByKey: new Map(decisions.categoriesByKey).set(key, category) });
    },
    setIncludesDuplicates(includesDuplicates: boolean) {
      updateDecisions({ includesDuplicates });
    },
  };
}
