import * as ScreenCapture from 'expo-screen-capture';

export interface ScreenPrivacy {
  /** Hides the app's content from the app switcher while `isEnabled` is true. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export const expoScreenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) =>
    isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync(),
};
