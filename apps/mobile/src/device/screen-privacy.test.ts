import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { expoScreenPrivacy } from './screen-privacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

// The app-switcher functions throw UnavailabilityError on Android.
const EXPECTED_CALLS = Platform.select({
  ios: { enable: 'enableAppSwitcherProtectionAsync', disable: 'disableAppSwitcherProtectionAsync' },
  android: { enable: 'preventScreenCaptureAsync', disable: 'allowScreenCaptureAsync' },
});

const listCalledFunctions = () =>
  Object.entries(ScreenCapture).flatMap(([name, { mock }]) => (mock?.calls.length ? [name] : []));

beforeEach(() => jest.clearAllMocks());

test('enabling calls only the platform’s protection', async () => {
  await expoScreenPrivacy.setEnabled(true);
  expect(listCalledFunctions()).toEqual([EXPECTED_CALLS.enable]);
});

test('disabling removes only the platform’s protection', async () => {
  await expoScreenPrivacy.setEnabled(false);
  expect(listCalledFunctions()).toEqual([EXPECTED_CALLS.disable]);
});
