import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from './SavedDevices';

export const asyncDeviceStorage = (key: string): DeviceStorage => ({
  read: () => AsyncStorage.getItem(key),
  write: (json) => AsyncStorage.setItem(key, json),
});
