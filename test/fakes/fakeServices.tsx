import { Platform, View } from 'react-native';
import { toDay } from '../../src/modules/dates/day';

export const BRITISH_LOCALE = { languageTag: 'en-GB', countryCode: 'GB', currencyCode: 'GBP' };

function createFakeFiles() {
  const files = {
    /** The export cache, by URI. */
    cachedFiles: new Map(),
    sharedFiles: [],
    writeExport: jest.fn(async file => {
      const uri = `file:///cache/${file.name}`;
      files.cachedFiles.set(uri, file);
      return uri;
    }),
    openShareSheet: jest.fn(async uri => {
      files.sharedFiles.push(files.cachedFiles.get(uri));
    }),
    clearExports: async () => files.cachedFiles.clear(),
  };
  return files;
}

/** As on a phone: a system dialog on Android, and an inline control on iOS. */
function createFakeDatePicker() {
  if (Platform.OS === 'android') {
    return { kind: 'dialog', pickDay: jest.fn(async () => null) };
  }
  return { kind: 'inline', Control: props => <View testID="date-control" {...props} /> };
}

/** Returns what the file picker resolves with for a file that holds `text`. */
export function createPickedFile(name, text, byteCount = Buffer.byteLength(text)) {
  return { name, byteCount, readText: jest.fn(async () => text) };
}

/** The clock is Jest's fake `Date`. Each `jest.fn` can be given another outcome by a test. */
export function createFakeServices(database, locale = BRITISH_LOCALE) {
  return {
    database,
    locale,
    clock: { getTimestamp: () => new Date().toISOString(), getToday: () => toDay(new Date()) },
    createId,
    haptics: { playImpact: jest.fn() },
    files: createFakeFiles(),
    filePicker: { pickFile: jest.fn(async () => null) },
    viewCapture: { capturePng: jest.fn(async () => 'base64-png') },
    datePicker: createFakeDatePicker(),
    setSystemAppearance: jest.fn(),
    logError: jest.fn(),
  };
}

// Shared by all instances, so that a relaunched app does not repeat an id.
let lastId = 0;

function createId() {
  lastId += 1;
  return `id-${lastId}`;
}
