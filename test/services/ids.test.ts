import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { createId } from '../../src/services/native/ids';

test('creates distinct version 4 UUIDs with only the polyfill that Hermes has', () => {
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  };
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  require('react-native-get-random-values');

  const id = createId();
  expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(createId()).not.toBe(id);
});
