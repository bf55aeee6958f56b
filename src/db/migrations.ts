/**
 * Entry N upgrades schema version N to N + 1. A released entry is never edited, so limits are
 * literals here. Each string is one statement, because the native driver drops any others.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE items (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 60),
      priceMinor INTEGER NOT NULL CHECK (priceMinor BETWEEN 0 AND 10000000),
      category TEXT NOT NULL CHECK (category IN (
        'tops', 'bottoms', 'dresses', 'outerwear', 'shoes', 'bags', 'accessories', 'activewear',
        'other'
      )),
      colour TEXT,
      brand TEXT CHECK (length(brand) <= 40),
      notes TEXT CHECK (length(notes) <= 500),
      purchaseDate TEXT CHECK (purchaseDate IS date(purchaseDate)),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE outfitPresets (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 40),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE outfitPresetItems (
      presetId TEXT NOT NULL REFERENCES outfitPresets (id) ON DELETE CASCADE,
      itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 14),
      PRIMARY KEY (presetId, itemId)
    ) STRICT`,
    `CREATE TABLE outfitLogs (
      id TEXT PRIMARY KEY NOT NULL,
      presetId TEXT REFERENCES outfitPresets (id) ON DELETE SET NULL,
      presetName TEXT NOT NULL,
      wornOn TEXT NOT NULL CHECK (wornOn IS date(wornOn)),
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE wears (
      id TEXT PRIMARY KEY NOT NULL,
      itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      wornOn TEXT NOT NULL CHECK (wornOn IS date(wornOn)),
      outfitLogId TEXT REFERENCES outfitLogs (id) ON DELETE CASCADE,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      currencyCode TEXT NOT NULL CHECK (currencyCode GLOB '[A-Z][A-Z][A-Z]'),
      hapticsOn INTEGER NOT NULL CHECK (hapticsOn IN (0, 1)),
      onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1))
    ) STRICT`,
    'CREATE INDEX outfitPresetItemsByItem ON outfitPresetItems (itemId)',
    'CREATE INDEX outfitLogsByPreset ON outfitLogs (presetId, wornOn)',
    'CREATE INDEX wearsByItem ON wears (itemId, wornOn)',
    'CREATE INDEX wearsByDay ON wears (wornOn, itemId)',
    'CREATE INDEX wearsByOutfitLog ON wears (outfitLogId)',
    `CREATE TRIGGER deleteEmptyOutfitLog AFTER DELETE ON wears
      WHEN old.outfitLogId IS NOT NULL
        AND NOT EXISTS (SELECT 1 FROM wears WHERE outfitLogId = old.outfitLogId)
      BEGIN DELETE FROM outfitLogs WHERE id = old.outfitLogId; END`,
  ],
  [
    `ALTER TABLE settings ADD COLUMN appearance TEXT NOT NULL DEFAULT 'system'
      CHECK (appearance IN ('system', 'light', 'dark'))`,
    `ALTER TABLE settings ADD COLUMN swipeHintDismissed INTEGER NOT NULL DEFAULT 0
      CHECK (swipeHintDismissed IN (0, 1))`,
    'ALTER TABLE settings ADD COLUMN lastBackupAt TEXT',
  ],
  [
    `ALTER TABLE items ADD COLUMN priorWearCount INTEGER NOT NULL DEFAULT 0
      CHECK (priorWearCount BETWEEN 0 AND 9999)`,
    'ALTER TABLE items ADD COLUMN archivedAt TEXT',
  ],
];
