import type { Day } from '../dates/day';
import { getCombinedCostPerWear } from '../items/costPerWear';
import { isArchived, isWorn, pickItems } from '../items/item';
import type { ItemSummary, ItemsById } from '../items/item';

export const MAX_OUTFIT_NAME_LENGTH = 40;
export const MIN_OUTFIT_ITEM_COUNT = 2;
export const MAX_OUTFIT_ITEM_COUNT = 15;

export type OutfitPreset = { id: string; name: string; createdAt: string; updatedAt: string };
export type OutfitPresetItem = { presetId: string; itemId: string; position: number };
export type OutfitLog = {
  id: string;
  presetId: string | null;
  presetName: string;
  wornOn: Day;
  createdAt: string;
};

export type PresetFields = { name: string; itemIds: string[] };
export type PresetSummary = OutfitPreset &
  PresetFields & { logCount: number; lastLoggedOn: Day | null };

/** A preset resolved against the wardrobe. */
export type Outfit = PresetSummary & {
  members: ItemSummary[];
  /** The members that are not archived. Logging and the cost per wear use only these. */
  currentMembers: ItemSummary[];
  costPerWear: number | null;
  unwornCount: number;
  isLoggable: boolean;
};

type OutfitItemsError = 'tooFew' | 'tooMany';

/** Archived `members` count toward the maximum, but not toward the minimum. */
export function validateOutfitItems(members: readonly ItemSummary[]): OutfitItemsError | null {
  if (members.length > MAX_OUTFIT_ITEM_COUNT) {
    return 'tooMany';
  }
  return members.filter(item => !isArchived(item)).length < MIN_OUTFIT_ITEM_COUNT ? 'tooFew' : null;
}

export function resolveOutfit(preset: PresetSummary, itemsById: ItemsById): Outfit {
  const members = pickItems(itemsById, preset.itemIds);
  const currentMembers = members.filter(item => !isArchived(item));
  return {
    ...preset,
    members,
    currentMembers,
    costPerWear: getCombinedCostPerWear(currentMembers),
    unwornCount: currentMembers.filter(item => !isWorn(item)).length,
    isLoggable: validateOutfitItems(members) === null,
  };
}

/** Returns whether `itemIds` are exactly the current members of `outfit`, in any order. */
export function matchesOutfit(outfit: Outfit, itemIds: readonly string[]): boolean {
  return (
    outfit.currentMembers.length === itemIds.length &&
    outfit.currentMembers.every(item => itemIds.includes(item.id))
  );
}
