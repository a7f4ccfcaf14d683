import type { AppLifecycle } from './app-lifecycle';
import type { NativeAppearance } from './appearance';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Localization } from './localization';
import type { ScreenPrivacy } from './screen-privacy';
import type { ScreenReader } from './screen-reader';
import type { SecureStore } from './secure-store';

export interface DeviceCapabilities {
  appearance: NativeAppearance;
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clock: Clock;
  crypto: Crypto;
  files: Files;
  haptics: Haptics;
  localization: Localization;
  screenPrivacy: ScreenPrivacy;
  screenReader: ScreenReader;
  secureStore: SecureStore;
}
