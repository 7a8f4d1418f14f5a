import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BlePlxPort } from '../../src/services/radio/BlePlxPort';
import { createRig } from './rig';

export const native = NativeModules.BlePlx;
export const isAndroid = Platform.OS === 'android';

/** A phone just switched on, with the simulated radio under the real library. Gives the state of its permissions. */
export function resetPhone(radio, clock, { androidVersion = 34, granted = true, answer = 'granted' } = {}) {
  BleManager.sharedInstance = null;
  ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].forEach((event) =>
    DeviceEventEmitter.removeAllListeners(event),
  );
  native.attach(radio, clock);

  const permissions = { granted, answer, asked: [] };
  if (!isAndroid) return permissions;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidVersion);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => permissions.granted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (wanted) => {
    permissions.asked.push(wanted);
    permissions.granted = permissions.answer === 'granted';
    return Object.fromEntries(wanted.map((permission) => [permission, permissions.answer]));
  });
  return permissions;
}

/** A rig whose port is the real react-native-ble-plx JavaScript. */
export function createPhoneRig({ phone, ...options } = {}) {
  let permissions;
  const portFor = (radio, clock) => {
    permissions = resetPhone(radio, clock, phone);
    return new BlePlxPort();
  };
  return Object.assign(createRig({ ...options, portFor }), { permissions });
}
