import { nativeLocalize, nativeShare } from './support/nativeModules';
import { hybridObjects as mockHybridObjects } from './support/nativeSqlite';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: name => mockHybridObjects[name] },
}));

/** The module reads the locale at import, so it loads after the stubs are configured. */
function loadNativeServices() {
  nativeLocalize.getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  nativeLocalize.getCurrencies.mockReturnValue(['GBP']);
  return require('../../src/services/native').nativeServices;
}

test('forwards the URI and MIME type to the share sheet', async () => {
  nativeShare.open.mockResolvedValue({ success: true });
  await loadNativeServices().files.openShareSheet('file:///caches/items.csv', 'text/csv');
  const [{ url, urls, type }] = nativeShare.open.mock.calls[0];
  expect([url ?? urls[0], type]).toEqual(['file:///caches/items.csv', 'text/csv']);
});

test('logs a handled error to the console', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('disk I/O error');
  loadNativeServices().logError(error);
  expect(consoleError).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});
