import {
  matchesOutfit,
  resolveOutfit,
  validateOutfitItems,
} from '../../../src/modules/outfits/outfit';
import { createItemSummary, getNames, indexById, TIMESTAMP } from '../support/records';

const ITEMS_BY_ID = indexById([
  createItemSummary({ name: 'Coat', priceMinor: 12_000, wearCount: 2 }),
  createItemSummary({ name: 'Tee', priceMinor: 2000, wearCount: 4 }),
  createItemSummary({ name: 'Shoes' }),
  createItemSummary({ name: 'Archived', wearCount: 1, archivedAt: TIMESTAMP }),
]);

function createOutfit(...itemIds) {
  return resolveOutfit({ id: 'office', name: 'Office', itemIds }, ITEMS_BY_ID);
}

test.each([
  [1, 0, 'tooFew'],
  [2, 0, null],
  [15, 0, null],
  [16, 0, 'tooMany'],
  [1, 1, 'tooFew'],
  [14, 2, 'tooMany'],
])('%i current and %i archived items give the error %s', (currentCount, archivedCount, error) => {
  const members = [
    ...Array(currentCount).fill(ITEMS_BY_ID.get('Coat')),
    ...Array(archivedCount).fill(ITEMS_BY_ID.get('Archived')),
  ];

  expect(validateOutfitItems(members)).toBe(error);
});

test('the cost sums the worn members, and the unworn ones are counted', () => {
  expect(createOutfit('Coat', 'Tee', 'Shoes')).toMatchObject({
    costPerWear: 6500,
    unwornCount: 1,
    isLoggable: true,
  });
});

test('an archived member stays in the outfit, but is neither logged nor priced', () => {
  const outfit = createOutfit('Archived', 'Coat', 'Tee');

  expect(getNames(outfit.members)).toEqual(['Archived', 'Coat', 'Tee']);
  expect(getNames(outfit.currentMembers)).toEqual(['Coat', 'Tee']);
  expect(outfit.costPerWear).toBe(6500);
});

test.each(['Archived', 'Deleted'])(
  'an outfit of one current item and %s cannot be logged',
  itemId => {
    expect(createOutfit('Coat', itemId).isLoggable).toBe(false);
  },
);

test.each([
  [['Tee', 'Coat'], true],
  [['Coat'], false],
  [['Coat', 'Shoes'], false],
  [['Coat', 'Tee', 'Shoes'], false],
])(
  'whether %j matches an outfit of a coat, a tee and an archived item is %s',
  (itemIds, isMatch) => {
    expect(matchesOutfit(createOutfit('Coat', 'Tee', 'Archived'), itemIds)).toBe(isMatch);
  },
);
