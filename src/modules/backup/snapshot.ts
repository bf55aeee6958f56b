import type { Item } from '../items/item';
import type { OutfitLog, OutfitPreset, OutfitPresetItem } from '../outfits/outfit';
import type { Settings } from '../settings/settings';
import type { Wear } from '../wears/wear';

/** Every stored record. */
export type Snapshot = {
  settings: Settings;
  items: Item[];
  outfitPresets: OutfitPreset[];
  outfitPresetItems: OutfitPresetItem[];
  outfitLogs: OutfitLog[];
  wears: Wear[];
};

/** `wearCount` includes the items' earlier wears. */
export type RecordCounts = { itemCount: number; wearCount: number; outfitCount: number };

export function countSnapshotRecords({ items, wears, outfitPresets }: Snapshot): RecordCounts {
  return {
    itemCount: items.length,
    wearCount: items.reduce((sum, item) => sum + item.priorWearCount, wears.length),
    outfitCount: outfitPresets.length,
  };
}
