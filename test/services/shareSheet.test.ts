import { nativeShare } from './support/nativeModules';
import { Platform } from 'react-native';
import { openShareSheet } from '../../src/services/native/shareSheet';

const URI = 'file:///caches/exports/1/card.png';

test('shares only the file and its MIME type', async () => {
  nativeShare.open.mockResolvedValue({ success: true });
  await openShareSheet(URI, 'image/png');
  expect(nativeShare.open).toHaveBeenCalledWith({
    ...Platform.select({ ios: { urls: [URI] }, android: { url: URI } }),
    type: 'image/png',
    failOnCancel: false,
  });
});

test('resolves when the user cancels', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(openShareSheet(URI, 'image/png')).resolves.toBeUndefined();
});

test('rejects when the native module fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));
  await expect(openShareSheet(URI, 'image/png')).rejects.toThrow('not_available');
});
