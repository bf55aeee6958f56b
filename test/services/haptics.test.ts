import { nativeHaptics } from './support/nativeModules';
import { haptics } from '../../src/services/native/haptics';

test('plays a light impact that respects the system settings', () => {
  haptics.playImpact();
  expect(nativeHaptics.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
