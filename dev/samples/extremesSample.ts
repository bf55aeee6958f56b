import { MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../../src/modules/items/item';
import { MAX_PRICE_MINOR } from '../../src/modules/money/price';
import { MAX_OUTFIT_NAME_LENGTH } from '../../src/modules/outfits/outfit';
import type { ItemTemplate, SnapshotBuilder } from './snapshotBuilder';

const PURCHASED_DAYS_AGO = 400;

/** Repeats `text` to exactly `length` code points, without a trailing space. */
function repeatToLength(text: string, length: number): string {
  return Array.from(text.repeat(length)).slice(0, length).join('').replace(/ $/, '.');
}

const LONG_NAME = repeatToLength(
  'Double-breasted herringbone wool and cashmere winter topcoat',
  MAX_ITEM_LENGTHS.name,
);
const UNBROKEN_NAME = repeatToLength('W', MAX_ITEM_LENGTHS.name);
const LONG_BRAND = repeatToLength(
  'Marlowe, Finch & Daughters of Harrowgate',
  MAX_ITEM_LENGTHS.brand,
);
const UNBROKEN_BRAND = repeatToLength('M', MAX_ITEM_LENGTHS.brand);
const LONG_NOTES = repeatToLength(
  'Brush after each outing and air overnight on a wide wooden hanger. ',
  MAX_ITEM_LENGTHS.notes,
);
const LONG_OUTFIT_NAME = repeatToLength(
  'Everything for a fortnight in the Azores',
  MAX_OUTFIT_NAME_LENGTH,
);

type Template = Omit<ItemTemplate, 'createdDaysAgo'>;

const OUTFIT_MEMBERS: Template[] = [
  {
    name: LONG_NAME,
    brand: LONG_BRAND,
    notes: LONG_NOTES,
    category: 'outerwear',
    colour: 'camel',
    priceMinor: 249_999,
  },
  {
    name: UNBROKEN_NAME,
    brand: UNBROKEN_BRAND,
    notes: repeatToLength('W', MAX_ITEM_LENGTHS.notes),
    category: 'accessories',
    priceMinor: MAX_PRICE_MINOR,
  },
  {
    name: 'Lucky socks',
    category: 'other',
    colour: 'green',
    priceMinor: 1,
    priorWearCount: MAX_PRIOR_WEAR_COUNT,
  },
  {
    name: 'Heirloom watch',
    brand: LONG_BRAND,
    category: 'accessories',
    colour: 'yellow',
    priceMinor: MAX_PRICE_MINOR,
    priorWearCount: MAX_PRIOR_WEAR_COUNT,
  },
  {
    name: '🧥 Party jacket ✨👩‍👩‍👧',
    brand: '🦊 Fox',
    notes: '🎉🎂🥂',
    category: 'outerwear',
    colour: 'purple',
    priceMinor: 8900,
  },
  {
    name: repeatToLength('👗', MAX_ITEM_LENGTHS.name),
    category: 'dresses',
    colour: 'pink',
    priceMinor: 4500,
  },
  {
    name: 'معطف صوف طويل للشتاء',
    brand: 'دار النسيج',
    notes: 'يُغسل باليد فقط',
    category: 'outerwear',
    colour: 'navy',
    priceMinor: 15_000,
  },
  {
    name: 'חולצת פשתן (Linen) 2',
    brand: 'אריג',
    category: 'tops',
    colour: 'white',
    priceMinor: 3999,
  },
  {
    name: '藍染めのワイドパンツ',
    brand: '青空衣料',
    category: 'bottoms',
    colour: 'denim',
    priceMinor: 12_800,
  },
  { name: 'X', brand: 'Y', category: 'tops', colour: 'black', priceMinor: 100 },
  {
    name: '"Best" jeans\'); DROP TABLE items;--',
    category: 'bottoms',
    colour: 'denim',
    priceMinor: 6000,
  },
  {
    name: '{{name}} $t(key) <b>shirt</b>',
    brand: '=SUM(A1:A9)',
    notes: '- hand wash\n- dry flat',
    category: 'tops',
    colour: 'blue',
    priceMinor: 3500,
  },
  {
    name: 'Évasé skirt with a décolleté bodice',
    brand: 'Atelier Vérane',
    category: 'bottoms',
    colour: 'Dusty rose with a faint silver herringbone thread',
    priceMinor: 9950,
  },
  { name: 'Hand-me-down hoodie', category: 'activewear', colour: 'grey', priceMinor: 0 },
  {
    name: 'Black leather combat boots',
    brand: 'Corvin',
    category: 'shoes',
    colour: 'black',
    priceMinor: 18_000,
  },
];

const UNWORN_ITEMS: Template[] = [
  {
    name: 'Black leather combat boots',
    brand: 'Tarn Supply',
    category: 'shoes',
    colour: 'black',
    priceMinor: 17_500,
  },
  { name: 'Gifted silk scarf', category: 'accessories', colour: 'teal', priceMinor: 0 },
  { name: LONG_NAME, brand: LONG_BRAND, category: 'activewear', priceMinor: MAX_PRICE_MINOR },
  {
    name: UNBROKEN_NAME,
    brand: LONG_BRAND,
    category: 'bags',
    priceMinor: 99_999,
    archivedDaysAgo: 10,
  },
];

const MOST_EXPENSIVE_ITEM: Template = {
  name: 'Couture gown',
  brand: 'Atelier Vérane',
  category: 'dresses',
  colour: 'red',
  priceMinor: MAX_PRICE_MINOR,
};

/** Adds records at the limits of every field, for layout checks. */
export function populateExtremesSample(builder: SnapshotBuilder): void {
  // Earlier templates are newer, so the default sort lists them first.
  const addItem = (template: Template) =>
    builder.addItem({
      ...template,
      createdDaysAgo: 300 + builder.snapshot.items.length,
      purchasedDaysAgo: PURCHASED_DAYS_AGO,
    });
  const gown = addItem(MOST_EXPENSIVE_ITEM);
  const members = OUTFIT_MEMBERS.map(addItem);
  const unwornItems = UNWORN_ITEMS.map(addItem);

  builder.addOutfit(repeatToLength('W', MAX_OUTFIT_NAME_LENGTH), [gown, ...unwornItems], 250);
  const fullOutfit = builder.addOutfit(LONG_OUTFIT_NAME, members, 200);
  builder.logItems([gown], 90);
  for (const daysAgo of [75, 30, 0]) {
    builder.logOutfit(fullOutfit, daysAgo);
  }
}
