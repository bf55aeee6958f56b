import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../../modules/settings/settings';

export function setSystemAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
