import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { useServices } from '../context/services';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open only its own page of Settings, and a browser none. */
export function useOpenSettings() {
  const { notices } = useServices();
  return async (page: SettingsPage) => {
    try {
      if (Platform.OS === 'android' && page !== 'app') await Linking.sendIntent(ANDROID_PAGES[page]);
      else await Linking.openSettings();
    } catch {
      const detail = Platform.OS === 'web' ? 'Use the demo controls instead.' : "Open the phone's settings yourself.";
      notices.emit({ title: 'Settings did not open', detail });
    }
  };
}
