import { Appearance } from 'react-native';
import { nativeAppearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the scheme %s is passed to React Native as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  nativeAppearance.setColorScheme(scheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
