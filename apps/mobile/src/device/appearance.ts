import { Appearance } from 'react-native';

export interface NativeAppearance {
  /** Sets the scheme of native views, such as pickers and the share sheet. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export const nativeAppearance: NativeAppearance = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
