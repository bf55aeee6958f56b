import { createSample } from '../../../dev/samples';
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
import { deleteAllData, restoreSnapshot } from '../../../src/db/snapshotRepository';
import { deleteWears, logWears } from '../../../src/db/wearRepository';
import { createItemFields, DEFAULT_SETTINGS, TODAY } from '../../modules/support/records';

// Both span several INSERT statements.
const IMPORTED_ITEMS = Array.from({ length: 1001 }, (_, index) =>
  createItemFields({ name: `Row ${index}` }),
);
const RESTORED_SNAPSHOT = createSample('demo', TODAY);

export function logItem({ db, context }, itemId, overrides = {}) {
  return logWears(db, context, {
    itemIds: [itemId],
    wornOn: TODAY,
    allowsRepeat: false,
    ...overrides,
  });
}

export function logOfficeOutfit({ db, context }, overrides = {}) {
  return logWears(db, context, {
    itemIds: ['tee', 'coat', 'boots'],
    wornOn: TODAY,
    preset: { id: 'office', name: 'Office' },
    allowsRepeat: false,
    ...overrides,
  });
}

/**
 * Every write of the repositories, applied to `createWardrobe()`. `lateChange` is a trigger event
 * that fires after the write has changed other rows, if it changes more than one.
 */
export const WRITES = [
  {
    name: 'adding an item',
    run: ({ db, context }) => insertItems(db, context, [createItemFields()]),
    lateChange: 'INSERT ON items',
  },
  {
    name: 'importing items',
    run: ({ db, context }) => insertItems(db, context, IMPORTED_ITEMS),
    lateChange: "INSERT ON items WHEN new.name = 'Row 1000'",
  },
  {
    name: 'editing an item',
    run: ({ db, context }) => updateItem(db, context, 'coat', createItemFields({ name: 'Parka' })),
    lateChange: 'UPDATE ON items',
  },
  {
    name: 'archiving an item',
    run: ({ db, context }) => setItemArchived(db, context, 'coat', true),
    lateChange: 'UPDATE ON items',
  },
  {
    name: 'deleting an item',
    run: ({ db }) => deleteItem(db, 'tee'),
    lateChange: 'DELETE ON outfitLogs',
  },
  {
    name: 'logging a wear',
    run: database => logItem(database, 'coat'),
    lateChange: 'INSERT ON wears',
  },
  {
    name: 'logging an outfit',
    run: database => logOfficeOutfit(database),
    lateChange: "INSERT ON wears WHEN new.itemId = 'boots'",
  },
  {
    name: 'deleting wears',
    run: ({ db }) => deleteWears(db, ['officeTeeWear', 'officeCoatWear', 'officeBootsWear']),
    lateChange: 'DELETE ON outfitLogs',
  },
  {
    name: 'adding a preset',
    run: ({ db, context }) =>
      insertPreset(db, context, { name: 'Walk', itemIds: ['coat', 'boots'] }),
    lateChange: "INSERT ON outfitPresetItems WHEN new.itemId = 'boots'",
  },
  {
    name: 'editing a preset',
    run: ({ db, context }) =>
      updatePreset(db, context, 'office', { name: 'Studio', itemIds: ['scarf', 'boots'] }),
    lateChange: "INSERT ON outfitPresetItems WHEN new.itemId = 'boots'",
  },
  {
    name: 'deleting a preset',
    run: ({ db }) => deletePreset(db, 'office'),
    lateChange: "DELETE ON outfitPresetItems WHEN old.itemId = 'tee'",
  },
  {
    name: 'deleting an outfit log',
    run: ({ db }) => deleteOutfitLog(db, 'officeLog'),
    lateChange: "DELETE ON wears WHEN old.itemId = 'boots'",
  },
  {
    name: 'changing a setting',
    run: ({ db }) => updateSettings(db, DEFAULT_SETTINGS, { currencyCode: 'JPY' }),
    lateChange: 'INSERT ON settings',
  },
  {
    name: 'restoring a backup',
    run: ({ db }) => restoreSnapshot(db, RESTORED_SNAPSHOT),
    lateChange: `INSERT ON wears WHEN new.wornOn = '${TODAY}'`,
  },
  {
    name: 'deleting all data',
    run: ({ db }) => deleteAllData(db),
    lateChange: 'DELETE ON items',
  },
];
