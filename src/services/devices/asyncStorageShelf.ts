import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Shelf } from './SavedDevices';

export const asyncStorageShelf = (key: string): Shelf => ({
  read: () => AsyncStorage.getItem(key),
  write: (json) => AsyncStorage.setItem(key, json),
});
