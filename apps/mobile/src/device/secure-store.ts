import * as ExpoSecureStore from 'expo-secure-store';

export interface SecureStore {
  /** Rejects when the store is unreadable. Resolves to `null` for a missing `key`, and on Android for a lost Keystore key. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStore: SecureStore = {
  get: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  delete: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
