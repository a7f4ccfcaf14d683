import * as ExpoSecureStore from 'expo-secure-store';
import { expoSecureStore } from './secure-store';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a value is stored for this device only', async () => {
  await expoSecureStore.set('pin', 'value');
  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('pin', 'value', {
    keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('a missing key resolves to null', async () => {
  ExpoSecureStore.getItemAsync.mockResolvedValue(null);
  expect(await expoSecureStore.get('pin')).toBeNull();
});

test('a keychain error is not mistaken for a missing key', async () => {
  ExpoSecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(expoSecureStore.get('pin')).rejects.toThrow('not allowed');
});
