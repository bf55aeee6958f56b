import { groupWearsByOutfit, validateWearDate } from '../../../src/modules/wears/wear';
import { TODAY } from '../support/records';

const ITEMS = [
  { name: 'Tee', purchaseDate: null },
  { name: 'Coat', purchaseDate: '2024-02-29' },
];

test.each([
  [TODAY, null],
  ['2024-02-29', null],
  ['2026-03-16', { kind: 'future' }],
  ['2024-02-28', { kind: 'beforePurchase', itemName: 'Coat', purchaseDate: '2024-02-29' }],
])('a wear on %s gives the error %j', (wornOn, error) => {
  expect(validateWearDate(wornOn, ITEMS, TODAY)).toEqual(error);
});

test('an item without a purchase date can be worn on any past day', () => {
  expect(validateWearDate('1999-01-01', ITEMS.slice(0, 1), TODAY)).toBeNull();
});

test('wears are grouped by outfit log, with the loose wears last', () => {
  const wears = [null, 'morning', 'evening', 'morning', null].map((outfitLogId, index) => ({
    id: index,
    outfitLogId,
    outfitName: outfitLogId && 'Office',
  }));

  expect(groupWearsByOutfit(wears)).toMatchObject([
    { outfitLogId: 'morning', outfitName: 'Office', wears: [{ id: 1 }, { id: 3 }] },
    { outfitLogId: 'evening', outfitName: 'Office', wears: [{ id: 2 }] },
    { outfitLogId: null, outfitName: null, wears: [{ id: 0 }, { id: 4 }] },
  ]);
});
