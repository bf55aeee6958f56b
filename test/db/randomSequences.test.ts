import fc from 'fast-check';
import { listItemSummaries } from '../../src/db/itemRepository';
import { listPresetSummaries } from '../../src/db/outfitRepository';
import { countMonthWears } from '../../src/db/wearRepository';
import { getCostPerWear } from '../../src/modules/items/costPerWear';
import { isArchived } from '../../src/modules/items/item';
import { SORT_ORDERS, sortItems } from '../../src/modules/items/itemList';
import { getTotals } from '../../src/modules/stats/stats';
import { getNames } from '../modules/support/records';
import { actionSequence, applyActions } from './support/actions';
import { listIds, openDatabase, verifyOpenedDatabases } from './support/testDatabase';

afterEach(verifyOpenedDatabases);

/** A failure prints `seed` and the sequence. Shrinking it takes minutes, so that is switched off. */
function checkSequences(seed, compareWithModel) {
  const property = fc.asyncProperty(actionSequence, async actions => {
    const database = await openDatabase();
    await applyActions(database, actions, model => compareWithModel(database.db, model));
  });
  return fc.assert(property, { seed, numRuns: 25, endOnFailure: true });
}

test('the stored wears and logs are exactly those of the model', () =>
  checkSequences(1, async (db, model) => {
    expect(await listIds(db, 'wears')).toEqual(model.wears.map(wear => wear.id));
    expect(await listIds(db, 'outfitLogs')).toHaveLength(model.listLogs().length);
  }));

test('the fields, wear count and cost per wear of each item agree with the model', () =>
  checkSequences(2, async (db, model) => {
    const figures = (await listItemSummaries(db)).map(item => ({
      ...item,
      isArchived: isArchived(item),
      costPerWear: getCostPerWear(item),
    }));
    expect(figures).toMatchObject(model.listItemFigures());
  }));

test('the members and log count of each preset agree with the model', () =>
  checkSequences(3, async (db, model) => {
    expect(await listPresetSummaries(db)).toMatchObject(model.listPresetFigures());
  }));

test('the five sort orders agree with the model', () =>
  checkSequences(4, async (db, model) => {
    const items = await listItemSummaries(db);
    for (const order of SORT_ORDERS) {
      expect([order, getNames(sortItems(items, order))]).toEqual([
        order,
        model.listSortedNames(order),
      ]);
    }
  }));

test('the totals agree with the model', () =>
  checkSequences(7, async (db, model) => {
    expect(getTotals(await listItemSummaries(db))).toMatchObject(model.getTotals());
  }));

test('the monthly wear count agrees with the model', () =>
  checkSequences(5, async (db, model) => {
    const wears = model.wears.filter(wear => wear.wornOn.startsWith('2026-01'));
    const currentWears = wears.filter(wear =>
      model.items.some(item => item.id === wear.itemId && !item.isArchived),
    );
    expect(await countMonthWears(db, '2026-01', true)).toBe(wears.length);
    expect(await countMonthWears(db, '2026-01', false)).toBe(currentWears.length);
  }));
