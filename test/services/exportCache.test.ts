import { filesByPath } from './support/nativeModules';
import { clearExports, writeExport } from '../../src/services/native/exportCache';

const CSV_FILE = { name: 'items.csv', mimeType: 'text/csv', content: 'Café €', encoding: 'utf8' };

function readExport(uri) {
  return filesByPath.get(uri.replace('file://', ''));
}

test('returns a file URI in the cache directory that ends with the file name', async () => {
  expect(await writeExport(CSV_FILE)).toMatch(/^file:\/\/\/caches\/exports\/[\w-]+\/items\.csv$/);
});

test('writes text as UTF-8', async () => {
  expect(readExport(await writeExport(CSV_FILE)).toString('utf8')).toBe('Café €');
});

test('decodes base64 content', async () => {
  const pngFile = { name: 'card.png', mimeType: 'image/png', content: 'iVBORw==' };
  const uri = await writeExport({ ...pngFile, encoding: 'base64' });
  expect([...readExport(uri)]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('keeps an earlier export of the same name', async () => {
  const firstUri = await writeExport(CSV_FILE);
  await writeExport({ ...CSV_FILE, content: 'second' });
  expect(readExport(firstUri).toString('utf8')).toBe('Café €');
});

test('clearExports deletes the exports and nothing else', async () => {
  filesByPath.set('/caches/other', Buffer.from(''));
  await writeExport(CSV_FILE);
  await clearExports();
  expect([...filesByPath.keys()]).toEqual(['/caches/other']);
});

test('clearExports resolves when nothing was exported', async () => {
  await expect(clearExports()).resolves.toBeUndefined();
});
