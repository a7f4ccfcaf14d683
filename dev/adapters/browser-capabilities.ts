import { expoCapabilities } from '@catkin/mobile/src/device/expo-capabilities';
import type { AppDependencies } from '@catkin/mobile/src/services/dependencies';
import { browserFiles } from './browser-files';
import { BrowserTimePicker } from './BrowserTimePicker';

/** Replaces the capabilities that a browser lacks. `namespace` separates one scenario's PIN from another's. */
export function createBrowserCapabilities(namespace: string): Omit<AppDependencies, 'repository'> {
  return {
    ...expoCapabilities,
    appearance: { setColorScheme: () => {} },
    biometrics: {
      getEnrolledType: async () => 'fingerprint',
      authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
    },
    files: browserFiles,
    haptics: { playStep: () => {}, playError: () => {} },
    screenPrivacy: { setEnabled: async () => {} },
    screenReader: { isEnabled: async () => false, focusElement: () => {} },
    secureStore: {
      get: async (key) => localStorage.getItem(`${namespace}/${key}`),
      set: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
      delete: async (key) => localStorage.removeItem(`${namespace}/${key}`),
    },
    TimePicker: BrowserTimePicker,
  };
}
