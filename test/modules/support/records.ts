import { createDefaultSettings } from '../../../src/modules/settings/settings';

export const TODAY = '2026-03-15';
export const TIMESTAMP = '2026-01-01T09:00:00.000Z';
export const DEFAULT_SETTINGS = createDefaultSettings('GBP');

export function createItemFields(overrides = {}) {
  return {
    name: 'Wool coat',
    priceMinor: 12_000,
    category: 'other',
    colour: null,
    brand: null,
    notes: null,
    purchaseDate: null,
    priorWearCount: 0,
    ...overrides,
  };
}

/** The id defaults to the name. */
export function createItem(overrides = {}) {
  const fields = createItemFields(overrides);
  return {
    id: fields.name,
    archivedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createItemSummary(overrides = {}) {
  return createItem({ wearCount: 0, firstWornOn: null, lastWornOn: null, ...overrides });
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

export function getNames(records) {
  return records.map(record => record.name);
}

function createWear(id, itemId, wornOn, outfitLogId = null) {
  return { id, itemId, wornOn, outfitLogId, createdAt: TIMESTAMP };
}

function createOutfitLog(id, presetId, presetName, wornOn) {
  return { id, presetId, presetName, wornOn, createdAt: TIMESTAMP };
}

/** A small snapshot with every kind of record and relation. */
export function createWardrobe() {
  return {
    settings: {
      currencyCode: 'EUR',
      hapticsOn: false,
      onboardingDone: true,
      appearance: 'dark',
      swipeHintDismissed: true,
      lastBackupAt: TIMESTAMP,
    },
    items: [
      createItem({
        id: 'coat',
        category: 'outerwear',
        colour: 'camel',
        brand: 'Atelier Vérane',
        notes: 'The "good" one 🧥\nDry clean only',
        purchaseDate: '2024-02-29',
      }),
      createItem({ id: 'tee', name: 'Cotton tee', priceMinor: 2000, priorWearCount: 10 }),
      createItem({ id: 'boots', name: 'Chelsea boots', priceMinor: 14_000 }),
      createItem({ id: 'scarf', name: 'وشاح', priceMinor: 0 }),
      createItem({ id: 'jeans', name: 'Old jeans', priceMinor: 6000, archivedAt: TIMESTAMP }),
    ],
    outfitPresets: [{ id: 'office', name: 'Office', createdAt: TIMESTAMP, updatedAt: TIMESTAMP }],
    outfitPresetItems: [
      { presetId: 'office', itemId: 'tee', position: 0 },
      { presetId: 'office', itemId: 'coat', position: 1 },
      { presetId: 'office', itemId: 'boots', position: 2 },
    ],
    outfitLogs: [
      createOutfitLog('festivalLog', null, 'Festival', '2026-02-01'),
      createOutfitLog('officeLog', 'office', 'Office', '2026-03-01'),
    ],
    wears: [
      createWear('coatWear', 'coat', '2026-01-31'),
      createWear('jeansWear', 'jeans', '2026-02-28'),
      createWear('festivalTeeWear', 'tee', '2026-02-01', 'festivalLog'),
      createWear('officeTeeWear', 'tee', '2026-03-01', 'officeLog'),
      createWear('officeCoatWear', 'coat', '2026-03-01', 'officeLog'),
      createWear('officeBootsWear', 'boots', '2026-03-01', 'officeLog'),
    ],
  };
}
