import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorageTokenStore } from './storage';

// Browsers have no keychain. AsyncStorage is the origin's localStorage there.
export const deviceTokenStore = createStorageTokenStore(AsyncStorage);
