import fc from 'fast-check';
import {
  deleteItem,
  insertItems,
  setItemArchived,
  updateItem,
} from '../../../src/db/itemRepository';
import {
  deleteOutfitLog,
  deletePreset,
  insertPreset,
  updatePreset,
} from '../../../src/db/outfitRepository';
import { updateSettings } from '../../../src/db/settingsRepository';
import { deleteAllData, readSnapshot, restoreSnapshot } from '../../../src/db/snapshotRepository';
import { deleteWears, logWears } from '../../../src/db/wearRepository';
import { CATEGORIES } from '../../../src/modules/items/item';
import { DEFAULT_SETTINGS } from '../../modules/support/records';
import { WardrobeModel } from './wardrobeModel';

const optionalText = fc.option(
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 20 }),
);

// Small sets of names, prices and days make ties and same-day repeats frequent.
const itemFields = fc.record(
  {
    name: fc.constantFrom('Anorak', 'boots', 'Cape', 'Écharpe', 'fleece', 'Gilet'),
    priceMinor: fc.oneof(fc.constantFrom(0, 1, 1000, 2000, 10_000_000), fc.nat(20_000)),
    category: fc.constantFrom(...CATEGORIES),
    colour: optionalText,
    brand: optionalText,
    notes: optionalText,
    purchaseDate: fc.constantFrom(null, '2024-02-29'),
    priorWearCount: fc.constantFrom(0, 0, 0, 1, 2, 9999),
  },
  { noNullPrototype: true },
);

function pickElement(elements, index) {
  return elements[index % elements.length];
}

function pickItemIds(model, indexes) {
  return [...new Set(indexes.map(index => pickElement(model.items, index).id))];
}

async function logItems(state, request) {
  const { db, context, model } = state;
  const { itemIds, wornOn, preset, allowsRepeat } = request;
  const isRepeat = model.wears.some(
    wear => wear.wornOn === wornOn && itemIds.includes(wear.itemId),
  );
  const result = await logWears(db, context, request);
  expect(result.status).toBe(isRepeat && !allowsRepeat ? 'alreadyWorn' : 'logged');
  if (result.status === 'logged') {
    const log = preset && { presetId: preset.id };
    model.wears.push(
      ...itemIds.map((itemId, index) => ({ id: result.wearIds[index], itemId, wornOn, log })),
    );
    state.undoWearIds = result.wearIds;
  }
}

/**
 * Each action changes both the database and the model. `weight` is its relative frequency, and
 * `requires` names the model's list that must not be empty.
 */
const ACTIONS = {
  addItems: {
    weight: 6,
    async run({ db, context, model }, { newItems }) {
      const ids = await insertItems(db, context, newItems);
      model.itemBatches.push(ids);
      model.items.push(
        ...newItems.map((fields, index) => ({ ...fields, id: ids[index], isArchived: false })),
      );
    },
  },
  editItem: {
    weight: 2,
    requires: 'items',
    async run({ db, context, model }, { indexes: [index], newItems: [fields] }) {
      const item = Object.assign(pickElement(model.items, index), fields);
      await updateItem(db, context, item.id, fields);
    },
  },
  archiveItem: {
    weight: 2,
    requires: 'items',
    async run({ db, context, model }, { indexes: [index], flag }) {
      const item = Object.assign(pickElement(model.items, index), { isArchived: flag });
      await setItemArchived(db, context, item.id, flag);
    },
  },
  deleteItem: {
    weight: 3,
    requires: 'items',
    async run({ db, model }, { indexes: [index] }) {
      const { id } = pickElement(model.items, index);
      model.deleteItem(id);
      await deleteItem(db, id);
    },
  },
  logItems: {
    weight: 10,
    requires: 'items',
    run: (state, { indexes, wornOn, flag }) =>
      logItems(state, { itemIds: pickItemIds(state.model, indexes), wornOn, allowsRepeat: flag }),
  },
  logOutfit: {
    weight: 10,
    requires: 'presets',
    async run(state, { indexes: [index], wornOn, flag }) {
      const preset = pickElement(state.model.presets, index);
      if (preset.itemIds.length > 0) {
        await logItems(state, { itemIds: preset.itemIds, wornOn, preset, allowsRepeat: flag });
      }
    },
  },
  undo: {
    weight: 3,
    async run({ db, model, undoWearIds }) {
      model.deleteWears(wear => undoWearIds.includes(wear.id));
      await deleteWears(db, undoWearIds);
    },
  },
  deleteWear: {
    weight: 4,
    requires: 'wears',
    async run({ db, model }, { indexes: [index] }) {
      const { id } = pickElement(model.wears, index);
      model.deleteWears(wear => wear.id === id);
      await deleteWears(db, [id]);
    },
  },
  deleteOutfitLog: {
    weight: 3,
    requires: 'wears',
    async run({ db, model }, { indexes: [index] }) {
      const { id, log } = pickElement(model.wears, index);
      if (log) {
        const [{ outfitLogId }] = await db.execute('SELECT outfitLogId FROM wears WHERE id = ?', [
          id,
        ]);
        model.deleteWears(wear => wear.log === log);
        await deleteOutfitLog(db, outfitLogId);
      }
    },
  },
  addPreset: {
    weight: 4,
    requires: 'items',
    async run({ db, context, model }, { indexes, newItems: [{ name }] }) {
      const fields = { name, itemIds: pickItemIds(model, indexes) };
      model.presets.push({ ...fields, id: await insertPreset(db, context, fields) });
    },
  },
  editPreset: {
    weight: 2,
    requires: 'presets',
    async run({ db, context, model }, { indexes, newItems: [{ name }] }) {
      const fields = { name, itemIds: model.items.length > 0 ? pickItemIds(model, indexes) : [] };
      const preset = Object.assign(pickElement(model.presets, indexes[0]), fields);
      await updatePreset(db, context, preset.id, fields);
    },
  },
  deletePreset: {
    weight: 2,
    requires: 'presets',
    async run({ db, model }, { indexes: [index] }) {
      const [preset] = model.presets.splice(index % model.presets.length, 1);
      await deletePreset(db, preset.id);
    },
  },
  changeSettings: {
    weight: 1,
    run: ({ db }, { flag }) => updateSettings(db, DEFAULT_SETTINGS, { hapticsOn: flag }),
  },
  restoreOwnSnapshot: {
    weight: 1,
    run: async ({ db }) => restoreSnapshot(db, await readSnapshot(db, DEFAULT_SETTINGS)),
  },
  deleteAll: {
    weight: 1,
    async run({ db, model }) {
      Object.assign(model, new WardrobeModel());
      await deleteAllData(db);
    },
  },
};

export const actionSequence = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    indexes: fc.array(fc.nat(100), { minLength: 1, maxLength: 5 }),
    newItems: fc.array(itemFields, { minLength: 1, maxLength: 3 }),
    wornOn: fc.constantFrom('2024-02-29', '2025-12-31', '2026-01-01', '2026-03-15'),
    flag: fc.boolean(),
  }),
  { maxLength: 80, size: 'max' },
);

/** Applies `actions` to the database and to a new model, and calls `onStep(model)` after each. */
export async function applyActions({ db, context }, actions, onStep?) {
  const state = { db, context, model: new WardrobeModel(), undoWearIds: [] };
  for (const action of actions) {
    const { requires, run } = ACTIONS[action.name];
    if (requires === undefined || state.model[requires].length > 0) {
      await run(state, action);
      await onStep?.(state.model);
    }
  }
}
