import { nativeViewShot } from './support/nativeModules';
import { PixelRatio, Platform } from 'react-native';
import { viewCapture } from '../../src/services/native/viewCapture';

const VIEW_TAG = 7;
const PIXEL_SIZE = { width: 1080, height: 1350 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves with a base64 PNG', async () => {
  nativeViewShot.captureRef.mockResolvedValue('iVBORw==');
  expect(await viewCapture.capturePng(VIEW_TAG, PIXEL_SIZE)).toBe('iVBORw==');
  expect(nativeViewShot.captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});

test('requests the pixel size in the native unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  nativeViewShot.captureRef.mockResolvedValue('');
  await viewCapture.capturePng(VIEW_TAG, PIXEL_SIZE);
  expect(nativeViewShot.captureRef.mock.calls[0][1]).toMatchObject(
    Platform.select({ ios: { width: 360, height: 450 }, android: PIXEL_SIZE }),
  );
});

test('rejects when the native module fails', async () => {
  nativeViewShot.captureRef.mockRejectedValue(new Error('view is invalid'));
  await expect(viewCapture.capturePng(VIEW_TAG, PIXEL_SIZE)).rejects.toThrow('view is invalid');
});

test('rejects when the native module does not answer within 10 seconds', async () => {
  nativeViewShot.captureRef.mockReturnValue(new Promise(() => {}));
  const capture = viewCapture.capturePng(VIEW_TAG, PIXEL_SIZE);
  jest.advanceTimersByTime(10_000);
  await expect(capture).rejects.toThrow('timed out');
});
