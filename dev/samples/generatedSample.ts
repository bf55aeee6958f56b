import { PALETTE_COLOURS } from '../../src/modules/items/colours';
import { CATEGORIES } from '../../src/modules/items/item';
import type { Category, Item } from '../../src/modules/items/item';
import { MAX_OUTFIT_ITEM_COUNT } from '../../src/modules/outfits/outfit';
import type { Random } from './random';
import type { ItemTemplate, SampleOutfit, SnapshotBuilder } from './snapshotBuilder';

type SampleSize = { itemCount: number; wearCount: number; dayCount: number };

const ITEMS_PER_OUTFIT = 15;
const BRANDS = ['Halden', 'Corvin', 'Plainfield', 'Solenne', 'Atelier Vérane', 'Quay Nine', null];
const MATERIALS = ['wool', 'linen', 'cotton', 'silk', 'vintage', 'striped', 'cropped', 'quilted'];
const OCCASIONS = ['Office', 'Weekend', 'Dinner', 'Travel', 'Gym', 'Rainy day', 'Holiday'];
const GARMENTS: Record<Category, string[]> = {
  tops: ['tee', 'shirt', 'blouse', 'jumper', 'cardigan', 'tank'],
  bottoms: ['jeans', 'trousers', 'skirt', 'shorts'],
  dresses: ['midi dress', 'wrap dress', 'shirt dress'],
  outerwear: ['coat', 'jacket', 'blazer'],
  shoes: ['trainers', 'boots', 'sandals', 'heels'],
  bags: ['tote', 'backpack', 'clutch'],
  accessories: ['scarf', 'hat', 'belt', 'sunglasses'],
  activewear: ['leggings', 'running vest', 'shorts'],
  other: ['robe', 'pyjamas', 'swimsuit'],
};

function createTemplate(random: Random, createdDaysAgo: number): ItemTemplate {
  const category = random.pickElement(CATEGORIES);
  const colour = random.pickElement(PALETTE_COLOURS);
  const words = [colour, random.pickElement(MATERIALS), random.pickElement(GARMENTS[category])];
  return {
    name: words.join(' ').replace(/^./, initial => initial.toUpperCase()),
    priceMinor: random.hasOccurred(0.03) ? 0 : random.getInteger(5, 250) * 100 - 1,
    category,
    colour,
    brand: random.pickElement(BRANDS),
    notes: random.hasOccurred(0.15) ? 'Wash cold, and dry away from direct sun.' : null,
    createdDaysAgo,
    purchasedDaysAgo: random.hasOccurred(0.7)
      ? createdDaysAgo + random.getInteger(0, 60)
      : undefined,
  };
}

/** Prefers low indexes, so that a few old items collect most of the wears. */
function pickSkewedItem(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random.getFraction() ** 2.5 * items.length)] ?? random.pickElement(items);
}

function pickDistinctItems(random: Random, items: readonly Item[], itemCount: number): Item[] {
  const pickedItems = new Set<Item>();
  while (pickedItems.size < itemCount) {
    pickedItems.add(pickSkewedItem(random, items));
  }
  return [...pickedItems];
}

/** Adds exactly `itemCount` items and `wearCount` dated wears, over the last `dayCount` days. */
export function populateGeneratedSample(
  builder: SnapshotBuilder,
  { itemCount, wearCount, dayCount }: SampleSize,
): void {
  const { random, snapshot } = builder;
  const initialItemCount = Math.floor(itemCount / 2);
  const wearableItems: Item[] = [];

  function addItem(daysAgo: number) {
    const template = createTemplate(random, daysAgo);
    const isUnworn = snapshot.items.length % 20 === 19;
    const hasPriorWears = snapshot.items.length % 20 === 7;
    const priorWearCount = hasPriorWears ? random.getInteger(5, 150) : 0;
    const item = builder.addItem({ ...template, priorWearCount });
    if (!isUnworn) {
      wearableItems.push(item);
    }
  }

  function addOutfit(name: string, memberCount: number): SampleOutfit {
    return builder.addOutfit(name, pickDistinctItems(random, wearableItems, memberCount), dayCount);
  }

  while (snapshot.items.length < initialItemCount) {
    addItem(dayCount + 1);
  }
  const outfits = Array.from({ length: Math.floor(itemCount / ITEMS_PER_OUTFIT) - 1 }, (_, index) =>
    addOutfit(`${random.pickElement(OCCASIONS)} ${index + 1}`, random.getInteger(2, 5)),
  );
  outfits.push(addOutfit('Capsule wardrobe', MAX_OUTFIT_ITEM_COUNT));

  // Today has no wear, so logging any item or outfit asks no same-day question.
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const progress = (dayCount - daysAgo + 1) / dayCount;
    while (snapshot.items.length < initialItemCount + progress * (itemCount - initialItemCount)) {
      addItem(daysAgo + 1);
    }
    while (snapshot.wears.length < progress * wearCount) {
      const outfit = random.pickElement(outfits);
      const isWithinLimit = snapshot.wears.length + outfit.members.length <= wearCount;
      if (isWithinLimit && random.hasOccurred(0.08)) {
        builder.logOutfit(outfit, daysAgo);
      } else {
        builder.logItems([pickSkewedItem(random, wearableItems)], daysAgo);
      }
    }
  }
}
