import type { Category, ItemFields } from '../items/item';
import { foldText } from '../text/text';
import type { ImportItem, ImportRow } from './importRow';

/** What the user has decided in the review. */
export type ImportDecisions = {
  /** A typed price, 0 for a gift, or null to leave the row out. */
  pricesByRowNumber: ReadonlyMap<number, number | null>;
  /** Keyed by `UnknownCategory.key`. */
  categoriesByKey: ReadonlyMap<string, Category>;
  includesDuplicates: boolean;
};

export const DEFAULT_DECISIONS: ImportDecisions = {
  pricesByRowNumber: new Map(),
  categoriesByKey: new Map(),
  includesDuplicates: false,
};

export type UnknownCategory = { key: string; value: string; rowNumbers: number[] };

export type PlannedItem = ImportItem & { priceMinor: number };

/** A row after the user's decisions. Only a `ready` row is imported. */
export type PlannedRow = Pick<ImportRow, 'rowNumber' | 'problems'> &
  (
    | { status: 'ready' | 'duplicate'; item: PlannedItem }
    | { status: 'noPrice'; item: ImportItem }
    | { status: 'invalid'; item: null }
  );

export type ImportPlan = {
  rows: PlannedRow[];
  items: PlannedItem[];
  /** The rows that match an existing item, whether or not they are included. */
  duplicateCount: number;
};

type ItemIdentity = Pick<ItemFields, 'name' | 'brand' | 'colour' | 'priceMinor' | 'purchaseDate'>;

/** Returns a predicate that is true for an item with the identity of one of `existingItems`. */
export function createDuplicateMatcher(existingItems: Iterable<ItemIdentity>) {
  const getValueKey = (item: ItemIdentity) => `${item.priceMinor} ${item.purchaseDate}`;
  const getTextKey = ({ name, brand, colour }: ItemIdentity) =>
    foldText(JSON.stringify([name, brand, colour])).replace(/\s/g, ' ');

  // The cheap key comes first, so that most rows need no text folding.
  const textKeysByValueKey = new Map<string, Set<string>>();
  for (const item of existingItems) {
    const textKeys = textKeysByValueKey.get(getValueKey(item)) ?? new Set();
    textKeysByValueKey.set(getValueKey(item), textKeys.add(getTextKey(item)));
  }
  return (item: ItemIdentity) =>
    textKeysByValueKey.get(getValueKey(item))?.has(getTextKey(item)) ?? false;
}

/** Returns each unknown category value once, ignoring case and accents, in file order. */
export function listUnknownCategories(rows: readonly ImportRow[]): UnknownCategory[] {
  const categoriesByKey = new Map<string, UnknownCategory>();
  for (const { rowNumber, unknownCategory: value } of rows) {
    if (value !== null) {
      const key = foldText(value);
      const category = categoriesByKey.get(key) ?? { key, value, rowNumbers: [] };
      category.rowNumbers.push(rowNumber);
      categoriesByKey.set(key, category);
    }
  }
  return Array.from(categoriesByKey.values());
}

/** Only such a row takes a price from the user, so a change of column leaves no hidden override. */
export function hasPriceProblem({ problems }: Pick<ImportRow, 'problems'>): boolean {
  return problems.some(problem => problem.field === 'price');
}

function applyDecisions(item: ImportItem, row: ImportRow, decisions: ImportDecisions): ImportItem {
  const priceMinor = hasPriceProblem(row)
    ? decisions.pricesByRowNumber.get(row.rowNumber)
    : undefined;
  const category = decisions.categoriesByKey.get(foldText(row.unknownCategory ?? ''));
  return {
    ...item,
    priceMinor: priceMinor === undefined ? item.priceMinor : priceMinor,
    category: category ?? item.category,
  };
}

function hasPrice(item: ImportItem): item is PlannedItem {
  return item.priceMinor !== null;
}

/** Applies `decisions` without reading any cell again. Rows of one file are never merged. */
export function planImport(
  importRows: readonly ImportRow[],
  decisions: ImportDecisions,
  isDuplicate: (item: PlannedItem) => boolean,
): ImportPlan {
  const plan: ImportPlan = { rows: [], items: [], duplicateCount: 0 };
  for (const row of importRows) {
    const { rowNumber, problems } = row;
    const item = row.item && applyDecisions(row.item, row, decisions);
    if (item === null) {
      plan.rows.push({ rowNumber, problems, item, status: 'invalid' });
    } else if (!hasPrice(item)) {
      plan.rows.push({ rowNumber, problems, item, status: 'noPrice' });
    } else {
      const matchesExistingItem = isDuplicate(item);
      const isSkipped = matchesExistingItem && !decisions.includesDuplicates;
      plan.duplicateCount += Number(matchesExistingItem);
      plan.rows.push({ rowNumber, problems, item, status: isSkipped ? 'duplicate' : 'ready' });
      if (!isSkipped) {
        plan.items.push(item);
      }
    }
  }
  return plan;
}
