import type { Snapshot } from './snapshot';

/** `path` locates the record in the backup file, such as `wears[12]`. */
export type IntegrityError = { kind: 'duplicateRecord' | 'brokenReference'; path: string };

function findDuplicate<Row>(
  tableName: string,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): IntegrityError | null {
  const seenKeys = new Set<string>();
  for (const [index, row] of rows.entries()) {
    const key = getKey(row);
    if (seenKeys.has(key)) {
      return { kind: 'duplicateRecord', path: `${tableName}[${index}]` };
    }
    seenKeys.add(key);
  }
  return null;
}

function findBrokenReference<Column extends string>(
  tableName: string,
  rows: readonly Record<Column, string | null>[],
  column: Column,
  parentRows: readonly { id: string }[],
): IntegrityError | null {
  const validValues = new Set<string | null>(parentRows.map(getId)).add(null);
  const index = rows.findIndex(row => !validValues.has(row[column]));
  return index < 0 ? null : { kind: 'brokenReference', path: `${tableName}[${index}].${column}` };
}

function getId(row: { id: string }): string {
  return row.id;
}

/** Returns the first repeated key, repeated preset position or broken reference in `snapshot`. */
export function findIntegrityError(snapshot: Snapshot): IntegrityError | null {
  const { items, outfitPresets, outfitPresetItems, outfitLogs, wears } = snapshot;
  return (
    findDuplicate('items', items, getId) ??
    findDuplicate('outfitPresets', outfitPresets, getId) ??
    findDuplicate('outfitPresetItems', outfitPresetItems, row => `${row.presetId} ${row.itemId}`) ??
    findDuplicate(
      'outfitPresetItems',
      outfitPresetItems,
      row => `${row.presetId} ${row.position}`,
    ) ??
    findDuplicate('outfitLogs', outfitLogs, getId) ??
    findDuplicate('wears', wears, getId) ??
    findBrokenReference('outfitPresetItems', outfitPresetItems, 'presetId', outfitPresets) ??
    findBrokenReference('outfitPresetItems', outfitPresetItems, 'itemId', items) ??
    findBrokenReference('outfitLogs', outfitLogs, 'presetId', outfitPresets) ??
    findBrokenReference('wears', wears, 'itemId', items) ??
    findBrokenReference('wears', wears, 'outfitLogId', outfitLogs)
  );
}
