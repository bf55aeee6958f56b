import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';

export const haptics: Services['haptics'] = {
  playImpact: () => trigger('impactLight'),
};
