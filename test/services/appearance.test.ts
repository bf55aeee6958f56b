import { Appearance } from 'react-native';
import { setSystemAppearance } from '../../src/services/native/appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('sets the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  setSystemAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
