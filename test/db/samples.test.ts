import { createSample, SAMPLE_NAMES } from '../../dev/samples';
import { listItemSummaries } from '../../src/db/itemRepository';
import { listPresetSummaries } from '../../src/db/outfitRepository';
import { listDayWears } from '../../src/db/wearRepository';
import { parseBackup, serializeBackup } from '../../src/modules/backup/backupFile';
import { CATEGORIES } from '../../src/modules/items/item';
import { resolveOutfit } from '../../src/modules/outfits/outfit';
import { validateWearDate } from '../../src/modules/wears/wear';
import { getNames, indexById, TIMESTAMP, TODAY } from '../modules/support/records';
import { openPopulatedDatabase, verifyOpenedDatabases } from './support/testDatabase';

const SAMPLES = Object.fromEntries(SAMPLE_NAMES.map(name => [name, createSample(name, TODAY)]));

afterEach(verifyOpenedDatabases);

test.each(SAMPLE_NAMES)('the %s sample is a valid backup', name => {
  expect(parseBackup(serializeBackup({ ...SAMPLES[name], createdAt: TIMESTAMP })).error).toBeNull();
});

test.each(SAMPLE_NAMES)('every wear of the %s sample has a valid date', name => {
  const itemsById = indexById(SAMPLES[name].items);

  expect(
    SAMPLES[name].wears.filter(wear =>
      validateWearDate(wear.wornOn, [itemsById.get(wear.itemId)], TODAY),
    ),
  ).toEqual([]);
});

test.each([
  ['typical', 150, 3000],
  ['heavy', 1000, 30_000],
  ['stress', 3000, 100_000],
])('the %s sample has %i items and %i wears', (name, itemCount, wearCount) => {
  expect([SAMPLES[name].items.length, SAMPLES[name].wears.length]).toEqual([itemCount, wearCount]);
});

test.each(['typical', 'heavy', 'stress', 'extremes'])(
  'the %s sample has one 15-item outfit',
  name => {
    expect(SAMPLES[name].outfitPresetItems.filter(member => member.position === 14)).toHaveLength(
      1,
    );
  },
);

test('the seed determines the records', () => {
  expect(createSample('typical', TODAY, 7)).toEqual(createSample('typical', TODAY, 7));
  expect(createSample('typical', TODAY, 7).items).not.toEqual(
    createSample('typical', TODAY, 8).items,
  );
});

describe.each(['2026-01-10', '2026-07-20', '2028-02-29'])('the demo sample on %s', today => {
  let db;
  let items;

  beforeEach(async () => {
    ({ db } = await openPopulatedDatabase(createSample('demo', today)));
    items = await listItemSummaries(db);
  });

  test('has every category', () => {
    expect(new Set(items.map(item => item.category))).toEqual(new Set(CATEGORIES));
  });

  test('has a coat with 100 wears', () => {
    expect(items.find(item => item.name === 'Wool coat')).toMatchObject({
      priceMinor: 12_000,
      wearCount: 100,
    });
  });

  test('has three items worn today', async () => {
    const wornItems = (await listDayWears(db, today)).map(wear =>
      indexById(items).get(wear.itemId),
    );

    expect(getNames(wornItems)).toEqual(['Cotton tee', 'Straight jeans', 'Chelsea boots']);
  });

  test('has one outfit that needs items', async () => {
    const outfits = (await listPresetSummaries(db)).map(preset =>
      resolveOutfit(preset, indexById(items)),
    );

    expect(getNames(outfits.filter(outfit => !outfit.isLoggable))).toEqual(['Festival']);
  });
});
