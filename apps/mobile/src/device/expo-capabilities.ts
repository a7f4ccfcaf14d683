import { nativeAppLifecycle } from './app-lifecycle';
import { nativeAppearance } from './appearance';
import { expoBiometrics } from './biometrics';
import { systemClock } from './clock';
import { expoCrypto } from './crypto';
import type { DeviceCapabilities } from './device-capabilities';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLocalization } from './localization';
import { expoScreenPrivacy } from './screen-privacy';
import { nativeScreenReader } from './screen-reader';
import { expoSecureStore } from './secure-store';

export const expoCapabilities: DeviceCapabilities = {
  appearance: nativeAppearance,
  appLifecycle: nativeAppLifecycle,
  biometrics: expoBiometrics,
  clock: systemClock,
  crypto: expoCrypto,
  files: expoFiles,
  haptics: expoHaptics,
  localization: expoLocalization,
  screenPrivacy: expoScreenPrivacy,
  screenReader: nativeScreenReader,
  secureStore: expoSecureStore,
};
