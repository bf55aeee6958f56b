import type { Day } from '../dates/day';
import type { Item } from '../items/item';

export type Wear = {
  id: string;
  itemId: string;
  wornOn: Day;
  outfitLogId: string | null;
  createdAt: string;
};

/** A wear with the name of the outfit that it was logged through, if any. */
export type WearEntry = Omit<Wear, 'createdAt'> & { outfitName: string | null };

export type DailyWearCount = { wornOn: Day; wearCount: number };

export type WearDateError =
  { kind: 'future' } | { kind: 'beforePurchase'; itemName: string; purchaseDate: Day };

export function validateWearDate(
  wornOn: Day,
  items: readonly Pick<Item, 'name' | 'purchaseDate'>[],
  today: Day,
): WearDateError | null {
  if (wornOn > today) {
    return { kind: 'future' };
  }
  for (const { name, purchaseDate } of items) {
    if (purchaseDate !== null && wornOn < purchaseDate) {
      return { kind: 'beforePurchase', itemName: name, purchaseDate };
    }
  }
  return null;
}

export type WearGroup = {
  outfitLogId: string | null;
  outfitName: string | null;
  wears: WearEntry[];
};

/** Returns one group for each outfit log, followed by one for the wears without an outfit. */
export function groupWearsByOutfit(wears: readonly WearEntry[]): WearGroup[] {
  const groupsByLogId = new Map<string | null, WearGroup>();
  for (const wear of wears) {
    const { outfitLogId, outfitName } = wear;
    const group = groupsByLogId.get(outfitLogId) ?? { outfitLogId, outfitName, wears: [] };
    group.wears.push(wear);
    groupsByLogId.set(outfitLogId, group);
  }
  return Array.from(groupsByLogId.values()).sort(
    (first, second) => Number(first.outfitLogId === null) - Number(second.outfitLogId === null),
  );
}
