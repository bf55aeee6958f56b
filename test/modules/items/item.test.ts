import { listCurrentItems, listItemsInScope, pickItems } from '../../../src/modules/items/item';
import { createItemSummary, getNames, indexById, TIMESTAMP } from '../support/records';

const ITEMS_BY_ID = indexById([
  createItemSummary({ name: 'Coat' }),
  createItemSummary({ name: 'Jeans', archivedAt: TIMESTAMP }),
]);

test('picked items follow the order of the ids, without deleted ones', () => {
  expect(getNames(pickItems(ITEMS_BY_ID, ['Jeans', 'Deleted', 'Coat']))).toEqual(['Jeans', 'Coat']);
});

test('current items exclude archived ones', () => {
  expect(getNames(listCurrentItems(ITEMS_BY_ID))).toEqual(['Coat']);
});

test.each([
  [false, ['Coat']],
  [true, ['Coat', 'Jeans']],
])('the scope with includesArchived %s holds %j', (includesArchived, names) => {
  expect(getNames(listItemsInScope(ITEMS_BY_ID, includesArchived))).toEqual(names);
});
