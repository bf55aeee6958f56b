import type { Snapshot } from '../../src/modules/backup/snapshot';
import { addDays } from '../../src/modules/dates/day';
import type { Day } from '../../src/modules/dates/day';
import type { Item, ItemFields } from '../../src/modules/items/item';
import type { OutfitPreset } from '../../src/modules/outfits/outfit';
import { createDefaultSettings } from '../../src/modules/settings/settings';
import { createRandom } from './random';

/** An item whose dates are counted in days before today. */
export type ItemTemplate = Pick<ItemFields, 'name' | 'priceMinor' | 'category'> &
  Partial<Pick<ItemFields, 'colour' | 'brand' | 'notes' | 'priorWearCount'>> & {
    createdDaysAgo: number;
    purchasedDaysAgo?: number;
    archivedDaysAgo?: number;
  };

export type SampleOutfit = { preset: OutfitPreset; members: readonly Item[] };
export type SnapshotBuilder = ReturnType<typeof createSnapshotBuilder>;

/** Collects the records of a sample into `snapshot`. Every `daysAgo` is relative to `today`. */
export function createSnapshotBuilder(today: Day, seed: number) {
  const random = createRandom(seed);
  const daysByOffset: Day[] = [];
  const snapshot: Snapshot = {
    settings: { ...createDefaultSettings('GBP'), onboardingDone: true },
    items: [],
    outfitPresets: [],
    outfitPresetItems: [],
    outfitLogs: [],
    wears: [],
  };

  function getDay(daysAgo: number): Day {
    return (daysByOffset[daysAgo] ??= addDays(today, -daysAgo));
  }

  function getTimestamp(daysAgo: number): string {
    return `${getDay(daysAgo)}T12:00:00.000Z`;
  }

  function addItem(template: ItemTemplate): Item {
    const { createdDaysAgo, purchasedDaysAgo, archivedDaysAgo } = template;
    const item: Item = {
      id: random.createUuid(),
      name: template.name,
      priceMinor: template.priceMinor,
      category: template.category,
      colour: template.colour ?? null,
      brand: template.brand ?? null,
      notes: template.notes ?? null,
      purchaseDate: purchasedDaysAgo === undefined ? null : getDay(purchasedDaysAgo),
      priorWearCount: template.priorWearCount ?? 0,
      archivedAt: archivedDaysAgo === undefined ? null : getTimestamp(archivedDaysAgo),
      createdAt: getTimestamp(createdDaysAgo),
      updatedAt: getTimestamp(archivedDaysAgo ?? createdDaysAgo),
    };
    snapshot.items.push(item);
    return item;
  }

  function addOutfit(name: string, members: readonly Item[], daysAgo: number): SampleOutfit {
    const createdAt = getTimestamp(daysAgo);
    const preset = { id: random.createUuid(), name, createdAt, updatedAt: createdAt };
    snapshot.outfitPresets.push(preset);
    snapshot.outfitPresetItems.push(
      ...members.map((item, position) => ({ presetId: preset.id, itemId: item.id, position })),
    );
    return { preset, members };
  }

  function logItems(items: readonly Item[], daysAgo: number, outfitLogId: string | null = null) {
    for (const item of items) {
      snapshot.wears.push({
        id: random.createUuid(),
        itemId: item.id,
        wornOn: getDay(daysAgo),
        outfitLogId,
        createdAt: getTimestamp(daysAgo),
      });
    }
  }

  function logOutfit({ preset, members }: SampleOutfit, daysAgo: number) {
    const id = random.createUuid();
    snapshot.outfitLogs.push({
      id,
      presetId: preset.id,
      presetName: preset.name,
      wornOn: getDay(daysAgo),
      createdAt: getTimestamp(daysAgo),
    });
    logItems(members, daysAgo, id);
  }

  return { snapshot, random, getDay, addItem, addOutfit, logItems, logOutfit };
}
