import { useDeferredValue, useMemo } from 'react';

/**
 * Returns only the first `firstScreenRowCount` of `rows` in the render where `resetKey` changes,
 * and all of them in the next. A list would otherwise replace its off-screen rows before painting.
 */
export function useFirstScreenRows<Row>(
  rows: Row[],
  firstScreenRowCount: number,
  resetKey: unknown,
): Row[] {
  const isFirstRender = useDeferredValue(resetKey) !== resetKey;
  return useMemo(
    () => (isFirstRender ? rows.slice(0, firstScreenRowCount) : rows),
    [firstScreenRowCount, isFirstRender, rows],
  );
}
