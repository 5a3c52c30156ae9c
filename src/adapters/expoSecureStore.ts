import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { SecureStore } from '../services/device';

export const expoSecureStore: SecureStore = {
  getValue: async (key) => (await getItemAsync(key)) ?? undefined,
  // With the default accessibility, an iOS backup carries the value to another phone.
  setValue: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteValue: (key) => deleteItemAsync(key),
};
