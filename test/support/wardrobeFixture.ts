import { addDays } from '../../src/modules/dates/day';
import { createDefaultSettings } from '../../src/modules/settings/settings';

export const TODAY = '2027-01-17';
export const YESTERDAY = '2027-01-16';
export const TOMORROW = '2027-01-18';
const CREATED_AT = '2026-01-17T12:00:00.000Z';

/** Returns `dayCount` consecutive days that end yesterday. */
export function listPastDays(dayCount) {
  return Array.from({ length: dayCount }, (_day, index) => addDays(TODAY, index - dayCount));
}

export const COAT = {
  name: 'Wool coat',
  priceMinor: 12000,
  category: 'outerwear',
  wornOn: listPastDays(2),
};
export const TEE = { name: 'Tee', priceMinor: 2000, category: 'tops', wornOn: listPastDays(4) };
export const SHOES = { name: 'Shoes', priceMinor: 8000, category: 'shoes' };
export const ARCHIVED_HAT = {
  name: 'Hat',
  priceMinor: 3000,
  category: 'accessories',
  wornOn: listPastDays(3),
  archivedAt: '2027-01-16T12:00:00.000Z',
};
export const OFFICE = { name: 'Office', itemNames: ['Wool coat', 'Tee'] };

/**
 * Builds stored records. An item has any of the item fields and `wornOn`, a list of days; its id
 * defaults to its name. An outfit has `name`, `itemNames` and `loggedOn`, a list of days that each
 * add a log and one wear per member.
 */
export function createSnapshot({ items = [], outfits = [], settings = {} }) {
  const timestamps = { createdAt: CREATED_AT, updatedAt: CREATED_AT };
  const itemDefaults = {
    priceMinor: 1000,
    category: 'other',
    colour: null,
    brand: null,
    notes: null,
    purchaseDate: null,
    priorWearCount: 0,
    archivedAt: null,
    ...timestamps,
  };
  const outfitLogs = outfits.flatMap(({ name, loggedOn = [] }) =>
    loggedOn.map((wornOn, index) => ({
      id: `${name}-log-${index}`,
      presetId: name,
      presetName: name,
      wornOn,
      createdAt: CREATED_AT,
    })),
  );
  const outfitWears = outfitLogs.flatMap(({ id, presetId, wornOn }) =>
    outfits
      .find(({ name }) => name === presetId)
      .itemNames.map(itemId => ({
        id: `${id}-${itemId}`,
        itemId,
        wornOn,
        outfitLogId: id,
        createdAt: CREATED_AT,
      })),
  );
  return {
    settings: { ...createDefaultSettings('GBP'), onboardingDone: true, ...settings },
    items: items.map(({ wornOn: _wornOn, ...item }) => ({
      id: item.name,
      ...itemDefaults,
      ...item,
    })),
    wears: items
      .flatMap(({ name, id = name, wornOn = [] }) =>
        wornOn.map((day, index) => ({
          id: `${id}-${index}`,
          itemId: id,
          wornOn: day,
          outfitLogId: null,
          createdAt: CREATED_AT,
        })),
      )
      .concat(outfitWears),
    outfitPresets: outfits.map(({ name }) => ({ id: name, name, ...timestamps })),
    outfitPresetItems: outfits.flatMap(({ name, itemNames }) =>
      itemNames.map((itemId, position) => ({ presetId: name, itemId, position })),
    ),
    outfitLogs,
  };
}
