import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { Permissions, Purpose } from './port';

const ANDROID_12 = 31;

/** iOS has nothing to request: it prompts when the Bluetooth manager is made, and answers through the radio state. */
function needed(purpose: Purpose): Permission[] {
  if (Platform.OS !== 'android') return [];
  // Every scan result reads the device's name, which takes the connect permission, so the two go together.
  if (Platform.Version >= ANDROID_12) {
    return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  }
  return purpose === 'scan' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
}

export const phonePermissions: Permissions = {
  get scanNeedsLocation() {
    return needed('scan').includes('android.permission.ACCESS_FINE_LOCATION');
  },

  async isGranted(purpose) {
    const answers = await Promise.all(needed(purpose).map((permission) => PermissionsAndroid.check(permission)));
    return answers.every(Boolean);
  },

  async request(purpose) {
    if (await this.isGranted(purpose)) return 'granted';
    const answers = await PermissionsAndroid.requestMultiple(needed(purpose));
    // Android also answers never_ask_again to a first dialog that was only dismissed, so that proves nothing.
    return needed(purpose).every((permission) => answers[permission] === 'granted') ? 'granted' : 'denied';
  },
};
