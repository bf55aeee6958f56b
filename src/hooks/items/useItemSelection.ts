import { useCallback, useState } from 'react';

/** The ticked item ids, in the order that they were ticked. */
export function useItemSelection(initialIds: string[]) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const toggleItem = useCallback(
    (itemId: string) =>
      setSelectedIds(ids =>
        ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
      ),
    [],
  );
  return { selectedIds, setSelectedIds, toggleItem };
}
