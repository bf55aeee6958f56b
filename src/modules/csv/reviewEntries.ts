import type { ImportPlan, PlannedItem, PlannedRow, UnknownCategory } from './importPlan';

/** `index` and `count` give the entry's position within its section. */
type Entry<Section, Value> = {
  key: string;
  section: Section;
  value: Value;
  index: number;
  count: number;
};

/** One row of the review's virtualised list. */
export type ReviewEntry =
  | Entry<'categories', UnknownCategory>
  | Entry<'problems', PlannedRow>
  | Entry<'items', PlannedItem>;

function createEntries<const Section extends string, Value>(
  section: Section,
  values: Value[],
): Entry<Section, Value>[] {
  const count = values.length;
  return values.map((value, index) => ({
    key: `${section} ${index}`,
    section,
    value,
    index,
    count,
  }));
}

/** Lists the unknown categories, then every row that has a problem or is skipped. */
export function listProblemEntries(plan: ImportPlan, categories: UnknownCategory[]): ReviewEntry[] {
  const rows = plan.rows.filter(row => row.problems.length > 0 || row.status !== 'ready');
  return [...createEntries('categories', categories), ...createEntries('problems', rows)];
}

export function listItemEntries(plan: ImportPlan): ReviewEntry[] {
  return createEntries('items', plan.items);
}
