import { create } from 'zustand';
import type { Day } from '../modules/dates/day';
import type { DateRequest } from '../services/services';

export type DateSheetRequest = DateRequest & { title: string };

type DateSheetState = { request: (DateSheetRequest & { resolve(day: Day | null): void }) | null };

export const useDateSheetStore = create<DateSheetState>(() => ({ request: null }));

export function closeDateSheet(day: Day | null): void {
  useDateSheetStore.getState().request?.resolve(day);
  useDateSheetStore.setState({ request: null });
}

/** Resolves with the chosen day, or with null if the sheet is cancelled or replaced. */
export function showDateSheet(request: DateSheetRequest): Promise<Day | null> {
  closeDateSheet(null);
  return new Promise(resolve => useDateSheetStore.setState({ request: { ...request, resolve } }));
}
