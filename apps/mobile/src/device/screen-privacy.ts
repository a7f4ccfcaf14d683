import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenPrivacy {
  /** Hides the app's content from the app switcher while `isEnabled` is true. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync(),
};

/** The library has no app-switcher call on Android. FLAG_SECURE blanks the preview, and also blocks screenshots. */
const androidScreenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) =>
    isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync(),
};

export const expoScreenPrivacy = Platform.OS === 'ios' ? iosScreenPrivacy : androidScreenPrivacy;
