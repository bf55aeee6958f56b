import { create } from 'zustand';
import { EMPTY_FILTER } from '../modules/items/itemList';
import type { ItemFilter, SortOrder } from '../modules/items/itemList';

type WardrobeView = { sortOrder: SortOrder; filter: ItemFilter };

export const useWardrobeViewStore = create<WardrobeView>(() => ({
  sortOrder: 'newest',
  filter: EMPTY_FILTER,
}));

export function setSortOrder(sortOrder: SortOrder): void {
  useWardrobeViewStore.setState({ sortOrder });
}

export function updateFilter(changes: Partial<ItemFilter>): void {
  useWardrobeViewStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

export function clearFilter(): void {
  useWardrobeViewStore.setState({ filter: EMPTY_FILTER });
}

export function resetWardrobeView(): void {
  useWardrobeViewStore.setState(useWardrobeViewStore.getInitialState());
}
