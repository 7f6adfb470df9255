import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { deviceTokenStore } from '@/lib/device-token-store';
import type { Services } from '@/lib/services';
import { createStorageTokenStore, type KeyValueStorage } from '@/lib/storage';

const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

/** Each browser tab gets its own storage, so that three tabs can play three roles. */
export const devStorage: Pick<Services, 'storage' | 'tokenStore'> =
  Platform.OS === 'web'
    ? { storage: tabStorage, tokenStore: createStorageTokenStore(tabStorage) }
    : { storage: AsyncStorage, tokenStore: deviceTokenStore };
