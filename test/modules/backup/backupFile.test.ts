import { parseBackup, serializeBackup } from '../../../src/modules/backup/backupFile';
import { countSnapshotRecords } from '../../../src/modules/backup/snapshot';
import { createWardrobe, TIMESTAMP } from '../support/records';

const BACKUP = { createdAt: TIMESTAMP, ...createWardrobe() };
const TEXT = serializeBackup(BACKUP);

/** Returns the error for the valid file with `value` assigned at `path`, such as `wears[0].id`. */
function getErrorWithValue(path, value) {
  const file = JSON.parse(TEXT);
  const keys = path.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], file)[lastKey] = value;
  return parseBackup(JSON.stringify(file)).error;
}

test('a serialized backup parses unchanged', () => {
  expect(parseBackup(TEXT)).toEqual({ backup: BACKUP, error: null });
});

test('a byte-order mark and a final line break are ignored', () => {
  expect(parseBackup(`\ufeff${TEXT}\r\n`).backup).toEqual(BACKUP);
});

test('the record counts include earlier wears and archived items', () => {
  expect(countSnapshotRecords(BACKUP)).toEqual({ itemCount: 5, wearCount: 16, outfitCount: 1 });
});

test('a file that ends anywhere after its format name is truncated', () => {
  const errorKinds = new Set();
  for (let length = TEXT.indexOf('"version"'); length < TEXT.length; length++) {
    errorKinds.add(parseBackup(TEXT.slice(0, length)).error?.kind);
  }

  expect([...errorKinds]).toEqual(['truncated']);
});

test.each([
  '',
  'null',
  '[]',
  'name,price\nCoat,120',
  '{"format":"other-app","version":1}',
  '{"format":"wearworth-backup"}',
])('%j is not a backup', text => {
  expect(parseBackup(text)).toEqual({ backup: null, error: { kind: 'notBackup' } });
});

test('a newer version is refused before its content is checked', () => {
  expect(parseBackup('{"format":"wearworth-backup","version":2}').error).toEqual({
    kind: 'newerVersion',
  });
});

test.each([
  ['createdAt', 'yesterday'],
  ['wears', undefined],
  ['settings.currencyCode', 'pounds'],
  ['settings.hapticsOn', 1],
  ['items[1].name', ''],
  ['items[1].name', 'x'.repeat(61)],
  ['items[1].priceMinor', -1],
  ['items[1].priceMinor', 12.5],
  ['items[1].priceMinor', 10_000_001],
  ['items[1].priceMinor', '2000'],
  ['items[1].category', 'hats'],
  ['items[1].brand', 'x'.repeat(41)],
  ['items[1].priorWearCount', 10_000],
  ['outfitPresets[0].name', 'x'.repeat(41)],
  ['outfitPresetItems[2].position', 15],
  ['wears[1].wornOn', '2026-02-29'],
  ['wears[1].itemId', null],
])('an invalid value at %s is located (case %#)', (path, value) => {
  expect(getErrorWithValue(path, value)).toEqual({ kind: 'invalidValue', path });
});

test.each([
  'outfitPresetItems[1].presetId',
  'outfitPresetItems[1].itemId',
  'outfitLogs[1].presetId',
  'wears[1].itemId',
  'wears[1].outfitLogId',
])('a broken reference at %s is located', path => {
  expect(getErrorWithValue(path, 'missing')).toEqual({ kind: 'brokenReference', path });
});

test.each([
  ['items[1]', 'id', 'coat'],
  ['outfitPresetItems[1]', 'itemId', 'tee'],
  ['outfitPresetItems[1]', 'position', 0],
  ['outfitLogs[1]', 'id', 'festivalLog'],
  ['wears[1]', 'id', 'coatWear'],
])('%s with the %s of an earlier record is a duplicate', (path, columnName, value) => {
  expect(getErrorWithValue(`${path}.${columnName}`, value)).toEqual({
    kind: 'duplicateRecord',
    path,
  });
});

test('a wear dated in the future is accepted, since travel can cause one', () => {
  expect(getErrorWithValue('wears[0].wornOn', '2999-01-01')).toBeNull();
});

test('an unknown property is dropped', () => {
  expect(parseBackup(serializeBackup({ ...BACKUP, comment: 'Mine' })).backup).toEqual(BACKUP);
});

test('a name with surrounding spaces, which the schema can store, is trimmed and not refused', () => {
  const { backup } = parseBackup(TEXT.replaceAll('"Office"', '" Office "'));

  expect(backup).toEqual(BACKUP);
});
