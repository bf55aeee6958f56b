import { useEffect, useMemo, useState } from 'react';
import { isArchived, pickItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import { filterItems, sortItems } from '../../modules/items/itemList';
import { useToastStore } from '../../store/toastStore';
import { updateFilter, useWardrobeViewStore } from '../../store/wardrobeViewStore';

/**
 * Returns the sorted and filtered rows. While Undo is offered, order and membership come from the
 * items as they were before the wear, so that the next tap lands on the intended row.
 */
export function useWardrobeList(itemsById: ItemsById) {
  const view = useWardrobeViewStore();
  const isUndoOffered = useToastStore(state => state.toast?.onUndo !== undefined);

  const [snapshot, setSnapshot] = useState({ itemsById, view });
  if (snapshot.view !== view || (snapshot.itemsById !== itemsById && !isUndoOffered)) {
    setSnapshot({ itemsById, view });
  }

  const { sortOrder, filter } = snapshot.view;
  const sortedItems = useMemo(
    () => sortItems(Array.from(snapshot.itemsById.values()), sortOrder),
    [snapshot.itemsById, sortOrder],
  );
  const rowIds = useMemo(
    () => filterItems(sortedItems, filter).map(item => item.id),
    [filter, sortedItems],
  );
  const rows = useMemo(() => pickItems(itemsById, rowIds), [itemsById, rowIds]);
  const archivedCount = useMemo(() => sortedItems.filter(isArchived).length, [sortedItems]);

  // The Archived chip disappears with the last archived item, and its filter must go with it.
  const isArchivedFilterStale = filter.isArchivedOnly && archivedCount === 0;
  useEffect(() => {
    if (isArchivedFilterStale) {
      updateFilter({ isArchivedOnly: false });
    }
  }, [isArchivedFilterStale]);

  return {
    rows,
    view: snapshot.view,
    archivedCount,
    currentCount: sortedItems.length - archivedCount,
  };
}
