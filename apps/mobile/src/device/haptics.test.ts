import * as ExpoHaptics from 'expo-haptics';
import { expoHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('an error plays the error notification', () => {
  expoHaptics.playError();
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('a step plays the selection feedback', () => {
  expoHaptics.playStep();
  expect(ExpoHaptics.selectionAsync).toHaveBeenCalled();
});
