import { filesByPath, nativeDocumentPicker } from './support/nativeModules';
import { Platform } from 'react-native';
import { filePicker } from '../../src/services/native/filePicker';

const COPY_PATH = '/app caches/1/import';

function pickDocument(overrides = {}, fileType = 'csv') {
  nativeDocumentPicker.pick.mockResolvedValue([
    { uri: 'content://1', name: 'Wardrobe.csv', size: 12, type: 'text/csv', ...overrides },
  ]);
  return filePicker.pickFile(fileType);
}

function stubLocalCopy(bytes) {
  nativeDocumentPicker.keepLocalCopy.mockImplementation(async () => {
    filesByPath.set(COPY_PATH, Buffer.from(bytes));
    return [{ status: 'success', localUri: `file://${encodeURI(COPY_PATH)}` }];
  });
}

function stubCopyFailure(copyError) {
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
}

describe('pickFile', () => {
  test('offers the types that a CSV file can have', async () => {
    await pickDocument();
    expect(nativeDocumentPicker.pick.mock.calls[0][0].type).toEqual(
      Platform.select({
        ios: [
          'public.comma-separated-values-text',
          'public.tab-separated-values-text',
          'public.plain-text',
        ],
        android: [
          'text/csv',
          'text/comma-separated-values',
          'text/tab-separated-values',
          'application/vnd.ms-excel',
          'text/plain',
          'application/octet-stream',
        ],
      }),
    );
  });

  test('offers the types that a JSON file can have', async () => {
    await pickDocument({}, 'json');
    expect(nativeDocumentPicker.pick.mock.calls[0][0].type).toEqual(
      Platform.select({
        ios: ['public.json'],
        android: ['application/json', 'text/plain', 'application/octet-stream'],
      }),
    );
  });

  test('returns the name and size without copying the file', async () => {
    expect(await pickDocument()).toMatchObject({ name: 'Wardrobe.csv', byteCount: 12 });
    expect(nativeDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('accepts a provider that reports no name or size', async () => {
    const file = await pickDocument({ name: null, size: null });
    expect(file).toMatchObject({ name: 'file.csv', byteCount: null });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves with null on %s',
    async code => {
      nativeDocumentPicker.pick.mockRejectedValue({ code });
      expect(await filePicker.pickFile('csv')).toBeNull();
    },
  );

  test('rejects on any other error', async () => {
    nativeDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(filePicker.pickFile('csv')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('readText', () => {
  async function readDocument(overrides) {
    const file = await pickDocument(overrides);
    return file.readText();
  }

  test('decodes UTF-8 from a percent-encoded URI', async () => {
    stubLocalCopy('Café €');
    expect(await readDocument()).toBe('Café €');
  });

  test('replaces invalid bytes with U+FFFD', async () => {
    stubLocalCopy([0x43, 0x61, 0x66, 0xe9]);
    expect(await readDocument()).toBe('Caf\uFFFD');
  });

  test('deletes its copy afterwards', async () => {
    stubLocalCopy('name');
    await readDocument();
    expect(filesByPath.size).toBe(0);
  });

  test('copies the document into the cache only once', async () => {
    stubLocalCopy('name');
    const file = await pickDocument();
    await file.readText();
    await file.readText();
    expect(nativeDocumentPicker.keepLocalCopy.mock.calls).toEqual([
      [{ files: [{ uri: 'content://1', fileName: 'import' }], destination: 'cachesDirectory' }],
    ]);
  });

  test('rejects when the copy fails', async () => {
    stubCopyFailure('No space left on device');
    await expect(readDocument()).rejects.toThrow('No space left on device');
  });

  test('returns an empty string for an empty file, which Android fails to copy', async () => {
    stubCopyFailure('No data was copied to the destination file');
    expect(await readDocument({ size: 0 })).toBe('');
  });
});
